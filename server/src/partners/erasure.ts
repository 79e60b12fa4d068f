// The other party keeps its side of a case, an order or a group buy, without the erased party's text.
import type { Context, MemberContext } from '../context.js';
import { deleteInBatches } from '../db/deleteInBatches.js';
import { executeStatement, executeStatements, sql } from '../db/query.js';
import { queryColumn } from '../db/queryColumn.js';
import { eraseStoredResponses } from '../http/idempotency.js';
import { eraseQuarantinedFiles } from '../platform/index.js';
import { cancelPatientCases } from './labCases/labCaseCancellation.service.js';
import { deleteCaseFiles } from './labCases/labCaseFiles.service.js';
import { listCasePatients } from './labCases/labCaseRemoval.repository.js';
import { clearFreeText } from './labCases/labCases.repository.js';
import { erasePartnerAccounts } from './partnerAccounts/accountLifecycle.js';

/** Removes the free text, comments and files of a patient's cases, which keep their status and price. */
async function erasePatientCases(
  context: Context,
  patientId: string,
): Promise<void> {
  const { db } = context;
  const caseIds = await clearFreeText(db, patientId);
  await deleteCaseFiles(context, caseIds);
  const providerIds = await queryColumn<string>(
    db,
    sql`SELECT DISTINCT provider_org_id FROM lab_cases WHERE id = ANY(${caseIds}) AND provider_org_id IS NOT NULL`,
  );
  for (const providerId of providerIds) {
    eraseQuarantinedFiles(context, providerId);
  }
  const commentIds = await queryColumn<string>(
    db,
    sql`DELETE FROM lab_case_comments WHERE case_id = ANY(${caseIds}) RETURNING id`,
  );
  await eraseStoredResponses(context, [...caseIds, ...commentIds]);
}

export async function erasePatient(
  context: MemberContext,
  patientId: string,
): Promise<void> {
  await cancelPatientCases(context, patientId);
  await erasePatientCases(context, patientId);
}

export async function eraseOrganisation(
  context: Context,
  id: string,
): Promise<void> {
  const { db } = context;
  await erasePartnerAccounts(context, id);
  // No partner shares the cases of a provider that has not joined.
  await executeStatement(
    db,
    sql`DELETE FROM lab_cases WHERE clinic_id = ${id} AND provider_org_id IS NULL`,
  );
  for (const { patientId } of await listCasePatients(db, id)) {
    await erasePatientCases(context, patientId);
  }
  await executeStatements(db, [
    sql`
      DELETE FROM lab_case_comments USING lab_cases
      WHERE lab_cases.id = case_id AND provider_org_id = ${id} AND author_org_id = ${id}`,
    sql`DELETE FROM lab_case_counters WHERE organisation_id = ${id}`,
    // The line of a quote's order repeats the description of the request.
    sql`
      UPDATE order_lines SET name = '' FROM orders
      WHERE orders.id = order_id AND clinic_id = ${id} AND price_request_id IS NOT NULL`,
    sql`DELETE FROM price_comparisons WHERE clinic_id = ${id}`,
    // The free text of an order can contain a patient's name.
    sql`UPDATE orders SET note = '' WHERE clinic_id = ${id}`,
    sql`
      UPDATE orders SET cancellation_reason = NULL
      WHERE (clinic_id = ${id} AND cancelled_by = 'clinic') OR (store_id = ${id} AND cancelled_by = 'store')`,
    sql`DELETE FROM order_counters WHERE store_id = ${id}`,
    sql`DELETE FROM case_prices WHERE ${id} IN (provider_org_id, clinic_id)`,
    // No partner shares the records of a customer that has not joined.
    sql`DELETE FROM lab_cases WHERE provider_org_id = ${id} AND customer_id IS NOT NULL`,
    sql`DELETE FROM orders WHERE store_id = ${id} AND customer_id IS NOT NULL`,
    sql`DELETE FROM customers WHERE provider_org_id = ${id}`,
  ]);
  await deleteInBatches(db, sql`products`, sql`store_id = ${id}`);
}

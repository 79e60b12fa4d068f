// Foreign keys delete a patient's findings, plan, estimates, health file, links and notifications with the patient.
import type { Context, MemberContext } from '../context.js';
import { deleteInBatches } from '../db/deleteInBatches.js';
import { executeStatement, executeStatements, sql } from '../db/query.js';
import { queryColumn } from '../db/queryColumn.js';
import { eraseStoredResponses } from '../http/idempotency.js';
import { deleteFiles } from '../platform/index.js';

export async function erasePatient(
  context: MemberContext,
  patientId: string,
): Promise<void> {
  const { db } = context;
  const attachmentFileIds = await queryColumn<string>(
    db,
    sql`DELETE FROM health_file_attachments WHERE patient_id = ${patientId} RETURNING file_id`,
  );
  const consentFileIds = await queryColumn<string>(
    db,
    sql`DELETE FROM consents WHERE patient_id = ${patientId} RETURNING file_id`,
  );
  await executeStatement(db, sql`DELETE FROM patients WHERE id = ${patientId}`);
  await deleteFiles(context, [...attachmentFileIds, ...consentFileIds]);
  await eraseStoredResponses(context, [patientId]);
}

export async function eraseOrganisation(
  { db }: Context,
  id: string,
): Promise<void> {
  await deleteInBatches(db, sql`patients`, sql`clinic_id = ${id}`);
  await deleteInBatches(db, sql`deleted_patients`, sql`clinic_id = ${id}`);
  await executeStatements(db, [
    sql`DELETE FROM price_list_items WHERE clinic_id = ${id}`,
    sql`DELETE FROM consent_templates WHERE clinic_id = ${id}`,
  ]);
}

export function eraseUser({ db }: Context, id: string): Promise<void> {
  return executeStatements(db, [
    sql`DELETE FROM appointment_grants WHERE user_id = ${id}`,
    sql`DELETE FROM patient_links WHERE user_id = ${id}`,
    sql`DELETE FROM dependants WHERE user_id = ${id}`,
  ]);
}

import { buildCounterIncrement } from '../../db/counters.js';
import {
  executeStatement,
  queryRow,
  sql,
  type Database,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import type {
  CasePricing,
  LabCase,
  LabCaseStatus,
  Prescription,
  RemakeCostBearer,
  TypedCaseNames,
  UnpricedCaseValues,
} from './labCases.schemas.js';

/** Returns the id of the case, which takes the next number of its provider. */
export async function insertLabCase(
  db: Database,
  values: UnpricedCaseValues & CasePricing,
  now: Date,
): Promise<string> {
  const counterOwnerId = values.providerOrgId ?? values.clinicId;
  if (counterOwnerId === null) {
    throw new Error('providerOrgId and clinicId must not both be null');
  }
  const { id } = await queryRow<{ id: string }>(
    db,
    sql`
      WITH counter AS (${buildCounterIncrement('labCase', counterOwnerId)})
      INSERT INTO lab_cases (
        clinic_id, provider_org_id, external_provider_name, patient_id, remake_of_case_id, kind, number,
        work_type, teeth, shade, material, study_type, region, instructions, due_date,
        customer_id, customer_patient_name, dentist_user_id, plan_item_id, try_in_of_case_id, remake_cost_bearer,
        price_request_id, has_quote_price, has_list_price, price, currency, fraction_digits, created_at
      ) VALUES (
        ${values.clinicId}, ${values.providerOrgId}, ${values.externalProviderName}, ${values.patientId},
        ${values.remakeOfCaseId}, ${values.kind}, (SELECT last_number FROM counter),
        ${values.workType}, ${values.teeth}, ${values.shade}, ${values.material},
        ${values.studyType}, ${values.region}, ${values.instructions}, ${values.dueDate},
        ${values.customerId}, ${values.customerPatientName}, ${values.dentistUserId}, ${values.planItemId},
        ${values.tryInOfCaseId}, ${values.remakeCostBearer},
        ${values.priceRequestId}, ${values.hasQuotePrice}, ${values.hasListPrice},
        ${values.price}, ${values.currency}, ${values.fractionDigits}, ${now}
      )
      RETURNING id`,
  );
  return id;
}

export async function lockLabCases(
  db: Database,
  organisationId: string,
  ids: string[],
): Promise<void> {
  // Lock the patients before the cases, as deleting a patient does, so that the two cannot deadlock.
  await executeStatement(
    db,
    sql`
      SELECT FROM patients JOIN lab_cases ON lab_cases.patient_id = patients.id
      WHERE lab_cases.id = ANY(${ids}) AND ${organisationId} IN (lab_cases.clinic_id, provider_org_id)
      ORDER BY patients.id FOR KEY SHARE OF patients`,
  );
  await executeStatement(
    db,
    sql`SELECT FROM lab_cases WHERE id = ANY(${ids}) AND ${organisationId} IN (clinic_id, provider_org_id) ORDER BY id FOR NO KEY UPDATE`,
  );
}

export async function updatePrescription(
  db: Database,
  id: string,
  values: Prescription & TypedCaseNames,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE lab_cases SET
        external_provider_name = ${values.externalProviderName}, customer_patient_name = ${values.customerPatientName},
        work_type = ${values.workType}, teeth = ${values.teeth}, shade = ${values.shade}, material = ${values.material},
        study_type = ${values.studyType}, region = ${values.region},
        instructions = ${values.instructions}, due_date = ${values.dueDate}
      WHERE id = ${id}`,
  );
}

export async function updateStatus(
  db: Database,
  id: string,
  status: LabCaseStatus,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE lab_cases SET status = ${status}, delivered_at = ${status === 'delivered' ? now : null} WHERE id = ${id}`,
  );
}

export async function updatePrice(
  db: Database,
  id: string,
  { price, hasListPrice }: Pick<LabCase, 'price' | 'hasListPrice'>,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE lab_cases SET price = ${price}, has_list_price = ${hasListPrice} WHERE id = ${id}`,
  );
}

export async function updateRemakeCostBearer(
  db: Database,
  id: string,
  bearer: RemakeCostBearer,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE lab_cases SET remake_cost_bearer = ${bearer}, has_list_price = false WHERE id = ${id}`,
  );
}

export async function updateDentist(
  db: Database,
  id: string,
  userId: string | null,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE lab_cases SET dentist_user_id = ${userId} WHERE id = ${id}`,
  );
}

/** Returns whether the user is a member of the provider. Locks the membership until the transaction ends. */
export async function lockTechnician(
  db: Database,
  providerId: string,
  userId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`SELECT FROM active_memberships WHERE organisation_id = ${providerId} AND user_id = ${userId} FOR KEY SHARE`,
  );
  return rowCount > 0;
}

export async function updateTechnician(
  db: Database,
  id: string,
  userId: string | null,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE lab_cases SET technician_user_id = ${userId} WHERE id = ${id}`,
  );
}

export async function deleteLabCase(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM lab_cases WHERE id = ${id}`);
}

/** Clears the free-text fields of the patient's cases, and returns the ids of those cases. */
export function clearFreeText(
  db: Database,
  patientId: string,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`UPDATE lab_cases SET instructions = '', shade = NULL, region = NULL WHERE patient_id = ${patientId} RETURNING id`,
  );
}

export async function findPatientId(
  db: Database,
  caseId: string,
): Promise<string | null> {
  const { patientId } = await queryRow<{ patientId: string | null }>(
    db,
    sql`SELECT patient_id FROM lab_cases WHERE id = ${caseId}`,
  );
  return patientId;
}

import type { OrganisationSettings } from '../../accounts/index.js';
import { queryOptionalRow, sql, type Database } from '../../db/query.js';
import type { PatientAccount } from './patientAccounts.schemas.js';

export function findPatientAccount(
  db: Database,
  {
    id: clinicId,
    fractionDigits,
  }: Pick<OrganisationSettings, 'id' | 'fractionDigits'>,
  patientId: string,
  today: string,
): Promise<PatientAccount | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT id AS patient_id, coalesce(accounts.version, 0) AS version,
        round(coalesce(amount_due, 0), ${fractionDigits}) AS amount_due,
        round(coalesce(credit, 0), ${fractionDigits}) AS credit,
        round(coalesce(deposit, 0), ${fractionDigits}) AS deposit,
        (
          SELECT round(coalesce(sum(amount), 0), ${fractionDigits}) FROM dues
          WHERE dues.patient_id = patients.id AND due_date < ${today}
        ) AS overdue_amount
      FROM patients LEFT JOIN patient_accounts accounts ON patient_id = id
      WHERE patients.clinic_id = ${clinicId} AND id = ${patientId}`,
  );
}

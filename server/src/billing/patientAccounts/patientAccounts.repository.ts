import {
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page } from '../../http/pagination.js';
import { amountSchema, dateSchema } from '../../shared/schemas.js';
import type {
  AccountClinic,
  Debtor,
  DebtorQuery,
  PatientAccount,
  PatientInstalment,
} from './patientAccounts.schemas.js';

/** Needs `patient_accounts` as `accounts`. */
function selectOverdueAmount(
  { fractionDigits }: AccountClinic,
  today: string,
): Sql {
  return sql`(
    SELECT round(coalesce(sum(amount), 0), ${fractionDigits}) FROM dues
    WHERE dues.patient_id = accounts.patient_id AND due_date < ${today}
  )`;
}

export function findPatientAccount(
  db: Database,
  clinic: AccountClinic,
  patientId: string,
  today: string,
): Promise<PatientAccount | undefined> {
  const { fractionDigits } = clinic;
  return queryOptionalRow(
    db,
    sql`
      SELECT id AS patient_id, coalesce(accounts.version, 0) AS version,
        round(coalesce(amount_due, 0), ${fractionDigits}) AS amount_due,
        round(coalesce(credit, 0), ${fractionDigits}) AS credit,
        round(coalesce(deposit, 0), ${fractionDigits}) AS deposit,
        ${selectOverdueAmount(clinic, today)} AS overdue_amount,
        (
          SELECT round(coalesce(sum(amount - held_amount), 0), ${fractionDigits}) FROM payments
          WHERE payments.patient_id = patients.id
        ) AS paid_total
      FROM patients LEFT JOIN patient_accounts accounts ON patient_id = id
      WHERE patients.clinic_id = ${clinic.id} AND id = ${patientId}`,
  );
}

export function listUnpaidInstalments(
  db: Database,
  patientId: string,
): Promise<PatientInstalment[]> {
  return queryRows(
    db,
    sql`
      SELECT invoice_number::text, instalment_number AS number, due_date, amount AS amount_due,
        (SELECT max(number) FROM instalments WHERE invoice_id = dues.invoice_id) AS instalment_count
      FROM dues
      WHERE patient_id = ${patientId} AND instalment_number IS NOT NULL
      ORDER BY due_date, dues.invoice_number, instalment_number`,
  );
}

const DEBTOR_ORDERS = {
  amount: {
    sortKey: sql`accounts.amount_due`,
    sortKeySchema: amountSchema,
    direction: 'DESC',
  },
  age: {
    sortKey: sql`earliest_due_date`,
    sortKeySchema: dateSchema,
    direction: 'ASC',
  },
} as const;

export function listDebtors(
  db: Database,
  clinic: AccountClinic,
  today: string,
  { sort, ...page }: DebtorQuery,
): Promise<Page<Debtor>> {
  return queryPage<Debtor>(
    db,
    {
      columns: sql`
        patient_id AS id, patient_id, amount_due, earliest_due_date,
        ${selectOverdueAmount(clinic, today)} AS overdue_amount,
        patients.name AS patient_name, patients.phone AS patient_phone`,
      from: sql`patient_accounts accounts JOIN patients ON patients.id = patient_id`,
      where: sql`accounts.clinic_id = ${clinic.id} AND amount_due > 0`,
      id: sql`accounts.patient_id`,
      ...DEBTOR_ORDERS[sort],
    },
    page,
  );
}

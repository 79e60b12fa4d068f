import type { OrganisationSettings } from '../../accounts/index.js';
import { buildCounterIncrement } from '../../db/counters.js';
import {
  executeStatement,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { getLocalDate } from '../../shared/time.js';

/** Issues one invoice per balance. The caller settles the account of a patient who already has one. */
export async function insertOpeningInvoices(
  db: Database,
  clinic: OrganisationSettings,
  balances: { patientId: string; amount: string }[],
  { description, now }: { description: string; now: Date },
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH counter AS (${buildCounterIncrement('invoice', clinic.id, balances.length)}), issued AS (
        INSERT INTO invoices (
          clinic_id, patient_id, number, currency, subtotal, discount, paid_total, write_off_total,
          created_at, issued_at, issue_date
        )
        SELECT ${clinic.id}, patient_id, last_number - ${balances.length} + ordinal,
          ${clinic.currency}, amount, zero, zero, zero, ${now}, ${now}, ${getLocalDate(now, clinic.timeZone)}
        FROM counter, round(0, ${clinic.fractionDigits}) AS zero, unnest(
          ${balances.map(balance => balance.patientId)}::uuid[],
          ${balances.map(balance => balance.amount)}::numeric[]
        ) WITH ORDINALITY AS balances (patient_id, amount, ordinal)
        RETURNING id, patient_id, subtotal, issue_date
      ), accounts AS (
        INSERT INTO patient_accounts (patient_id, clinic_id, amount_due, credit, deposit, earliest_due_date)
        SELECT patient_id, ${clinic.id}, subtotal, 0, 0, issue_date FROM issued WHERE subtotal > 0
        ON CONFLICT (patient_id) DO NOTHING
      )
      INSERT INTO invoice_lines (clinic_id, invoice_id, line_index, description, qty, unit_price)
      SELECT ${clinic.id}, id, 1, ${description}, 1, subtotal FROM issued`,
  );
}

export function listUninvoicedPatients(
  db: Database,
  patientIds: string[],
): Promise<{ id: string; hasAccount: boolean }[]> {
  return queryRows(
    db,
    sql`
      SELECT id, EXISTS (SELECT FROM patient_accounts WHERE patient_id = listed.id) AS has_account
      FROM unnest(${patientIds}::uuid[]) AS listed (id)
      WHERE NOT EXISTS (SELECT FROM invoices WHERE patient_id = listed.id)`,
  );
}

import { executeStatement, sql, type Database } from '../../db/query.js';
import type { OrganisationSettings } from '../organisations/organisations.schemas.js';

/** Issues one invoice per balance. It takes a range from the counter of `markIssued`, so numbers have no gaps. */
export async function insertOpeningInvoices(
  db: Database,
  clinic: OrganisationSettings,
  balances: { patientId: string; amount: string }[],
  { description, now }: { description: string; now: Date },
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH counter AS (
        INSERT INTO invoice_counters (clinic_id, last_number) VALUES (${clinic.id}, ${balances.length})
        ON CONFLICT (clinic_id) DO UPDATE SET last_number = invoice_counters.last_number + excluded.last_number
        RETURNING last_number - ${balances.length} AS previous_number
      ), issued AS (
        INSERT INTO invoices (
          clinic_id, patient_id, number, currency, subtotal, discount, paid_total, created_at, issued_at
        )
        SELECT ${clinic.id}, patient_id, previous_number + ordinal, ${clinic.currency}, amount, zero, zero, ${now}, ${now}
        FROM counter, round(0, ${clinic.fractionDigits}) AS zero, unnest(
          ${balances.map(balance => balance.patientId)}::uuid[],
          ${balances.map(balance => balance.amount)}::numeric[]
        ) WITH ORDINALITY AS balances (patient_id, amount, ordinal)
        RETURNING id, subtotal
      )
      INSERT INTO invoice_lines (clinic_id, invoice_id, line_index, description, qty, unit_price)
      SELECT ${clinic.id}, id, 1, ${description}, 1, subtotal FROM issued`,
  );
}

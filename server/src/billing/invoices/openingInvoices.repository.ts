import type { OrganisationSettings } from '../../accounts/index.js';
import { buildCounterIncrement } from '../../db/counters.js';
import { executeStatement, sql, type Database } from '../../db/query.js';

/** Issues one invoice per balance. */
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
          clinic_id, patient_id, number, currency, subtotal, discount, paid_total, created_at, issued_at
        )
        SELECT ${clinic.id}, patient_id, last_number - ${balances.length} + ordinal,
          ${clinic.currency}, amount, zero, zero, ${now}, ${now}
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

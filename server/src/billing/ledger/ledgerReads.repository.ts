import Big from 'big.js';
import type { OrganisationSettings } from '../../accounts/index.js';
import { formatJsonInstant } from '../../db/json.js';
import {
  queryOptionalRow,
  queryPreparedRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import type { Ledger, LedgerInvoice, LedgerPayment } from './ledger.js';

/** `Value` as PostgreSQL returns it, with text in place of each `Big`. */
type Stored<Value> = {
  [Key in keyof Value]: Value[Key] extends Big
    ? string
    : Value[Key] extends (infer Item)[]
      ? Stored<Item>[]
      : Value[Key];
};

function parseAmount<Entry extends { amount: string }>(
  entry: Entry,
): Omit<Entry, 'amount'> & { amount: Big } {
  return { ...entry, amount: new Big(entry.amount) };
}

async function listLedgerInvoices(
  db: Database,
  condition: Sql,
): Promise<LedgerInvoice[]> {
  const rows = await queryPreparedRows<Stored<LedgerInvoice>>(
    db,
    sql`
      SELECT id, voided_at IS NOT NULL AS is_void, subtotal, discount,
        voided_at IS NOT NULL AND NOT payments_released AS keeps_payments,
        CASE WHEN issued_at IS NOT NULL THEN
          json_build_object('number', number, 'instant', ${formatJsonInstant(sql`issued_at`)}, 'date', issue_date)
        END AS issue,
        (
          SELECT coalesce(json_agg(json_build_object(
            'id', id, 'refundId', refund_id, 'amount', amount::text, 'reason', reason, 'version', version,
            'writtenOffAt', ${formatJsonInstant(sql`written_off_at`)}, 'instalmentReductions', instalment_reductions
          ) ORDER BY sequence_number), '[]')
          FROM write_offs WHERE invoice_id = invoices.id
        ) AS write_offs,
        (
          SELECT coalesce(json_agg(json_build_object('dueDate', due_date, 'amount', amount::text) ORDER BY number), '[]')
          FROM instalments WHERE invoice_id = invoices.id
        ) AS instalments
      FROM invoices WHERE ${condition} ORDER BY number`,
  );
  return rows.map(row => ({
    ...row,
    subtotal: new Big(row.subtotal),
    discount: new Big(row.discount),
    writeOffs: row.writeOffs.map(parseAmount),
  }));
}

async function listLedgerPayments(
  db: Database,
  condition: Sql,
): Promise<LedgerPayment[]> {
  const rows = await queryPreparedRows<Stored<LedgerPayment>>(
    db,
    sql`
      SELECT id, invoice_id, amount, held_amount, method, paid_at, is_deposit, note, reason, still_owed,
        receipt_number, recorded_at, version,
        (
          SELECT coalesce(json_agg(json_build_object(
            'invoiceId', invoice_id, 'amount', amount::text, 'allocatedAt', ${formatJsonInstant(sql`allocated_at`)}
          ) ORDER BY sequence_number), '[]')
          FROM allocations WHERE payment_id = payments.id
        ) AS allocations
      FROM payments WHERE ${condition} ORDER BY paid_at, receipt_number, id`,
  );
  return rows.map(row => ({
    ...parseAmount(row),
    heldAmount: new Big(row.heldAmount),
    allocations: row.allocations.map(parseAmount),
  }));
}

export async function readLedger(
  db: Database,
  clinic: Pick<OrganisationSettings, 'id' | 'fractionDigits'>,
  patientId: string | null,
): Promise<Ledger> {
  const condition = patientId
    ? sql`patient_id = ${patientId}`
    : sql`clinic_id = ${clinic.id} AND patient_id IS NULL`;
  const account = await queryOptionalRow<{ version: number }>(
    db,
    sql`SELECT version FROM patient_accounts WHERE patient_id = ${patientId}`,
  );
  return {
    patientId,
    version: account?.version ?? 0,
    fractionDigits: clinic.fractionDigits,
    invoices: await listLedgerInvoices(db, condition),
    payments: await listLedgerPayments(db, condition),
  };
}

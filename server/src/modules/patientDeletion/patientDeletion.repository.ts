import { queryRow, sql, type Database } from '../../db/query.js';

export async function countUnvoidedInvoices(
  db: Database,
  patientId: string,
): Promise<number> {
  const { invoiceCount } = await queryRow<{ invoiceCount: number }>(
    db,
    sql`SELECT count(*)::integer AS invoice_count FROM invoices WHERE patient_id = ${patientId} AND voided_at IS NULL`,
  );
  return invoiceCount;
}

import { queryRow, queryRows, sql, type Database } from '../../db/query.js';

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

/** Lists the patient's records that outlive the deletion in anonymised form. */
export async function listRetainedRecordIds(
  db: Database,
  patientId: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`
      SELECT id FROM invoices WHERE patient_id = ${patientId}
      UNION ALL
      SELECT id FROM lab_cases WHERE patient_id = ${patientId}`,
  );
  return rows.map(row => row.id);
}

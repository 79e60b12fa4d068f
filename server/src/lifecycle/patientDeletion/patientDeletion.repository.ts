import { queryRow, sql, type Database } from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';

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

/** Lists the patient's records whose responses can hold their data without their id. */
export function listRelatedRecordIds(
  db: Database,
  patientId: string,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`
      SELECT id FROM invoices WHERE patient_id = ${patientId}
      UNION ALL
      SELECT id FROM lab_cases WHERE patient_id = ${patientId}
      UNION ALL
      SELECT id FROM lab_case_comments WHERE case_id IN (SELECT id FROM lab_cases WHERE patient_id = ${patientId})`,
  );
}

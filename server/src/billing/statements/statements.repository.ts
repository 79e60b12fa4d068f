import { queryRows, sql, type Database } from '../../db/query.js';
import { selectInvoiceDescription } from '../invoices/invoices.sql.js';

export async function getInvoiceDescriptions(
  db: Database,
  patientId: string,
): Promise<Map<string, string>> {
  const rows = await queryRows<{ id: string; description: string }>(
    db,
    sql`SELECT id, ${selectInvoiceDescription(sql`invoices.id`)} AS description FROM invoices WHERE patient_id = ${patientId}`,
  );
  return new Map(rows.map(({ id, description }) => [id, description]));
}

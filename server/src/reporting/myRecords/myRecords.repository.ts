import { queryRow, queryRows, sql, type Database } from '../../db/query.js';
import {
  buildCursorCondition,
  buildPage,
  decodeCursor,
  type Page,
  type PageQuery,
  type PageRow,
} from '../../http/pagination.js';
import { buildPatientBalance, type PatientLink } from '../../records/index.js';
import { instantSchema } from '../../shared/schemas.js';
import type { MyInvoice } from './myRecords.schemas.js';

export function getBalance(
  db: Database,
  { patientId, clinic }: PatientLink,
): Promise<{ balance: string }> {
  return queryRow(
    db,
    sql`SELECT ${buildPatientBalance(sql`${patientId}`, clinic.fractionDigits)} AS balance`,
  );
}

export async function listIssuedInvoices(
  db: Database,
  patientId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<MyInvoice>> {
  const position = decodeCursor(cursor, instantSchema);
  const rows = await queryRows<PageRow<MyInvoice>>(
    db,
    sql`
      SELECT id, number::text, status, discount, total, paid_total, total - paid_total AS amount_due, issued_at,
        (
          SELECT json_agg(json_build_object(
            'description', description, 'qty', qty, 'unitPrice', unit_price::text
          ) ORDER BY line_index)
          FROM invoice_lines WHERE invoice_id = invoices.id
        ) AS lines,
        created_at AS sort_key
      FROM invoices
      WHERE patient_id = ${patientId} AND status NOT IN ('draft', 'void')
        ${buildCursorCondition(sql`created_at, id`, 'DESC', position)}
      ORDER BY created_at DESC, id DESC
      LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

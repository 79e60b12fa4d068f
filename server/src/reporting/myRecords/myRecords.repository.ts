import { IS_INVOICE_REFUNDED } from '../../billing/index.js';
import { queryRow, sql, type Database } from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page, PageQuery } from '../../http/pagination.js';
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

export function listIssuedInvoices(
  db: Database,
  patientId: string,
  page: PageQuery,
): Promise<Page<MyInvoice>> {
  return queryPage<MyInvoice>(
    db,
    {
      columns: sql`
        id, number::text, status, discount, total, paid_total, total - paid_total AS amount_due, issued_at,
        write_off_total, ${IS_INVOICE_REFUNDED} AS is_refunded,
        (
          SELECT json_agg(json_build_object(
            'description', description, 'qty', qty, 'unitPrice', unit_price::text
          ) ORDER BY line_index)
          FROM invoice_lines WHERE invoice_id = invoices.id
        ) AS lines`,
      from: sql`invoices`,
      where: sql`patient_id = ${patientId} AND status NOT IN ('draft', 'void')`,
      sortKey: sql`created_at`,
      sortKeySchema: instantSchema,
      direction: 'DESC',
    },
    page,
  );
}

import {
  empty,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { buildSearchConditions, parseRecordNumber } from '../../db/search.js';
import {
  buildCursorCondition,
  buildPage,
  decodeCursor,
  type Page,
  type PageRow,
} from '../../http/pagination.js';
import { selectMatchingPatients } from '../../records/index.js';
import { instantSchema } from '../../shared/schemas.js';
import { INVOICE_COLUMNS } from './invoices.repository.js';
import type { Invoice, InvoiceQuery } from './invoices.schemas.js';

const MAX_NARROW_SEARCH_PATIENT_COUNT = 200;

/**
 * Returns the relation of the invoices that match `query`. When few patients match, it
 * starts from them, because a scan by date could read the whole history without filling a page.
 */
async function buildSearchSource(
  db: Database,
  clinicId: string,
  query: string,
): Promise<Sql> {
  const number = parseRecordNumber(query);
  if (number) {
    return sql`(SELECT * FROM invoices WHERE number = ${number})`;
  }
  const { patientIds, patientCount } = await queryRow<{
    patientIds: string | null;
    patientCount: number;
  }>(
    db,
    sql`
      SELECT array_agg(id)::text AS patient_ids, count(*)::integer AS patient_count
      FROM (
        SELECT id FROM ${selectMatchingPatients(clinicId, query)} AS patients LIMIT ${MAX_NARROW_SEARCH_PATIENT_COUNT + 1}
      ) AS matches`,
  );
  if (patientCount > MAX_NARROW_SEARCH_PATIENT_COUNT) {
    return sql`(SELECT * FROM invoices WHERE true ${buildSearchConditions(sql`patient_search_text`, query)})`;
  }
  // OFFSET 0 keeps the planner from merging this into a scan by date, and SELECT from estimating each id.
  return sql`(SELECT * FROM invoices WHERE patient_id = ANY((SELECT ${patientIds}::uuid[])::uuid[]) OFFSET 0)`;
}

export async function listInvoices(
  db: Database,
  clinicId: string,
  { query, status, patientId, cursor, limit }: InvoiceQuery,
): Promise<Page<Invoice>> {
  const position = decodeCursor(cursor, instantSchema);
  const source = query
    ? await buildSearchSource(db, clinicId, query)
    : sql`invoices`;
  // The subquery can read an index alone; the table is then read only for the page.
  const rows = await queryRows<PageRow<Invoice>>(
    db,
    sql`
      SELECT ${INVOICE_COLUMNS}, invoices.created_at AS sort_key
      FROM (
        SELECT id FROM ${source} AS invoices
        WHERE clinic_id = ${clinicId}
          ${status ? sql`AND status = ${status}` : empty}
          ${patientId ? sql`AND patient_id = ${patientId}` : empty}
          ${buildCursorCondition(sql`created_at, id`, 'DESC', position)}
        ORDER BY created_at DESC, id DESC
        LIMIT ${limit + 1}
      ) AS page
      JOIN invoices USING (id)
      LEFT JOIN patients ON patients.id = invoices.patient_id
      ORDER BY invoices.created_at DESC, invoices.id DESC`,
  );
  return buildPage(rows, limit);
}

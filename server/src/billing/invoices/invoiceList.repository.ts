import { empty, sql, type Database, type Sql } from '../../db/query.js';
import {
  queryConcatenatedPage,
  type PagedList,
} from '../../db/queryConcatenatedPage.js';
import { buildSearchCondition, parseRecordNumber } from '../../db/search.js';
import type { Page } from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import { INVOICE_COLUMNS } from './invoices.repository.js';
import type { Invoice, InvoiceQuery } from './invoices.schemas.js';

/** Fewer digits occur in too many phone numbers to identify a patient. */
const MIN_PHONE_DIGIT_COUNT = 3;

/** Returns one condition for each group of matches: the invoice with the number in `query`, then those of matching patients. */
function listMatchConditions(clinicId: string, query: string): Sql[] {
  const matchesPatient = sql`
    patients.clinic_id = ${clinicId} AND ${buildSearchCondition(sql`patients.search_text`, query)}`;
  const number = parseRecordNumber(query);
  if (!number) {
    return [matchesPatient];
  }
  const hasNumber = sql`invoices.number = ${number}`;
  if (query.startsWith('#') || number.length < MIN_PHONE_DIGIT_COUNT) {
    return [hasNumber];
  }
  return [hasNumber, sql`${matchesPatient} AND (${hasNumber}) IS NOT TRUE`];
}

export function listInvoices(
  db: Database,
  clinicId: string,
  { query, status, patientId, ...page }: InvoiceQuery,
): Promise<Page<Invoice>> {
  const conditions = query ? listMatchConditions(clinicId, query) : [sql`true`];
  const lists = conditions.map((condition): PagedList => ({
    columns: INVOICE_COLUMNS,
    from: sql`invoices LEFT JOIN patients ON patients.id = invoices.patient_id`,
    where: sql`
        invoices.clinic_id = ${clinicId} AND ${condition}
        ${status ? sql`AND invoices.status = ${status}` : empty}
        ${patientId ? sql`AND invoices.patient_id = ${patientId}` : empty}`,
    sortKey: sql`invoices.created_at`,
    sortKeySchema: instantSchema,
    id: sql`invoices.id`,
    direction: 'DESC',
  }));
  return queryConcatenatedPage<Invoice>(db, lists, page);
}

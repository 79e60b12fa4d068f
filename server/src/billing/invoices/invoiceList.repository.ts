import { buildReferenceMatch } from '../../db/buildReferenceMatch.js';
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

function buildClinicCondition(clinicId: string): Sql {
  return sql`invoices.clinic_id = ${clinicId}`;
}

/** Matches the clinic's invoices whose patient matches `query`. */
async function buildPatientCondition(
  db: Database,
  clinicId: string,
  query: string,
): Promise<Sql> {
  const { condition, isIdList } = await buildReferenceMatch(db, {
    idColumn: sql`invoices.patient_id`,
    table: sql`patients`,
    isMatch: sql`patients.clinic_id = ${clinicId} AND ${buildSearchCondition(sql`search_text`, query)}`,
  });
  // The ids imply the clinic. With both, the planner would filter all of the clinic's invoices by date.
  return isIdList
    ? condition
    : sql`${buildClinicCondition(clinicId)} AND ${condition}`;
}

/** Returns one condition for each group of matches: the invoice with the number in `query`, then those of matching patients. */
async function listMatchConditions(
  db: Database,
  clinicId: string,
  query: string,
): Promise<Sql[]> {
  const number = parseRecordNumber(query);
  if (!number) {
    return [await buildPatientCondition(db, clinicId, query)];
  }
  const hasNumber = sql`${buildClinicCondition(clinicId)} AND invoices.number = ${number}`;
  if (query.startsWith('#') || number.length < MIN_PHONE_DIGIT_COUNT) {
    return [hasNumber];
  }
  const matchesPatient = await buildPatientCondition(db, clinicId, query);
  return [hasNumber, sql`${matchesPatient} AND (${hasNumber}) IS NOT TRUE`];
}

export async function listInvoices(
  db: Database,
  clinicId: string,
  { query, status, patientId, ...page }: InvoiceQuery,
): Promise<Page<Invoice>> {
  const conditions = query
    ? await listMatchConditions(db, clinicId, query)
    : [buildClinicCondition(clinicId)];
  const lists = conditions.map((condition): PagedList => ({
    columns: INVOICE_COLUMNS,
    from: sql`invoices`,
    where: sql`
      ${condition}
      ${status ? sql`AND invoices.status = ${status}` : empty}
      ${patientId ? sql`AND invoices.patient_id = ${patientId}` : empty}`,
    sortKey: sql`invoices.created_at`,
    sortKeySchema: instantSchema,
    id: sql`invoices.id`,
    direction: 'DESC',
  }));
  return queryConcatenatedPage<Invoice>(db, lists, page);
}

import { sql, type Database, type Sql } from '../../db/query.js';
import { queryConcatenatedPage } from '../../db/queryConcatenatedPage.js';
import { buildSearchLists } from '../../db/search.js';
import type { Page } from '../../http/pagination.js';
import { normalizeDigits } from '../../shared/digits.js';
import {
  buildFileNumberMatch,
  buildRecordColumns,
} from './patients.repository.js';
import type {
  ListedPatient,
  PatientQuery,
  PatientRecord,
} from './patients.schemas.js';

/** A short file number also occurs in thousands of phone numbers, so its patient is listed first. */
function buildFileNumberCondition(query = ''): Sql | undefined {
  const fileNumber = normalizeDigits(query);
  return /\d/.test(fileNumber)
    ? buildFileNumberMatch([fileNumber, fileNumber.toUpperCase()])
    : undefined;
}

export async function listPatients(
  db: Database,
  clinicId: string,
  { query, status, ...page }: PatientQuery,
  { today, isMoneyVisible }: { today: string; isMoneyVisible: boolean },
): Promise<Page<ListedPatient>> {
  // PostgreSQL evaluates this subquery after the sort, for the page's rows alone.
  const amountDue = isMoneyVisible
    ? sql`(SELECT nullif(amount_due, 0) FROM patient_balances WHERE patient_id = patients.id)`
    : sql`NULL`;
  const lists = buildSearchLists(
    {
      columns: sql`${buildRecordColumns(today)}, ${amountDue} AS amount_due`,
      from: sql`patients`,
      where: sql`clinic_id = ${clinicId} AND archived = ${status === 'archived'}`,
      exactMatch: buildFileNumberCondition(query),
    },
    query,
  );
  const { items, nextCursor } = await queryConcatenatedPage<
    PatientRecord & { amountDue: string | null }
  >(db, lists, page);
  return {
    items: items.map(item => ({
      ...item,
      amountDue: item.amountDue ?? undefined,
    })),
    nextCursor,
  };
}

import type { MemberContext } from '../../context.js';
import { empty, sql, type Sql } from '../../db/query.js';
import { queryConcatenatedPage } from '../../db/queryConcatenatedPage.js';
import { buildSearchLists } from '../../db/search.js';
import type { Page } from '../../http/pagination.js';
import { hasPermission } from '../../http/permissions.js';
import { normalizeDigits } from '../../shared/digits.js';
import { getLocalDate } from '../../shared/time.js';
import {
  buildFileNumberMatch,
  buildRecordColumns,
} from './patients.repository.js';
import type { ListedPatient, PatientQuery } from './patients.schemas.js';

/** A short file number also occurs in thousands of phone numbers, so its patient is listed first. */
function buildFileNumberCondition(query = ''): Sql | undefined {
  const fileNumber = normalizeDigits(query);
  return /\d/.test(fileNumber)
    ? buildFileNumberMatch([fileNumber, fileNumber.toUpperCase()])
    : undefined;
}

export function listPatients(
  { db, dependencies, now, organisation, role }: MemberContext,
  { query, status, ...page }: PatientQuery,
): Promise<Page<ListedPatient>> {
  const today = getLocalDate(now, organisation.timeZone);
  // PostgreSQL evaluates this subquery after the sort, for the page's rows alone.
  const amountDueColumn = hasPermission(role, organisation.type, 'money.manage')
    ? sql`, (SELECT nullif(amount_due, 0) FROM patient_balances WHERE patient_id = patients.id) AS amount_due`
    : empty;
  const lists = buildSearchLists(
    {
      columns: sql`${buildRecordColumns(today)} ${amountDueColumn}`,
      from: sql`patients`,
      where: sql`clinic_id = ${organisation.id} AND archived = ${status === 'archived'}`,
      exactMatch: buildFileNumberCondition(query),
      genericPlanPool: dependencies.genericPlanPool,
    },
    query,
  );
  return queryConcatenatedPage<ListedPatient>(db, lists, page);
}

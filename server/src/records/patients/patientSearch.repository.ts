import {
  empty,
  join,
  queryPreparedRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { buildSearchConditions, splitSearchWords } from '../../db/search.js';
import {
  buildCursorCondition,
  buildPage,
  decodeCursor,
  type Page,
  type PageRow,
} from '../../http/pagination.js';
import { textSortKeySchema } from '../../shared/schemas.js';
import { PATIENT_COLUMNS } from './patients.repository.js';
import type { Patient, PatientQuery } from './patients.schemas.js';
import { isNarrowQuery, selectMatchingPatients } from './patientSearch.sql.js';

// Each has an index. A word number must be a literal for the planner to match it.
const LATER_WORD_SORT_KEYS = [
  sql`get_word_sort_key(search_text, 2)`,
  sql`get_word_sort_key(search_text, 3)`,
  sql`get_word_sort_key(search_text, 4)`,
];

/** The matches of one rank, and their order. */
interface MatchGroup {
  patients: Sql;
  sortKey: Sql;
}

/**
 * Returns the patients whose name starts with the query's first word, then, unless the query is narrow,
 * those with a later word that starts with it, and then the other matches. No patient is in two groups.
 */
function listMatchGroups(clinicId: string, query: string): MatchGroup[] {
  const words = splitSearchWords(query);
  const nameSortKey = sql`search_text`;
  const matches = sql`
    SELECT * FROM patients WHERE clinic_id = ${clinicId} ${buildSearchConditions(sql`search_text`, query)}`;
  if (words.length === 0) {
    return [{ patients: matches, sortKey: nameSortKey }];
  }

  const prefix = sql`(SELECT normalize_search_text(${words[0]}))`;
  const sortKeys = isNarrowQuery(query)
    ? [nameSortKey]
    : [nameSortKey, ...LATER_WORD_SORT_KEYS];
  const groups: MatchGroup[] = [];
  let isInEarlierGroup = sql`false`;
  for (const sortKey of sortKeys) {
    // 1114111 is the highest code point.
    const hasPrefix = sql`${sortKey} BETWEEN ${prefix} AND ${prefix} || chr(1114111)`;
    groups.push({
      patients: sql`${matches} AND ${hasPrefix} AND NOT (${isInEarlierGroup})`,
      sortKey,
    });
    isInEarlierGroup = sql`${isInEarlierGroup} OR ${hasPrefix}`;
  }
  const otherMatches = sql`
    SELECT * FROM ${selectMatchingPatients(clinicId, query)} AS patients WHERE NOT (${isInEarlierGroup})`;
  return [...groups, { patients: otherMatches, sortKey: nameSortKey }];
}

/** Selects the ids of a group's page. Its sort keys start with `groupDigit`, which orders the groups. */
function selectGroupPage(
  groupDigit: string,
  { patients, sortKey }: MatchGroup,
  { status, cursor, limit }: PatientQuery,
): Sql {
  const after = decodeCursor(cursor, textSortKeySchema);
  let cursorCondition = empty;
  if (after?.sortKey.startsWith(groupDigit)) {
    cursorCondition = buildCursorCondition(sql`${sortKey}, id`, 'ASC', {
      ...after,
      sortKey: after.sortKey.slice(1),
    });
  } else if (after && after.sortKey > groupDigit) {
    cursorCondition = sql`AND false`;
  }
  return sql`(
    SELECT id AS patient_id, ${groupDigit} || ${sortKey} AS sort_key
    FROM (${patients}) AS patients
    WHERE archived = ${status === 'archived'} ${cursorCondition}
    ORDER BY ${sortKey}, id
    LIMIT ${limit + 1}
  )`;
}

export async function listPatients(
  db: Database,
  clinicId: string,
  patientQuery: PatientQuery,
): Promise<Page<Patient>> {
  const { query = '', limit } = patientQuery;
  const groupPages = listMatchGroups(clinicId, query).map((group, index) =>
    selectGroupPage(String(index + 1), group, patientQuery),
  );
  // A group is read only when the earlier ones do not fill the page.
  const rows = await queryPreparedRows<PageRow<Patient>>(
    db,
    sql`
      SELECT ${PATIENT_COLUMNS}, sort_key
      FROM (SELECT * FROM (${join(groupPages, ' UNION ALL ')}) AS matches LIMIT ${limit + 1}) AS page
      JOIN patients ON id = patient_id
      ORDER BY sort_key, id`,
  );
  return buildPage(rows, limit);
}

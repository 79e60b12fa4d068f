import {
  empty,
  queryPreparedRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { buildSearchConditions, splitSearchWords } from '../../db/search.js';
import {
  buildPage,
  decodeCursor,
  type Page,
  type PageRow,
} from '../../http/pagination.js';
import { textSortKeySchema } from '../../shared/schemas.js';
import { PATIENT_COLUMNS } from './patients.repository.js';
import type { Patient, PatientQuery } from './patients.schemas.js';

const TRIGRAM = /[\p{LC}\p{Lo}\p{Nd}]{3}/u;

/** Returns the relation of the clinic's patients that match `query`. */
export function selectMatchingPatients(clinicId: string, query: string): Sql {
  // OFFSET 0 leaves the planner no choice but the trigram index.
  const candidates = TRIGRAM.test(query)
    ? sql`(
        SELECT * FROM patients
        WHERE list_trigram_keys(clinic_id, search_text) @> (
          SELECT list_trigram_keys(${clinicId}, normalize_search_text(${splitSearchWords(query).join(' ')}))
        )
        OFFSET 0
      )`
    : sql`patients`;
  return sql`(
    SELECT * FROM ${candidates} AS patients
    WHERE clinic_id = ${clinicId} ${buildSearchConditions(sql`search_text`, query)}
  )`;
}

/** Selects a page of the relation `patients`. Its sort keys start with `groupDigit`, which orders the groups. */
function selectGroupPage(
  groupDigit: string,
  patients: Sql,
  { status, cursor, limit }: PatientQuery,
): Sql {
  const after = decodeCursor(cursor, textSortKeySchema);
  let cursorCondition = empty;
  if (after?.sortKey.startsWith(groupDigit)) {
    cursorCondition = sql`AND (search_text, id) > (${after.sortKey.slice(1)}, ${after.id})`;
  } else if (after && after.sortKey > groupDigit) {
    cursorCondition = sql`AND false`;
  }
  // The subquery can read an index alone; the table is then read only for the page.
  return sql`(
    SELECT ${PATIENT_COLUMNS}, ${groupDigit} || page.search_text AS sort_key
    FROM (
      SELECT id, search_text FROM ${patients} AS patients
      WHERE archived = ${status === 'archived'} ${cursorCondition}
      ORDER BY search_text, id
      LIMIT ${limit + 1}
    ) page
    JOIN patients USING (id)
    ORDER BY page.search_text, id
  )`;
}

/** Lists by name, first the patients whose name starts with the first word of the query, and then the other matches. */
export async function listPatients(
  db: Database,
  clinicId: string,
  patientQuery: PatientQuery,
): Promise<Page<Patient>> {
  const { query = '', limit } = patientQuery;
  const [firstWord = ''] = splitSearchWords(query);
  const prefix = sql`(SELECT normalize_search_text(${firstWord}))`;
  // 1114111 is the highest code point.
  const hasPrefix = sql`search_text BETWEEN ${prefix} AND ${prefix} || chr(1114111)`;
  const prefixMatches = sql`(
    SELECT * FROM patients
    WHERE clinic_id = ${clinicId} AND ${hasPrefix} ${buildSearchConditions(sql`search_text`, query)}
  )`;
  const otherMatches = sql`(
    SELECT * FROM ${selectMatchingPatients(clinicId, query)} AS patients WHERE NOT ${hasPrefix}
  )`;
  // The second group is read only when the first does not fill the page.
  const rows = await queryPreparedRows<PageRow<Patient>>(
    db,
    query
      ? sql`
          ${selectGroupPage('1', prefixMatches, patientQuery)}
          UNION ALL
          ${selectGroupPage('2', otherMatches, patientQuery)}
          LIMIT ${limit + 1}`
      : selectGroupPage('1', prefixMatches, patientQuery),
  );
  return buildPage(rows, limit);
}

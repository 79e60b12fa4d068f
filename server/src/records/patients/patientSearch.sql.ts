import { sql, type Sql } from '../../db/query.js';
import {
  buildNormalizedQuery,
  buildSearchConditions,
  hasTrigram,
  splitSearchWords,
} from '../../db/search.js';

/** Three words, as in a full name, leave few enough matches to sort. */
export function isNarrowQuery(query: string): boolean {
  return splitSearchWords(query).length >= 3;
}

/** Returns the text whose trigrams a match has. For a narrow query, those that do not overlap are enough. */
function buildTrigramText(query: string): Sql {
  const text = buildNormalizedQuery(query);
  return isNarrowQuery(query)
    ? sql`regexp_replace(${text}, '[^ ]{3}', '\\& ', 'g')`
    : text;
}

/** Returns the relation of the clinic's patients that match `query`. */
export function selectMatchingPatients(clinicId: string, query: string): Sql {
  // OFFSET 0 leaves the planner no choice but the trigram index.
  const candidates = hasTrigram(query)
    ? sql`(
        SELECT * FROM patients
        WHERE list_trigram_keys(clinic_id, search_text) @> (
          SELECT list_trigram_keys(${clinicId}, ${buildTrigramText(query)})
        )
        OFFSET 0
      )`
    : sql`patients`;
  return sql`(
    SELECT * FROM ${candidates} AS patients
    WHERE clinic_id = ${clinicId} ${buildSearchConditions(sql`search_text`, query)}
  )`;
}

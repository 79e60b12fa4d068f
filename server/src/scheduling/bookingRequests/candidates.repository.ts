import { queryRows, sql, type Database } from '../../db/query.js';
import { buildPatientAge } from '../../records/index.js';
import type { CandidatePatient } from './bookingRequests.schemas.js';

const MAX_CANDIDATE_COUNT = 8;

/** What a requester entered about one person. */
export interface SoughtPerson {
  id: string;
  name: string;
  birthDate: string | null;
  phone: string | null;
}

export type CandidateRow = Omit<CandidatePatient, 'bookedVisits'> & {
  personId: string;
};

/** Returns "Omar Ahmed Hassan", "Omar Ahmed" and "Omar Hassan" for "Omar Ahmed Hassan". */
function listNameForms(words: string[]): string[] {
  const shortForms = words
    .slice(1)
    .flatMap((word, index) => [words.slice(0, index + 2), [words[0], word]]);
  return [words, ...shortForms].map(form => form.join(' '));
}

/**
 * Lists the records that each person may already have, likeliest first: those with their birth date and phone,
 * and those with a matching name. A name matches when it is a shorter or longer form of theirs, or when it
 * starts with their first name and the record has their birth date or phone.
 */
export function listCandidateRows(
  db: Database,
  clinicId: string,
  people: SoughtPerson[],
  today: string,
): Promise<CandidateRow[]> {
  const input = people.map(({ id, name, birthDate, phone }) => {
    const words = name.split(/\s+/);
    return {
      id,
      birth_date: birthDate,
      phone,
      words,
      forms: listNameForms(words),
    };
  });
  const patientColumns = sql`id, name, name_key, birth_date, ${buildPatientAge(today)} AS age, phone, file_number, archived`;
  return queryRows(
    db,
    sql`
      WITH people AS MATERIALIZED (
        SELECT id, birth_date, phone, build_search_key(words[1]) AS first_key,
          ARRAY(SELECT build_search_key(form) FROM unnest(forms) form) AS form_keys,
          (
            SELECT string_agg(build_search_pattern(word), '' ORDER BY ordinality)
            FROM unnest(words) WITH ORDINALITY AS parts (word, ordinality) HAVING count(*) > 1
          ) AS long_form_pattern
        FROM json_to_recordset(${JSON.stringify(input)}) AS input (id uuid, birth_date date, phone text, words text[], forms text[])
      )
      SELECT people.id AS person_id, candidates.id, name, candidates.birth_date, age, candidates.phone, file_number, archived
      FROM people, LATERAL (
        SELECT *, row_number() OVER (
          ORDER BY (birth_date = people.birth_date) IS TRUE DESC, (phone = people.phone) IS TRUE DESC,
            name_key = ANY(form_keys) DESC, name_key, id
        ) AS rank
        FROM (
          SELECT ${patientColumns} FROM patients
          WHERE clinic_id = ${clinicId} AND birth_date = people.birth_date AND phone = people.phone
          UNION
          SELECT ${patientColumns} FROM patients
          WHERE clinic_id = ${clinicId} AND name_key BETWEEN first_key AND first_key || U&'\\+10FFFF'
            AND (name_key = ANY(form_keys) OR name_key LIKE long_form_pattern OR birth_date = people.birth_date OR phone = people.phone)
        ) matches
        ORDER BY rank LIMIT ${MAX_CANDIDATE_COUNT}
      ) candidates
      ORDER BY rank`,
  );
}

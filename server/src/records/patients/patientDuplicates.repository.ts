import { queryRows, sql, type Database, type Sql } from '../../db/query.js';
import { PATIENT_COLUMNS } from './patients.repository.js';
import type { Patient, PatientValues } from './patients.schemas.js';

// Each of these words forms one name with the next word. They are spelled as normalize_search_text returns them.
const NAME_PREFIXES = [
  'عبد',
  'ابو',
  'ام',
  'abd',
  'abdel',
  'abdul',
  'abu',
  'abou',
  'al',
  'el',
];
const FIRST_NAME_PATTERN = `^(?:(?:${NAME_PREFIXES.join('|')}) )*[^ ]+`;

function buildFirstNameKey(name: Sql): Sql {
  return sql`build_search_key(substring(normalize_search_text(${name}) FROM ${FIRST_NAME_PATTERN}::text))`;
}

/**
 * A patient of the same name is a likely duplicate unless the birth dates differ or, when one is missing,
 * the phone numbers differ. So is a patient with the same phone number and the same birth date or first name.
 */
export function listLikelyDuplicates(
  db: Database,
  clinicId: string,
  { name, phone, birthDate }: PatientValues,
): Promise<Patient[]> {
  const nameKey = sql`build_search_key(${name})`;
  // Each name starts with the other's first name, so "Nour Eldin" matches "Noureldin".
  const hasSameFirstName = sql`
    name_key ^@ ${buildFirstNameKey(sql`${name}`)} AND ${nameKey} ^@ ${buildFirstNameKey(sql`name`)}`;
  return queryRows(
    db,
    sql`
      SELECT ${PATIENT_COLUMNS} FROM patients
      WHERE clinic_id = ${clinicId} AND (
        (name_key = ${nameKey} AND coalesce(birth_date = ${birthDate}, phone = ${phone}, true))
        OR (phone = ${phone} AND (birth_date = ${birthDate} OR (${hasSameFirstName})))
      )
      ORDER BY name_key = ${nameKey} DESC, created_at DESC
      LIMIT 5`,
  );
}

import { sql, type Database, type Sql } from '../../db/query.js';
import { queryConcatenatedPage } from '../../db/queryConcatenatedPage.js';
import { buildSearchLists } from '../../db/search.js';
import type { Page } from '../../http/pagination.js';
import { normalizeDigits } from '../../shared/digits.js';
import { PATIENT_COLUMNS } from './patients.repository.js';
import type { Patient, PatientQuery } from './patients.schemas.js';

/** A short file number also occurs in thousands of phone numbers, so its patient is listed first. */
function buildFileNumberCondition(query = ''): Sql | undefined {
  const fileNumber = normalizeDigits(query);
  return /\d/.test(fileNumber)
    ? sql`file_number IN (${fileNumber}, ${fileNumber.toUpperCase()})`
    : undefined;
}

export function listPatients(
  db: Database,
  clinicId: string,
  { query, status, ...page }: PatientQuery,
): Promise<Page<Patient>> {
  const lists = buildSearchLists(
    {
      columns: PATIENT_COLUMNS,
      from: sql`patients`,
      where: sql`clinic_id = ${clinicId} AND archived = ${status === 'archived'}`,
      exactMatch: buildFileNumberCondition(query),
    },
    query,
  );
  return queryConcatenatedPage<Patient>(db, lists, page);
}

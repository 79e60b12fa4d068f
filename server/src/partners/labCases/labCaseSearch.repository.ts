import type { OrganisationSettings } from '../../accounts/index.js';
import { buildReferenceMatch } from '../../db/buildReferenceMatch.js';
import { sql, type Database, type Sql } from '../../db/query.js';
import { buildSearchCondition, parseRecordNumber } from '../../db/search.js';
import { listMatchingSenderIds } from '../caseSenders/caseSenders.repository.js';

/**
 * Matches the case's number or the patient's name, but no phone or file number, which a provider must not probe.
 * For a provider it also matches the sender's name. The ids are read first, so that each alternative has an index.
 */
export async function buildCaseSearchCondition(
  db: Database,
  viewer: OrganisationSettings,
  query: string,
): Promise<Sql> {
  const number = parseRecordNumber(query);
  if (number) {
    return sql`number = ${number}`;
  }
  const hasPatientName = buildSearchCondition(sql`patients.name_key`, query);
  if (viewer.type === 'clinic') {
    return hasPatientName;
  }
  const senderIds = await listMatchingSenderIds(db, viewer.id, query);
  const { condition: hasPatient } = await buildReferenceMatch(db, {
    idColumn: sql`lab_cases.patient_id`,
    table: sql`patients`,
    isMatch: hasPatientName,
  });
  const hasCustomerPatient = buildSearchCondition(
    sql`(build_search_key(customer_patient_name) COLLATE "C")`,
    query,
  );
  return sql`(
    lab_cases.clinic_id = ANY(${senderIds}) OR customer_id = ANY(${senderIds})
    OR (${hasPatient}) OR (customer_patient_name IS NOT NULL AND ${hasCustomerPatient})
  )`;
}

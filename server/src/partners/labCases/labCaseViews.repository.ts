// Reads cases as one of their two parties sees them.
import type { z } from 'zod';
import type { OrganisationSettings } from '../../accounts/index.js';
import {
  empty,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import { buildSearchCondition, parseRecordNumber } from '../../db/search.js';
import type { Page } from '../../http/pagination.js';
import { dateSchema, instantSchema } from '../../shared/schemas.js';
import { getLocalDate, getMonthRange } from '../../shared/time.js';
import type {
  LabCase,
  LabCaseDetail,
  LabCaseQuery,
} from './labCases.schemas.js';

interface SortOrder {
  sortKey: Sql;
  sortKeySchema: z.ZodType<string>;
  direction: 'ASC' | 'DESC';
}

/** Returns the column of `lab_cases` that holds the viewer, and the one that holds the other party. */
export function getPartyColumns(viewer: OrganisationSettings): {
  viewerColumn: Sql;
  partnerColumn: Sql;
} {
  const clinicColumn = sql`lab_cases.clinic_id`;
  const providerColumn = sql`lab_cases.provider_org_id`;
  return viewer.type === 'clinic'
    ? { viewerColumn: clinicColumn, partnerColumn: providerColumn }
    : { viewerColumn: providerColumn, partnerColumn: clinicColumn };
}

export function buildDeliveredInMonthCondition(
  month: string,
  timeZone: string,
): Sql {
  const { start, end } = getMonthRange(month, timeZone);
  return sql`lab_cases.delivered_at >= ${start} AND lab_cases.delivered_at < ${end}`;
}

/** The only place that reads a patient for a provider: the name, the age and, on a referral, the phone. */
export function buildCaseColumns(viewer: OrganisationSettings, now: Date): Sql {
  return sql`
    lab_cases.id, number, kind, status, lab_cases.clinic_id, clinic.name AS clinic_name,
    provider_org_id, coalesce(provider.name, external_provider_name) AS provider_name,
    CASE WHEN lab_cases.clinic_id = ${viewer.id} THEN patient_id END AS patient_id,
    patients.name AS patient_name,
    extract(year FROM age(${getLocalDate(now, viewer.timeZone)}::date, patients.birth_date))::integer AS patient_age,
    CASE WHEN kind = 'imaging_referral' THEN patients.phone END AS patient_phone,
    (
      SELECT original.id FROM lab_cases original
      WHERE original.id = lab_cases.remake_of_case_id AND ${viewer.id} IN (original.clinic_id, original.provider_org_id)
    ) AS remake_of_case_id,
    work_type, teeth, shade, material, study_type, region, instructions, due_date,
    price, lab_cases.currency, lab_cases.fraction_digits,
    (SELECT count(*)::integer FROM lab_case_files WHERE case_id = lab_cases.id) AS file_count,
    (SELECT count(*)::integer FROM lab_case_comments WHERE case_id = lab_cases.id) AS comment_count,
    lab_cases.created_at, delivered_at`;
}

export const CASE_TABLES = sql`
  lab_cases
  JOIN organisations clinic ON clinic.id = lab_cases.clinic_id
  LEFT JOIN organisations provider ON provider.id = provider_org_id
  LEFT JOIN patients ON patients.id = patient_id`;

/** Matches the case's number or the patient's name, but no phone or file number, which a provider must not probe. */
function buildQueryCondition(query: string): Sql {
  const number = parseRecordNumber(query);
  return number
    ? sql`number = ${number}`
    : buildSearchCondition(sql`patients.name_key`, query);
}

function getSortOrder({ status, deliveredMonth }: LabCaseQuery): SortOrder {
  if (deliveredMonth) {
    return {
      sortKey: sql`delivered_at`,
      sortKeySchema: instantSchema,
      direction: 'ASC',
    };
  }
  if (status) {
    return {
      sortKey: sql`due_date`,
      sortKeySchema: dateSchema,
      direction: status === 'delivered' ? 'DESC' : 'ASC',
    };
  }
  return {
    sortKey: sql`lab_cases.created_at`,
    sortKeySchema: instantSchema,
    direction: 'DESC',
  };
}

function buildFilters(
  viewer: OrganisationSettings,
  {
    status,
    kind,
    patientId,
    partnerId,
    externalProviderName,
    deliveredMonth,
    query,
  }: LabCaseQuery,
): Sql {
  const { viewerColumn, partnerColumn } = getPartyColumns(viewer);
  const statusCondition =
    status === 'undelivered'
      ? sql`status NOT IN ('delivered', 'cancelled')`
      : sql`status = ${status}`;
  return sql`
    ${viewerColumn} = ${viewer.id}
    ${status ? sql`AND ${statusCondition}` : empty}
    ${kind ? sql`AND kind = ${kind}` : empty}
    ${patientId ? sql`AND patient_id = ${patientId}` : empty}
    ${partnerId ? sql`AND ${partnerColumn} = ${partnerId}` : empty}
    ${externalProviderName ? sql`AND normalize_search_text(external_provider_name) = normalize_search_text(${externalProviderName})` : empty}
    ${deliveredMonth ? sql`AND ${buildDeliveredInMonthCondition(deliveredMonth, viewer.timeZone)}` : empty}
    ${query ? sql`AND ${buildQueryCondition(query)}` : empty}`;
}

export function listLabCases(
  db: Database,
  viewer: OrganisationSettings,
  query: LabCaseQuery,
  now: Date,
): Promise<Page<LabCase>> {
  return queryPage<LabCase>(
    db,
    {
      columns: sql`${buildCaseColumns(viewer, now)}, lab_cases.version`,
      from: CASE_TABLES,
      where: buildFilters(viewer, query),
      id: sql`lab_cases.id`,
      ...getSortOrder(query),
    },
    query,
  );
}

export function findLabCase(
  db: Database,
  viewer: OrganisationSettings,
  id: string,
  now: Date,
): Promise<LabCase | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${buildCaseColumns(viewer, now)}, lab_cases.version FROM ${CASE_TABLES}
      WHERE lab_cases.id = ${id} AND ${getPartyColumns(viewer).viewerColumn} = ${viewer.id}`,
  );
}

export function listLinkedCases(
  db: Database,
  viewer: OrganisationSettings,
  { id, remakeOfCaseId }: LabCase,
): Promise<LabCaseDetail['linkedCases']> {
  return queryRows(
    db,
    sql`
      SELECT id, number FROM lab_cases
      WHERE (id = ${remakeOfCaseId} OR remake_of_case_id = ${id}) AND ${viewer.id} IN (clinic_id, provider_org_id)
      ORDER BY created_at, number`,
  );
}

export async function getPartnerPhone(
  db: Database,
  partnerId: string,
): Promise<string | null> {
  const { phone } = await queryRow<{ phone: string | null }>(
    db,
    sql`SELECT phone FROM organisations WHERE id = ${partnerId}`,
  );
  return phone;
}

// Reads cases as one of their two parties sees them.
import type { z } from 'zod';
import type { OrganisationSettings } from '../../accounts/index.js';
import { buildUserName } from '../../db/exportColumns.js';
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
import type { Page } from '../../http/pagination.js';
import { buildPatientAge } from '../../records/index.js';
import { dateSchema, instantSchema } from '../../shared/schemas.js';
import { getLocalDate, getMonthRange } from '../../shared/time.js';
import type { BoardFilter, LabCaseQuery } from './labCaseQueries.schemas.js';
import type { LabCase, LabCaseDetail } from './labCases.schemas.js';
import { buildCaseSearchCondition } from './labCaseSearch.repository.js';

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
  const isClinic = viewer.type === 'clinic';
  const technicianId = isClinic ? sql`NULL::uuid` : sql`technician_user_id`;
  return sql`
    lab_cases.id, number, kind, status, lab_cases.clinic_id, customer_id,
    coalesce(clinic.name, (SELECT name FROM customers WHERE customers.id = customer_id)) AS clinic_name,
    provider_org_id, coalesce(provider.name, external_provider_name) AS provider_name,
    CASE WHEN lab_cases.clinic_id = ${viewer.id} THEN patient_id END AS patient_id,
    coalesce(patients.name, customer_patient_name) AS patient_name,
    ${buildPatientAge(getLocalDate(now, viewer.timeZone))} AS patient_age,
    CASE WHEN kind = 'imaging_referral' THEN patients.phone END AS patient_phone,
    (
      SELECT original.id FROM lab_cases original
      WHERE original.id = lab_cases.remake_of_case_id AND ${viewer.id} IN (original.clinic_id, original.provider_org_id)
    ) AS remake_of_case_id,
    remake_cost_bearer, try_in_of_case_id, ${isClinic ? sql`plan_item_id` : sql`NULL::uuid`} AS plan_item_id,
    lab_cases.dentist_user_id, ${buildUserName(sql`lab_cases.dentist_user_id`)} AS dentist_name,
    ${technicianId} AS technician_user_id, ${buildUserName(technicianId)} AS technician_name,
    work_type, teeth, shade, material, study_type, region, instructions, due_date,
    price_request_id, has_quote_price, has_list_price, price, lab_cases.currency, lab_cases.fraction_digits,
    (SELECT count(*)::integer FROM lab_case_files WHERE case_id = lab_cases.id) AS file_count,
    (SELECT count(*)::integer FROM lab_case_comments WHERE case_id = lab_cases.id) AS comment_count,
    lab_cases.created_at, delivered_at`;
}

export const CASE_TABLES = sql`
  lab_cases
  LEFT JOIN organisations clinic ON clinic.id = lab_cases.clinic_id
  LEFT JOIN organisations provider ON provider.id = provider_org_id
  LEFT JOIN patients ON patients.id = patient_id`;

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

/** Returns the condition for the viewer's cases that pass `filter`. */
export function buildBoardCondition(
  viewer: OrganisationSettings,
  { partnerId, dueBy, technicianUserId }: BoardFilter,
): Sql {
  const { viewerColumn, partnerColumn } = getPartyColumns(viewer);
  const isProvider = viewer.type !== 'clinic';
  return sql`
    ${viewerColumn} = ${viewer.id}
    ${partnerId ? sql`AND (${partnerColumn} = ${partnerId} ${isProvider ? sql`OR customer_id = ${partnerId}` : empty})` : empty}
    ${dueBy ? sql`AND due_date <= ${dueBy}` : empty}
    ${technicianUserId && isProvider ? sql`AND technician_user_id = ${technicianUserId}` : empty}`;
}

function buildFilters(
  viewer: OrganisationSettings,
  {
    status,
    kind,
    patientId,
    externalProviderName,
    deliveredMonth,
    ...filter
  }: LabCaseQuery,
): Sql {
  const statusCondition =
    status === 'undelivered'
      ? sql`status NOT IN ('delivered', 'cancelled')`
      : sql`status = ${status}`;
  return sql`
    ${buildBoardCondition(viewer, filter)}
    ${status ? sql`AND ${statusCondition}` : empty}
    ${kind ? sql`AND kind = ${kind}` : empty}
    ${patientId ? sql`AND patient_id = ${patientId}` : empty}
    ${externalProviderName ? sql`AND normalize_search_text(external_provider_name) = normalize_search_text(${externalProviderName})` : empty}
    ${deliveredMonth ? sql`AND ${buildDeliveredInMonthCondition(deliveredMonth, viewer.timeZone)}` : empty}`;
}

export async function listLabCases(
  db: Database,
  viewer: OrganisationSettings,
  query: LabCaseQuery,
  now: Date,
): Promise<Page<LabCase>> {
  const isMatch = query.query
    ? await buildCaseSearchCondition(db, viewer, query.query)
    : sql`true`;
  return queryPage<LabCase>(
    db,
    {
      columns: sql`${buildCaseColumns(viewer, now)}, lab_cases.version`,
      from: CASE_TABLES,
      where: sql`${buildFilters(viewer, query)} AND ${isMatch}`,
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
  { id, remakeOfCaseId, tryInOfCaseId }: LabCase,
): Promise<LabCaseDetail['linkedCases']> {
  return queryRows(
    db,
    sql`
      SELECT id, number, try_in_of_case_id IS NOT NULL AS is_try_in FROM lab_cases
      WHERE (id = ${remakeOfCaseId ?? tryInOfCaseId} OR remake_of_case_id = ${id} OR try_in_of_case_id = ${id})
        AND ${viewer.id} IN (clinic_id, provider_org_id)
      ORDER BY created_at, number`,
  );
}

export function getCaseReferences(
  db: Database,
  viewer: OrganisationSettings,
  id: string,
): Promise<Pick<LabCaseDetail, 'partnerPhone' | 'priceComparisonId'>> {
  return queryRow(
    db,
    sql`
      SELECT
        coalesce(
          (SELECT phone FROM organisations WHERE organisations.id = ${getPartyColumns(viewer).partnerColumn}),
          (SELECT phone FROM customers WHERE customers.id = customer_id)
        ) AS partner_phone,
        (SELECT comparison_id FROM price_requests WHERE price_requests.id = price_request_id) AS price_comparison_id
      FROM lab_cases WHERE id = ${id}`,
  );
}

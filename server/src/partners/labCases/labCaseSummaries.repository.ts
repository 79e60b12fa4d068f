import type { OrganisationSettings } from '../../accounts/index.js';
import { queryRow, queryRows, sql, type Database } from '../../db/query.js';
import { getLocalDate } from '../../shared/time.js';
import type {
  ExternalProvider,
  LabCaseCounts,
  LabCaseKind,
  LabCaseTotal,
} from './labCases.schemas.js';
import {
  buildDeliveredInMonthCondition,
  getPartyColumns,
} from './labCaseViews.repository.js';

/** Delivered cases are counted for the current month, because their total only grows. */
export function countCases(
  db: Database,
  { id, timeZone }: OrganisationSettings,
  now: Date,
): Promise<LabCaseCounts> {
  return queryRow(
    db,
    sql`
      SELECT
        count(*) FILTER (WHERE status = 'received')::integer AS received,
        count(*) FILTER (WHERE status = 'in_work')::integer AS in_work,
        count(*) FILTER (WHERE status = 'ready')::integer AS ready,
        (
          SELECT count(*)::integer FROM lab_cases
          WHERE provider_org_id = ${id} AND ${buildDeliveredInMonthCondition(getLocalDate(now, timeZone), timeZone)}
        ) AS delivered_this_month
      FROM lab_cases
      WHERE provider_org_id = ${id} AND status IN ('received', 'in_work', 'ready')`,
  );
}

/** Spellings of an external provider's name that differ only in case or accents count as one partner. */
export function listMonthlyTotals(
  db: Database,
  viewer: OrganisationSettings,
  month: string,
): Promise<LabCaseTotal[]> {
  const { viewerColumn, partnerColumn } = getPartyColumns(viewer);
  return queryRows(
    db,
    sql`
      SELECT
        partner.id AS partner_id,
        coalesce(partner.name, min(external_provider_name)) AS partner_name,
        count(*)::integer AS case_count,
        count(*) FILTER (WHERE price IS NULL)::integer AS unpriced_count,
        round(coalesce(sum(price), 0), lab_cases.fraction_digits) AS total,
        lab_cases.currency, lab_cases.fraction_digits
      FROM lab_cases
      LEFT JOIN organisations partner ON partner.id = ${partnerColumn}
      WHERE ${viewerColumn} = ${viewer.id} AND ${buildDeliveredInMonthCondition(month, viewer.timeZone)}
      GROUP BY partner.id, normalize_search_text(external_provider_name), lab_cases.currency, lab_cases.fraction_digits
      ORDER BY total DESC, partner_name`,
  );
}

export function listRecentExternalProviders(
  db: Database,
  clinicId: string,
  kind: LabCaseKind,
): Promise<ExternalProvider[]> {
  return queryRows(
    db,
    sql`
      SELECT external_provider_name AS name
      FROM (
        SELECT external_provider_name, kind, created_at FROM lab_cases
        WHERE clinic_id = ${clinicId}
        ORDER BY created_at DESC
        LIMIT 200
      ) latest_cases
      WHERE external_provider_name IS NOT NULL AND kind = ${kind}
      GROUP BY external_provider_name
      ORDER BY max(created_at) DESC
      LIMIT 5`,
  );
}

import type { OrganisationSettings } from '../../accounts/index.js';
import { queryRows, sql, type Database } from '../../db/query.js';
import { getLocalDate } from '../../shared/time.js';
import type { BoardFilter } from './labCaseQueries.schemas.js';
import type {
  ExternalProvider,
  LabCaseCounts,
  LabCaseKind,
  LabCaseStep,
  LabCaseTotal,
} from './labCases.schemas.js';
import {
  buildBoardCondition,
  buildDeliveredInMonthCondition,
  getPartyColumns,
} from './labCaseViews.repository.js';

/** Delivered cases are counted for the current month, because their total only grows. */
export async function countCases(
  db: Database,
  provider: OrganisationSettings,
  filter: BoardFilter,
  now: Date,
): Promise<LabCaseCounts> {
  const { timeZone } = provider;
  const isOnBoard = buildBoardCondition(provider, filter);
  const rows = await queryRows<{ status: LabCaseStep; caseCount: number }>(
    db,
    sql`
      SELECT status, count(*)::integer AS case_count FROM lab_cases
      WHERE ${isOnBoard} AND status IN ('received', 'in_work', 'ready') GROUP BY status
      UNION ALL
      SELECT 'delivered', count(*)::integer FROM lab_cases
      WHERE ${isOnBoard} AND ${buildDeliveredInMonthCondition(getLocalDate(now, timeZone), timeZone)}`,
  );
  const counts = new Map(rows.map(row => [row.status, row.caseCount]));
  return {
    received: counts.get('received') ?? 0,
    inWork: counts.get('in_work') ?? 0,
    ready: counts.get('ready') ?? 0,
    deliveredThisMonth: counts.get('delivered') ?? 0,
  };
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
        coalesce(partner.id, customers.id) AS partner_id,
        coalesce(partner.name, customers.name, min(external_provider_name)) AS partner_name,
        count(*)::integer AS case_count,
        count(*) FILTER (WHERE price IS NULL)::integer AS unpriced_count,
        round(coalesce(sum(price), 0), lab_cases.fraction_digits) AS total,
        lab_cases.currency, lab_cases.fraction_digits
      FROM lab_cases
      LEFT JOIN organisations partner ON partner.id = ${partnerColumn}
      LEFT JOIN customers ON customers.id = customer_id
      WHERE ${viewerColumn} = ${viewer.id} AND ${buildDeliveredInMonthCondition(month, viewer.timeZone)}
      GROUP BY partner.id, customers.id, normalize_search_text(external_provider_name), lab_cases.currency, lab_cases.fraction_digits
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

import type { OrganisationSettings } from '../../accounts/index.js';
import { queryRows, sql, type Database } from '../../db/query.js';
import { getLocalDate } from '../../shared/time.js';
import type {
  BoardFilter,
  ExternalProvider,
  LabCaseCounts,
} from './labCaseQueries.schemas.js';
import type { LabCaseKind, LabCaseStep } from './labCases.schemas.js';
import {
  buildBoardCondition,
  buildDeliveredInMonthCondition,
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

import { z } from 'zod';
import type { OrganisationSettings } from '../../accounts/index.js';
import { empty, queryOptionalRow, sql, type Database } from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import {
  queryConcatenatedPage,
  type PagedList,
} from '../../db/queryConcatenatedPage.js';
import { buildSearchCondition, buildSearchLists } from '../../db/search.js';
import type { Page } from '../../http/pagination.js';
import type {
  ListedPartner,
  Partner,
  PartnerQuery,
} from './partners.schemas.js';

/** How many of a clinic's latest records of each type decide which partners are recent. */
const RECENT_RECORD_COUNT = 200;

const PARTNER_COLUMNS = sql`id, type, name, city, phone, currency, fraction_digits`;
const IS_PUBLISHED_PARTNER = sql`published AND type IN ('lab', 'imaging', 'store')`;

/** Returns the partners of the clinic's latest cases, price requests and orders, latest first. */
function listRecentPartnerIds(
  db: Database,
  clinicId: string,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`
      SELECT partner_id
      FROM (
        (SELECT provider_org_id, created_at FROM lab_cases WHERE clinic_id = ${clinicId}
          ORDER BY created_at DESC LIMIT ${RECENT_RECORD_COUNT})
        UNION ALL
        (SELECT to_org_id, created_at FROM price_requests WHERE from_clinic_id = ${clinicId}
          ORDER BY created_at DESC LIMIT ${RECENT_RECORD_COUNT})
        UNION ALL
        (SELECT store_id, created_at FROM orders WHERE clinic_id = ${clinicId}
          ORDER BY created_at DESC LIMIT ${RECENT_RECORD_COUNT})
      ) records (partner_id, created_at)
      WHERE partner_id IS NOT NULL
      GROUP BY partner_id
      ORDER BY max(created_at) DESC, (SELECT search_text FROM organisations WHERE id = partner_id), partner_id`,
  );
}

/** Lists the recent partners, latest first, and then the others by name. */
export async function listPartners(
  db: Database,
  clinic: OrganisationSettings,
  { type, query, ...page }: PartnerQuery,
): Promise<Page<ListedPartner>> {
  const recentIds = await listRecentPartnerIds(db, clinic.id);
  const isRecent = sql`id = ANY(${recentIds})`;
  const columns = sql`${PARTNER_COLUMNS}, ${isRecent} AS is_recent`;
  const from = sql`organisations`;
  const isListed = sql`
    country = ${clinic.country} AND ${IS_PUBLISHED_PARTNER} ${type ? sql`AND type = ${type}` : empty}`;
  const recentList: PagedList = {
    columns,
    from,
    where: sql`${isListed} AND ${isRecent} AND ${buildSearchCondition(sql`search_text`, query)}`,
    sortKey: sql`array_position(${recentIds}::uuid[], id)`,
    sortKeySchema: z.coerce.number().pipe(z.int32()),
    direction: 'ASC',
  };
  const otherLists = buildSearchLists(
    { columns, from, where: sql`${isListed} AND NOT ${isRecent}` },
    query,
  );
  return queryConcatenatedPage<ListedPartner>(
    db,
    [recentList, ...otherLists],
    page,
  );
}

export function findPartner(
  db: Database,
  country: string,
  id: string,
): Promise<Partner | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${PARTNER_COLUMNS} FROM organisations WHERE id = ${id} AND country = ${country} AND ${IS_PUBLISHED_PARTNER}`,
  );
}

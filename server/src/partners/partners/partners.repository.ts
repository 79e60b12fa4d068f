import type { OrganisationSettings } from '../../accounts/index.js';
import {
  empty,
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { buildSearchConditions } from '../../db/search.js';
import {
  buildCursorCondition,
  buildPage,
  decodeCursor,
  type Page,
  type PageRow,
} from '../../http/pagination.js';
import { textSortKeySchema } from '../../shared/schemas.js';
import type {
  ListedPartner,
  Partner,
  PartnerQuery,
} from './partners.schemas.js';

/** How many of a clinic's latest records of each type decide which partners are recent. */
const RECENT_RECORD_COUNT = 200;

const PARTNER_COLUMNS = sql`id, type, name, city, phone, currency, fraction_digits`;
const IS_PUBLISHED_PARTNER = sql`published AND type IN ('lab', 'imaging', 'store')`;

/** Lists the recent partners, latest first, and then the others by name. */
export async function listPartners(
  db: Database,
  clinic: OrganisationSettings,
  { type, query, cursor, limit }: PartnerQuery,
): Promise<Page<ListedPartner>> {
  const position = decodeCursor(cursor, textSortKeySchema);

  function selectMatches(tables: Sql, rank: Sql): Sql {
    const sortKey = sql`(${rank} || search_text) COLLATE "C"`;
    return sql`
      SELECT id, ${sortKey} AS sort_key FROM ${tables}
      WHERE country = ${clinic.country} AND ${IS_PUBLISHED_PARTNER}
        ${type ? sql`AND type = ${type}` : empty}
        ${buildSearchConditions(sql`search_text`, query)}
        ${buildCursorCondition(sql`${sortKey}, id`, 'ASC', position)}`;
  }

  const rows = await queryRows<PageRow<ListedPartner>>(
    db,
    sql`
      WITH exchanges (partner_id, created_at) AS (
        (SELECT provider_org_id, created_at FROM lab_cases WHERE clinic_id = ${clinic.id}
          ORDER BY created_at DESC LIMIT ${RECENT_RECORD_COUNT})
        UNION ALL
        (SELECT to_org_id, created_at FROM price_requests WHERE from_clinic_id = ${clinic.id}
          ORDER BY created_at DESC LIMIT ${RECENT_RECORD_COUNT})
        UNION ALL
        (SELECT store_id, created_at FROM orders WHERE clinic_id = ${clinic.id}
          ORDER BY created_at DESC LIMIT ${RECENT_RECORD_COUNT})
      ), recent AS (
        SELECT partner_id, rank() OVER (ORDER BY max(created_at) DESC) AS recency_rank
        FROM exchanges
        WHERE partner_id IS NOT NULL
        GROUP BY partner_id
      ), matches AS (
        ${selectMatches(sql`recent JOIN organisations ON id = partner_id`, sql`to_char(recency_rank, 'FM0000')`)}
          -- Makes the planner look these few up by id.
          AND id = ANY(ARRAY(SELECT partner_id FROM recent))
        UNION ALL (
          ${selectMatches(sql`organisations`, sql`'9999'`)}
            AND id NOT IN (SELECT partner_id FROM recent)
          ORDER BY search_text, id
          LIMIT ${limit + 1}
        )
      )
      SELECT ${PARTNER_COLUMNS}, id IN (SELECT partner_id FROM recent) AS is_recent, sort_key
      FROM matches
      JOIN organisations USING (id)
      ORDER BY sort_key, id
      LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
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

import type { OrganisationSettings } from '../../accounts/index.js';
import {
  empty,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page } from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import type { Partner } from '../partners/partners.schemas.js';
import type {
  PriceRequest,
  PriceRequestOutcome,
  PriceRequestQuery,
} from './priceRequests.schemas.js';

const REQUEST_COLUMNS = sql`
  request.id, comparison_id,
  from_clinic_id, clinic.name AS clinic_name, clinic.city AS clinic_city, clinic.phone AS clinic_phone,
  to_org_id, partner.name AS partner_name, partner.type AS partner_type,
  comparison.description, status, outcome, quote_price, lead_days, quote_note AS note,
  (SELECT orders.id FROM orders WHERE price_request_id = request.id) AS order_id,
  request.currency, request.fraction_digits, request.created_at, request.version`;

const REQUEST_TABLES = sql`
  price_requests request
  JOIN price_comparisons comparison ON comparison.id = comparison_id
  JOIN organisations clinic ON clinic.id = from_clinic_id
  JOIN organisations partner ON partner.id = to_org_id`;

export function listPriceRequests(
  db: Database,
  viewer: OrganisationSettings,
  { status, ...page }: PriceRequestQuery,
): Promise<Page<PriceRequest>> {
  const viewerColumn =
    viewer.type === 'clinic' ? sql`from_clinic_id` : sql`to_org_id`;
  return queryPage<PriceRequest>(
    db,
    {
      columns: REQUEST_COLUMNS,
      from: REQUEST_TABLES,
      where: sql`
        ${viewerColumn} = ${viewer.id}
        ${status ? sql`AND status = ${status}` : empty}`,
      sortKey: sql`request.created_at`,
      sortKeySchema: instantSchema,
      id: sql`request.id`,
      direction: 'DESC',
    },
    page,
  );
}

/** Lists the lowest quote first, and the requests without a quote last. */
export function listComparedRequests(
  db: Database,
  comparisonIds: string[],
): Promise<PriceRequest[]> {
  return queryRows(
    db,
    sql`
      SELECT ${REQUEST_COLUMNS} FROM ${REQUEST_TABLES}
      WHERE comparison_id = ANY(${comparisonIds})
      ORDER BY quote_price, partner.name, request.id`,
  );
}

export function findPriceRequest(
  db: Database,
  organisationId: string,
  id: string,
): Promise<PriceRequest | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${REQUEST_COLUMNS} FROM ${REQUEST_TABLES}
      WHERE request.id = ${id} AND ${organisationId} IN (from_clinic_id, to_org_id)`,
  );
}

export function countOpenRequests(
  db: Database,
  clinicId: string,
  partnerId: string,
): Promise<number> {
  return executeStatement(
    db,
    sql`SELECT FROM price_requests WHERE from_clinic_id = ${clinicId} AND to_org_id = ${partnerId} AND status = 'open'`,
  );
}

/** Returns the id of the request. */
export async function insertPriceRequest(
  db: Database,
  comparisonId: string,
  partner: Partner,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    db,
    sql`
      INSERT INTO price_requests (comparison_id, from_clinic_id, created_at, to_org_id, currency, fraction_digits)
      SELECT id, clinic_id, created_at, ${partner.id}, ${partner.currency}, ${partner.fractionDigits}
      FROM price_comparisons
      WHERE id = ${comparisonId}
      RETURNING id`,
  );
  return id;
}

export async function updateQuote(
  db: Database,
  id: string,
  {
    quotePrice,
    leadDays,
    note,
  }: Pick<PriceRequest, 'quotePrice' | 'leadDays' | 'note'>,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE price_requests SET quote_price = ${quotePrice}, lead_days = ${leadDays}, quote_note = ${note} WHERE id = ${id}`,
  );
}

export async function updateOutcome(
  db: Database,
  id: string,
  outcome: PriceRequestOutcome,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE price_requests SET outcome = ${outcome} WHERE id = ${id}`,
  );
}

export async function deletePriceRequest(
  db: Database,
  id: string,
): Promise<void> {
  await executeStatement(db, sql`DELETE FROM price_requests WHERE id = ${id}`);
}

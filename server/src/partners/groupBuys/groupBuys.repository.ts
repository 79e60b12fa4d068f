import type { OrganisationSettings } from '../../accounts/index.js';
import {
  empty,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page } from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import type { Product } from '../products/products.schemas.js';
import type {
  GroupBuy,
  GroupBuyQuery,
  GroupBuyTerms,
} from './groupBuys.schemas.js';

const PHASE_CONDITIONS = {
  active: sql`AND ended_at IS NULL`,
  ended: sql`AND ended_at IS NOT NULL`,
};

/** A store reads its own group buys. A clinic reads those it joined, and those on offer in its country. */
function buildAccessCondition(reader: OrganisationSettings): Sql {
  if (reader.type === 'store') {
    return sql`group_buys.store_id = ${reader.id}`;
  }
  return sql`(
    EXISTS (SELECT FROM group_buy_joins WHERE clinic_id = ${reader.id} AND group_buy_id = group_buys.id)
    OR (ended_at IS NULL AND (SELECT published AND country = ${reader.country} FROM organisations WHERE id = group_buys.store_id))
  )`;
}

function buildColumns(reader: OrganisationSettings): Sql {
  return sql`
    group_buys.id, group_buys.store_id, stores.name AS store_name, product_id,
    coalesce(products.name, product_name) AS product_name, products.photo_file_id, products.price AS list_price,
    unit_price, group_buys.currency, group_buys.fraction_digits, min_qty, deadline, status, ended_at, group_buys.version, totals.*,
    own_join.qty AS own_qty,
    (SELECT id FROM orders WHERE group_buy_id = group_buys.id AND clinic_id = ${reader.id}) AS own_order_id`;
}

function buildTables(reader: OrganisationSettings): Sql {
  return sql`
    group_buys
    JOIN organisations stores ON stores.id = group_buys.store_id
    LEFT JOIN products ON products.id = group_buys.product_id
    LEFT JOIN group_buy_joins own_join ON own_join.group_buy_id = group_buys.id AND own_join.clinic_id = ${reader.id}
    CROSS JOIN LATERAL (
      SELECT coalesce(sum(qty), 0)::int AS joined_qty, count(*)::int AS clinic_count
      FROM group_buy_joins WHERE group_buy_id = group_buys.id
    ) totals`;
}

export function listGroupBuys(
  db: Database,
  reader: OrganisationSettings,
  { phase, ...page }: GroupBuyQuery,
): Promise<Page<GroupBuy>> {
  // A clinic reads only the ended group buys that it joined, so an index of its joins can order them.
  const isJoinHistory = reader.type === 'clinic' && phase === 'ended';
  return queryPage<GroupBuy>(
    db,
    {
      columns: buildColumns(reader),
      from: buildTables(reader),
      where: sql`
        ${buildAccessCondition(reader)}
        ${isJoinHistory ? sql`AND own_join.id IS NOT NULL` : empty}
        ${phase ? PHASE_CONDITIONS[phase] : empty}`,
      sortKey: isJoinHistory
        ? sql`own_join.joined_at`
        : sql`group_buys.created_at`,
      sortKeySchema: instantSchema,
      id: sql`group_buys.id`,
      direction: 'DESC',
    },
    page,
  );
}

export function findGroupBuy(
  db: Database,
  reader: OrganisationSettings,
  id: string,
): Promise<GroupBuy | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${buildColumns(reader)} FROM ${buildTables(reader)}
      WHERE ${buildAccessCondition(reader)} AND group_buys.id = ${id}`,
  );
}

export async function lockGroupBuy(
  db: Database,
  reader: OrganisationSettings,
  id: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT 1 FROM group_buys WHERE ${buildAccessCondition(reader)} AND id = ${id} FOR NO KEY UPDATE`,
  );
}

/** The fields that ending a group buy needs. */
export type GroupBuyToEnd = Pick<
  GroupBuy,
  'id' | 'storeId' | 'unitPrice' | 'currency' | 'fractionDigits' | 'status'
>;

export function listExpiredGroupBuys(
  db: Database,
  now: Date,
): Promise<{ id: string }[]> {
  return queryRows(
    db,
    sql`SELECT id FROM group_buys WHERE ended_at IS NULL AND deadline <= ${now} ORDER BY deadline`,
  );
}

/** Returns undefined when a concurrent transaction has ended, extended or deleted the group buy. */
export function lockExpiredGroupBuy(
  db: Database,
  id: string,
  now: Date,
): Promise<GroupBuyToEnd | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT id, store_id, unit_price, currency, fraction_digits, status
      FROM group_buys
      WHERE id = ${id} AND ended_at IS NULL AND deadline <= ${now}
      FOR NO KEY UPDATE`,
  );
}

/** The product of a group buy that has not ended always exists. */
export function getOfferedProduct(
  db: Database,
  id: string,
): Promise<{ productId: string; sku: string; name: string }> {
  return queryRow(
    db,
    sql`
      SELECT product_id, sku, name FROM group_buys
      JOIN products ON products.id = group_buys.product_id
      WHERE group_buys.id = ${id}`,
  );
}

export function insertGroupBuy(
  db: Database,
  store: OrganisationSettings,
  product: Product,
  terms: GroupBuyTerms,
  now: Date,
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`
      INSERT INTO group_buys (
        store_id, currency, fraction_digits, product_id, product_name, unit_price, min_qty, deadline, created_at
      ) VALUES (
        ${store.id}, ${store.currency}, ${store.fractionDigits}, ${product.id}, ${product.name},
        ${terms.unitPrice}, ${terms.minQty}, ${terms.deadline}, ${now}
      )
      RETURNING id`,
  );
}

export async function updateTerms(
  db: Database,
  id: string,
  { unitPrice, minQty, deadline }: GroupBuyTerms,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE group_buys SET unit_price = ${unitPrice}, min_qty = ${minQty}, deadline = ${deadline} WHERE id = ${id}`,
  );
}

export async function markReached(db: Database, id: string): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE group_buys SET status = 'reached' WHERE id = ${id}`,
  );
}

export async function markEnded(
  db: Database,
  id: string,
  status: 'closed' | 'failed',
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE group_buys SET status = ${status}, ended_at = least(deadline, ${now}) WHERE id = ${id}`,
  );
}

export async function deleteGroupBuy(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM group_buys WHERE id = ${id}`);
}

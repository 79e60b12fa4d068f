import {
  executeStatement,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import type { GroupBuyJoin } from './groupBuys.schemas.js';

export function listJoins(
  db: Database,
  groupBuyId: string,
  page: PageQuery,
): Promise<Page<GroupBuyJoin>> {
  return queryPage<GroupBuyJoin>(
    db,
    {
      columns: sql`
        joins.id, group_buy_id, clinic_id, clinics.name AS clinic_name, qty, joined_at,
        orders.id AS order_id`,
      from: sql`
        group_buy_joins joins
        JOIN organisations clinics ON clinics.id = joins.clinic_id
        LEFT JOIN orders USING (group_buy_id, clinic_id)`,
      where: sql`group_buy_id = ${groupBuyId}`,
      sortKey: sql`joined_at`,
      sortKeySchema: instantSchema,
      id: sql`joins.id`,
      direction: 'ASC',
    },
    page,
  );
}

export function listJoinedQuantities(
  db: Database,
  groupBuyId: string,
): Promise<Pick<GroupBuyJoin, 'clinicId' | 'qty'>[]> {
  return queryRows(
    db,
    sql`SELECT clinic_id, qty FROM group_buy_joins WHERE group_buy_id = ${groupBuyId} ORDER BY joined_at, id`,
  );
}

/** Locks the store and the joined clinics against deletion. Organisations are locked before their group buys. */
export async function lockGroupBuyParties(
  db: Database,
  groupBuyId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      SELECT FROM organisations
      WHERE id IN (
        SELECT store_id FROM group_buys WHERE id = ${groupBuyId}
        UNION ALL SELECT clinic_id FROM group_buy_joins WHERE group_buy_id = ${groupBuyId}
      )
      ORDER BY id FOR KEY SHARE`,
  );
}

/** The totals are part of the group buy, and decide whether the next join is final. */
async function advanceVersion(db: Database, groupBuyId: string): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE group_buys SET version = version + 1 WHERE id = ${groupBuyId}`,
  );
}

export async function upsertJoin(
  db: Database,
  {
    groupBuyId,
    clinicId,
    qty,
  }: Pick<GroupBuyJoin, 'groupBuyId' | 'clinicId' | 'qty'>,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO group_buy_joins (group_buy_id, clinic_id, qty, joined_at)
      VALUES (${groupBuyId}, ${clinicId}, ${qty}, ${now})
      ON CONFLICT (clinic_id, group_buy_id) DO UPDATE SET qty = excluded.qty`,
  );
  await advanceVersion(db, groupBuyId);
}

export async function deleteJoin(
  db: Database,
  groupBuyId: string,
  clinicId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM group_buy_joins WHERE group_buy_id = ${groupBuyId} AND clinic_id = ${clinicId}`,
  );
  await advanceVersion(db, groupBuyId);
}

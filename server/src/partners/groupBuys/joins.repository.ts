import {
  executeStatement,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import {
  buildCursorCondition,
  buildPage,
  decodeCursor,
  type Page,
  type PageQuery,
  type PageRow,
} from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import type { GroupBuyJoin } from './groupBuys.schemas.js';

export async function listJoins(
  db: Database,
  groupBuyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<GroupBuyJoin>> {
  const position = decodeCursor(cursor, instantSchema);
  const rows = await queryRows<PageRow<GroupBuyJoin>>(
    db,
    sql`
      SELECT
        joins.id, group_buy_id, clinic_id, clinics.name AS clinic_name, qty, joined_at,
        orders.id AS order_id, joined_at AS sort_key
      FROM group_buy_joins joins
      JOIN organisations clinics ON clinics.id = joins.clinic_id
      LEFT JOIN orders USING (group_buy_id, clinic_id)
      WHERE group_buy_id = ${groupBuyId}
        ${buildCursorCondition(sql`joined_at, joins.id`, 'ASC', position)}
      ORDER BY joined_at, joins.id
      LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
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
}

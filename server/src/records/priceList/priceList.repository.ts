import type { OrganisationSettings } from '../../accounts/index.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { NewPriceListItem, PriceListItem } from './priceList.schemas.js';

const ITEM_COLUMNS = sql`id, procedure, price, mark, version`;

export function listPriceListItems(
  db: Database,
  clinicId: string,
): Promise<PriceListItem[]> {
  return queryRows(
    db,
    sql`SELECT ${ITEM_COLUMNS} FROM price_list_items WHERE clinic_id = ${clinicId} ORDER BY search_text`,
  );
}

export async function countPriceListItems(
  db: Database,
  clinicId: string,
): Promise<number> {
  const { itemCount } = await queryRow<{ itemCount: number }>(
    db,
    sql`SELECT count(*)::integer AS item_count FROM price_list_items WHERE clinic_id = ${clinicId}`,
  );
  return itemCount;
}

export function findItemByProcedure(
  db: Database,
  clinicId: string,
  procedure: string,
): Promise<PriceListItem | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${ITEM_COLUMNS} FROM price_list_items
      WHERE clinic_id = ${clinicId} AND search_text = normalize_search_text(${procedure})`,
  );
}

export function lockPriceListItem(
  db: Database,
  clinicId: string,
  id: string,
): Promise<PriceListItem | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${ITEM_COLUMNS} FROM price_list_items WHERE clinic_id = ${clinicId} AND id = ${id} FOR UPDATE`,
  );
}

export function insertPriceListItem(
  db: Database,
  clinic: OrganisationSettings,
  { procedure, price, mark = null }: NewPriceListItem,
): Promise<PriceListItem> {
  return queryRow(
    db,
    sql`
      INSERT INTO price_list_items (clinic_id, procedure, price, mark, amount_currency)
      VALUES (${clinic.id}, ${procedure}, ${price}, ${mark}, ${clinic.currency})
      RETURNING ${ITEM_COLUMNS}`,
  );
}

export function updatePriceListItem(
  db: Database,
  id: string,
  { procedure, price, mark = null }: NewPriceListItem,
): Promise<PriceListItem> {
  return queryRow(
    db,
    sql`UPDATE price_list_items SET procedure = ${procedure}, price = ${price}, mark = ${mark} WHERE id = ${id} RETURNING ${ITEM_COLUMNS}`,
  );
}

/** Returns whether the item existed. */
export async function deletePriceListItem(
  db: Database,
  clinicId: string,
  id: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`DELETE FROM price_list_items WHERE clinic_id = ${clinicId} AND id = ${id}`,
  );
  return rowCount === 1;
}

/** Updates the plan items that have the procedure and the mark of `previousItem`. */
export async function replacePlanItemMarks(
  db: Database,
  clinicId: string,
  previousItem: PriceListItem,
  mark: PriceListItem['mark'],
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE plan_items SET mark = ${mark}
      WHERE clinic_id = ${clinicId} AND procedure = ${previousItem.procedure}
        AND mark IS NOT DISTINCT FROM ${previousItem.mark}`,
  );
}

const FREQUENT_ITEM_COUNT = 8;
const RECENT_PLAN_ITEM_COUNT = 200;

/** Lists by procedure the items that recent plans use most. On a tie, an item with a mark is chosen. */
export function listFrequentPriceListItems(
  db: Database,
  clinicId: string,
): Promise<PriceListItem[]> {
  return queryRows(
    db,
    sql`
      WITH uses AS (
        SELECT procedure, count(*) AS use_count
        FROM (
          SELECT procedure FROM plan_items WHERE clinic_id = ${clinicId}
          ORDER BY sequence_number DESC LIMIT ${RECENT_PLAN_ITEM_COUNT}
        ) recent
        GROUP BY procedure
      ), frequent AS (
        SELECT ${ITEM_COLUMNS}, search_text FROM price_list_items LEFT JOIN uses USING (procedure)
        WHERE clinic_id = ${clinicId}
        ORDER BY use_count DESC NULLS LAST, mark IS NULL, search_text LIMIT ${FREQUENT_ITEM_COUNT}
      )
      SELECT ${ITEM_COLUMNS} FROM frequent ORDER BY search_text`,
  );
}

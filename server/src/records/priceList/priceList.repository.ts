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

const ITEM_COLUMNS = sql`id, procedure, price, version`;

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
  { procedure, price }: NewPriceListItem,
): Promise<PriceListItem> {
  return queryRow(
    db,
    sql`
      INSERT INTO price_list_items (clinic_id, procedure, price, amount_currency)
      VALUES (${clinic.id}, ${procedure}, ${price}, ${clinic.currency})
      RETURNING ${ITEM_COLUMNS}`,
  );
}

export function updatePriceListItem(
  db: Database,
  id: string,
  { procedure, price }: NewPriceListItem,
): Promise<PriceListItem> {
  return queryRow(
    db,
    sql`UPDATE price_list_items SET procedure = ${procedure}, price = ${price} WHERE id = ${id} RETURNING ${ITEM_COLUMNS}`,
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

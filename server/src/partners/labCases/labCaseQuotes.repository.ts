import { queryOptionalRow, sql, type Database } from '../../db/query.js';

export async function isQuoteCharged(
  db: Database,
  priceRequestId: string,
): Promise<boolean> {
  const chargedCase = await queryOptionalRow(
    db,
    sql`SELECT id FROM lab_cases WHERE price_request_id = ${priceRequestId} AND has_quote_price`,
  );
  return chargedCase !== undefined;
}

/** Marks the quote's earliest remaining case as the one that is charged for it, and returns that case. */
export function markNextQuoteCase(
  db: Database,
  priceRequestId: string,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    db,
    sql`
      UPDATE lab_cases SET has_quote_price = true
      WHERE id = (
        SELECT id FROM lab_cases WHERE price_request_id = ${priceRequestId} AND status <> 'cancelled'
        ORDER BY number LIMIT 1 FOR NO KEY UPDATE
      )
      RETURNING id`,
  );
}

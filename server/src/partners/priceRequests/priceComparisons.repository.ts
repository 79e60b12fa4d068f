import {
  executeStatement,
  queryOptionalRow,
  queryRow,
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
import type { PriceComparison } from './priceRequests.schemas.js';

type ComparisonRow = Omit<PriceComparison, 'requests'>;

const COMPARISON_COLUMNS = sql`id, description, created_at`;

export async function listComparisons(
  db: Database,
  clinicId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ComparisonRow>> {
  const position = decodeCursor(cursor, instantSchema);
  const rows = await queryRows<PageRow<ComparisonRow>>(
    db,
    sql`
      SELECT ${COMPARISON_COLUMNS}, created_at AS sort_key
      FROM price_comparisons
      WHERE clinic_id = ${clinicId}
        ${buildCursorCondition(sql`created_at, id`, 'DESC', position)}
      ORDER BY created_at DESC, id DESC
      LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

export function findComparison(
  db: Database,
  clinicId: string,
  id: string,
): Promise<ComparisonRow | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${COMPARISON_COLUMNS} FROM price_comparisons WHERE clinic_id = ${clinicId} AND id = ${id}`,
  );
}

/** One lock covers the description and every request, so that no quote answers a description being edited. */
export async function lockComparison(
  db: Database,
  clinicId: string,
  id: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT FROM price_comparisons WHERE clinic_id = ${clinicId} AND id = ${id} FOR NO KEY UPDATE`,
  );
}

export function insertComparison(
  db: Database,
  clinicId: string,
  description: string,
  now: Date,
): Promise<ComparisonRow> {
  return queryRow(
    db,
    sql`
      INSERT INTO price_comparisons (clinic_id, description, created_at)
      VALUES (${clinicId}, ${description}, ${now})
      RETURNING ${COMPARISON_COLUMNS}`,
  );
}

export async function updateDescription(
  db: Database,
  id: string,
  description: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE price_comparisons SET description = ${description} WHERE id = ${id}`,
  );
}

export async function deleteComparisonIfEmpty(
  db: Database,
  id: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM price_comparisons WHERE id = ${id} AND NOT EXISTS (SELECT FROM price_requests WHERE comparison_id = ${id})`,
  );
}

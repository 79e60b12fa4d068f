import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import type { PriceComparison } from './priceRequests.schemas.js';

type ComparisonRow = Omit<PriceComparison, 'requests'>;

const COMPARISON_COLUMNS = sql`id, description, created_at, version`;

export function listComparisons(
  db: Database,
  clinicId: string,
  page: PageQuery,
): Promise<Page<ComparisonRow>> {
  return queryPage<ComparisonRow>(
    db,
    {
      columns: COMPARISON_COLUMNS,
      from: sql`price_comparisons`,
      where: sql`clinic_id = ${clinicId}`,
      sortKey: sql`created_at`,
      sortKeySchema: instantSchema,
      direction: 'DESC',
    },
    page,
  );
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
  // The description is part of each request, so a quote for the earlier one becomes stale.
  await executeStatement(
    db,
    sql`UPDATE price_requests SET version = version + 1 WHERE comparison_id = ${id}`,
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

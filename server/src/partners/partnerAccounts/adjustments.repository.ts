import { buildMonthCondition } from '../../db/monthCondition.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { Adjustment, NewAdjustment } from './adjustments.schemas.js';

const ADJUSTMENT_COLUMNS = sql`id, type, abs(amount) AS amount, date, reason, version`;

const IS_ADJUSTMENT = sql`type IN ('charge', 'credit')`;

function getSignedAmount({ type, amount }: NewAdjustment): string {
  return type === 'credit' ? `-${amount}` : amount;
}

export function listAdjustments(
  db: Database,
  accountId: string,
  month: string | undefined,
): Promise<Adjustment[]> {
  return queryRows(
    db,
    sql`
      SELECT ${ADJUSTMENT_COLUMNS} FROM partner_entries
      WHERE account_id = ${accountId} AND ${IS_ADJUSTMENT} AND ${buildMonthCondition(sql`date`, month)}
      ORDER BY date DESC, created_at DESC, id`,
  );
}

export function lockAdjustment(
  db: Database,
  accountId: string,
  id: string,
): Promise<Adjustment | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${ADJUSTMENT_COLUMNS} FROM partner_entries WHERE account_id = ${accountId} AND id = ${id} AND ${IS_ADJUSTMENT} FOR UPDATE`,
  );
}

export function insertAdjustment(
  db: Database,
  accountId: string,
  values: NewAdjustment,
  now: Date,
): Promise<Adjustment> {
  return queryRow(
    db,
    sql`
      INSERT INTO partner_entries (account_id, type, amount, date, reason, created_at)
      VALUES (${accountId}, ${values.type}, ${getSignedAmount(values)}, ${values.date}, ${values.reason}, ${now})
      RETURNING ${ADJUSTMENT_COLUMNS}`,
  );
}

export function updateAdjustment(
  db: Database,
  id: string,
  values: NewAdjustment,
): Promise<Adjustment> {
  return queryRow(
    db,
    sql`
      UPDATE partner_entries
      SET type = ${values.type}, amount = ${getSignedAmount(values)}, date = ${values.date}, reason = ${values.reason}
      WHERE id = ${id}
      RETURNING ${ADJUSTMENT_COLUMNS}`,
  );
}

export async function deleteAdjustment(
  db: Database,
  id: string,
): Promise<void> {
  await executeStatement(db, sql`DELETE FROM partner_entries WHERE id = ${id}`);
}

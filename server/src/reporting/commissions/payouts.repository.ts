import type { OrganisationSettings } from '../../accounts/index.js';
import { buildMonthCondition } from '../../db/monthCondition.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { NewPayout, Payout, PayoutParams } from './payouts.schemas.js';

export interface PayoutTotals {
  dentistUserId: string;
  paidBefore: string;
  paidInMonth: string;
}

const PAYOUT_COLUMNS = sql`id, amount, date, version`;

export function listPayouts(
  db: Database,
  clinicId: string,
  dentistUserId: string,
  month?: string,
): Promise<Payout[]> {
  return queryRows(
    db,
    sql`
      SELECT ${PAYOUT_COLUMNS} FROM payouts
      WHERE clinic_id = ${clinicId} AND dentist_user_id = ${dentistUserId} AND ${buildMonthCondition(sql`date`, month)}
      ORDER BY date DESC, id`,
  );
}

export function listPayoutTotals(
  db: Database,
  clinicId: string,
  month: string,
): Promise<PayoutTotals[]> {
  return queryRows(
    db,
    sql`
      SELECT dentist_user_id,
        coalesce(sum(amount) FILTER (WHERE date < ${`${month}-01`}), 0) AS paid_before,
        coalesce(sum(amount) FILTER (WHERE ${buildMonthCondition(sql`date`, month)}), 0) AS paid_in_month
      FROM payouts
      WHERE clinic_id = ${clinicId}
      GROUP BY dentist_user_id`,
  );
}

export function lockPayout(
  db: Database,
  clinicId: string,
  { userId, id }: PayoutParams,
): Promise<Payout | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${PAYOUT_COLUMNS} FROM payouts WHERE clinic_id = ${clinicId} AND dentist_user_id = ${userId} AND id = ${id} FOR UPDATE`,
  );
}

export function insertPayout(
  db: Database,
  clinic: OrganisationSettings,
  dentistUserId: string,
  { amount, date }: NewPayout,
): Promise<Payout> {
  return queryRow(
    db,
    sql`
      INSERT INTO payouts (clinic_id, dentist_user_id, amount, amount_currency, date)
      VALUES (${clinic.id}, ${dentistUserId}, ${amount}, ${clinic.currency}, ${date})
      RETURNING ${PAYOUT_COLUMNS}`,
  );
}

export function updatePayout(
  db: Database,
  id: string,
  { amount, date }: NewPayout,
): Promise<Payout> {
  return queryRow(
    db,
    sql`UPDATE payouts SET amount = ${amount}, date = ${date} WHERE id = ${id} RETURNING ${PAYOUT_COLUMNS}`,
  );
}

export async function deletePayout(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM payouts WHERE id = ${id}`);
}

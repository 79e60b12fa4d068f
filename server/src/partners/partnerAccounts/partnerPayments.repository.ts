import { buildMonthCondition } from '../../db/monthCondition.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import type { PartnerPayment } from './partnerPayments.schemas.js';

type PaymentValues = Pick<
  PartnerPayment,
  'amount' | 'method' | 'date' | 'recordedBy' | 'status'
>;

function selectPayments(viewerId: string, accountId: string): Sql {
  return sql`
    SELECT id, amount, method, date, recorded_by, status, dispute_reason, version,
      (SELECT amount FROM expenses WHERE partner_payment_id = partner_payments.id AND clinic_id = ${viewerId}) AS expense_amount
    FROM partner_payments
    WHERE account_id = ${accountId}`;
}

export function listAccountPayments(
  db: Database,
  viewerId: string,
  accountId: string,
  month: string | undefined,
): Promise<PartnerPayment[]> {
  return queryRows(
    db,
    sql`
      ${selectPayments(viewerId, accountId)} AND (status <> 'confirmed' OR ${buildMonthCondition(sql`date`, month)})
      ORDER BY date DESC, created_at DESC, id`,
  );
}

export function findAccountPayment(
  db: Database,
  viewerId: string,
  accountId: string,
  id: string,
): Promise<PartnerPayment | undefined> {
  return queryOptionalRow(
    db,
    sql`${selectPayments(viewerId, accountId)} AND id = ${id}`,
  );
}

export async function lockAccountPayment(
  db: Database,
  accountId: string,
  id: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT FROM partner_payments WHERE account_id = ${accountId} AND id = ${id} FOR UPDATE`,
  );
}

export function insertAccountPayment(
  db: Database,
  accountId: string,
  { amount, method, date, recordedBy, status }: PaymentValues,
  now: Date,
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`
      INSERT INTO partner_payments (account_id, amount, method, date, recorded_by, status, created_at)
      VALUES (${accountId}, ${amount}, ${method}, ${date}, ${recordedBy}, ${status}, ${now})
      RETURNING id`,
  );
}

export async function updateAccountPayment(
  db: Database,
  { id, amount, method, date, status, disputeReason }: PartnerPayment,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE partner_payments
      SET amount = ${amount}, method = ${method}, date = ${date}, status = ${status}, dispute_reason = ${disputeReason}
      WHERE id = ${id}`,
  );
}

/** `expenseAmount` is stored on the expense, so changing it alone does not update the payment's row. */
export async function advancePaymentVersion(
  db: Database,
  id: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE partner_payments SET version = version + 1 WHERE id = ${id}`,
  );
}

export async function deleteAccountPayment(
  db: Database,
  id: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM partner_payments WHERE id = ${id}`,
  );
}

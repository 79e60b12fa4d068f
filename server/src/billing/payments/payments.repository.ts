import {
  executeStatement,
  queryRow,
  sql,
  type Database,
} from '../../db/query.js';
import type { Payment } from '../invoices/invoices.schemas.js';
import { PAYMENT_COLUMNS } from './payments.sql.js';

interface PaymentValues extends Omit<Payment, 'id'> {
  clinicId: string;
  recordedByUserId: string;
}

export function insertPayment(
  db: Database,
  values: PaymentValues,
): Promise<Payment> {
  return queryRow(
    db,
    sql`
      INSERT INTO payments (
        clinic_id, invoice_id, amount, method, paid_at, reason, still_owed, added_discount,
        recorded_at, recorded_by_user_id
      ) VALUES (
        ${values.clinicId}, ${values.invoiceId}, ${values.amount}, ${values.method}, ${values.paidAt},
        ${values.reason}, ${values.stillOwed}, ${values.addedDiscount}, ${values.recordedAt}, ${values.recordedByUserId}
      )
      RETURNING ${PAYMENT_COLUMNS}`,
  );
}

export async function updatePayment(
  db: Database,
  payment: Payment,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE payments SET
        amount = ${payment.amount}, method = ${payment.method}, paid_at = ${payment.paidAt},
        reason = ${payment.reason}, still_owed = ${payment.stillOwed}, added_discount = ${payment.addedDiscount}
      WHERE id = ${payment.id}`,
  );
}

export async function deletePayment(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM payments WHERE id = ${id}`);
}

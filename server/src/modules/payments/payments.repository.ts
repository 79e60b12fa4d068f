import { queryRow, sql, type Database } from '../../db/query.js';
import type { Payment } from '../invoices/invoices.schemas.js';

interface PaymentValues extends Omit<Payment, 'id'> {
  clinicId: string;
  recordedAt: Date;
  recordedByUserId: string;
}

export function insertPayment(
  db: Database,
  values: PaymentValues,
): Promise<Payment> {
  return queryRow(
    db,
    sql`
      INSERT INTO payments (clinic_id, invoice_id, amount, method, paid_at, recorded_at, recorded_by_user_id)
      VALUES (
        ${values.clinicId}, ${values.invoiceId}, ${values.amount}, ${values.method},
        ${values.paidAt}, ${values.recordedAt}, ${values.recordedByUserId}
      )
      RETURNING id, invoice_id, amount, method, paid_at`,
  );
}

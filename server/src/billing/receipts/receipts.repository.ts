import { queryRows, sql, type Database } from '../../db/query.js';
import type { Payment } from '../invoices/invoices.schemas.js';
import { PAYMENT_COLUMNS } from '../invoices/invoices.sql.js';

export interface ReceiptPayment extends Payment {
  heldAmount: string;
  patientName: string | null;
  recordedByName: string;
}

/** Lists the payments that share the receipt number of `paymentId`. A refund has none. */
export function listReceiptPayments(
  db: Database,
  clinicId: string,
  paymentId: string,
): Promise<ReceiptPayment[]> {
  return queryRows(
    db,
    sql`
      SELECT ${PAYMENT_COLUMNS}, held_amount,
        (SELECT name FROM patients WHERE id = payments.patient_id) AS patient_name,
        (SELECT display_name FROM users WHERE id = recorded_by_user_id) AS recorded_by_name
      FROM payments
      WHERE clinic_id = ${clinicId}
        AND receipt_number = (SELECT receipt_number FROM payments WHERE clinic_id = ${clinicId} AND id = ${paymentId})
      ORDER BY patient_name, patient_id, amount DESC`,
  );
}

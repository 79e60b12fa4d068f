import {
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { Payment } from '../invoices/invoices.schemas.js';
import { PAYMENT_COLUMNS } from '../invoices/invoices.sql.js';

export function getPayment(db: Database, id: string): Promise<Payment> {
  return queryRow(
    db,
    sql`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE id = ${id}`,
  );
}

export function findPayment(
  db: Database,
  clinicId: string,
  id: string,
): Promise<Payment | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE clinic_id = ${clinicId} AND id = ${id}`,
  );
}

export function listPayments(db: Database, ids: string[]): Promise<Payment[]> {
  return queryRows(
    db,
    sql`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE id = ANY(${ids}) ORDER BY amount DESC, id`,
  );
}

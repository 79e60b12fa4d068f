import { queryRow, sql, type Database } from '../../db/query.js';
import type { Payment } from '../invoices/invoices.schemas.js';
import { PAYMENT_COLUMNS } from '../invoices/invoices.sql.js';

export function getPayment(db: Database, id: string): Promise<Payment> {
  return queryRow(
    db,
    sql`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE id = ${id}`,
  );
}

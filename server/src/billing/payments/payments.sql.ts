import { sql } from '../../db/query.js';

export const PAYMENT_COLUMNS = sql`
  payments.id, invoice_id, amount, method, paid_at, recorded_at, reason, still_owed, added_discount`;

import { sql } from '../../db/query.js';

export const EXPENSE_COLUMNS = sql`
  id, clinic_id, category, amount, date, note, version,
  (
    SELECT json_build_object('type', type, 'payeeId', payee_id, 'payeeName', payee_name)
    FROM expense_sources WHERE expense_sources.id = coalesce(partner_payment_id, payout_id)
  ) AS source`;

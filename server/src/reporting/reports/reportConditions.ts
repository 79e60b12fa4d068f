import { sql, type Sql } from '../../db/query.js';
import type { TimeRange } from '../../shared/time.js';

export function buildPaymentCondition(
  clinicId: string,
  { start, end }: TimeRange,
): Sql {
  return sql`payments.clinic_id = ${clinicId} AND paid_at >= ${start} AND paid_at < ${end}`;
}

/** `month` is an expression whose value is `YYYY-MM`. */
export function buildExpenseCondition(clinicId: string, month: Sql): Sql {
  const firstDate = sql`to_date(${month}, 'YYYY-MM')`;
  return sql`clinic_id = ${clinicId} AND date >= ${firstDate} AND date < ${firstDate} + interval '1 month'`;
}

import { sql, type Sql } from '../../db/query.js';

/**
 * A lateral subquery that shares a row of `allocations` among the lines of its invoice by their value.
 * It yields each line's `line_index`, `description`, `dentist_user_id` and `amount`.
 *
 * A share is the difference of two rounded running totals, so the shares sum to the allocation exactly.
 * The lines of an invoice that was corrected to zero get equal shares.
 */
export function selectLineShares(fractionDigits: number): Sql {
  return sql`
    SELECT line_index, description, dentist_user_id,
      round(allocations.amount * running_weight / total_weight, ${fractionDigits})
        - round(allocations.amount * (running_weight - weight) / total_weight, ${fractionDigits}) AS amount
    FROM (
      SELECT line_index, description, coalesce(lines.dentist_user_id, invoices.dentist_user_id) AS dentist_user_id,
        weight, sum(weight) OVER (ORDER BY line_index) AS running_weight, sum(weight) OVER () AS total_weight
      FROM invoices
      LEFT JOIN invoice_lines lines ON lines.invoice_id = invoices.id
      CROSS JOIN LATERAL (SELECT coalesce(CASE WHEN subtotal > 0 THEN qty * unit_price END, 1)) weights (weight)
      WHERE invoices.id = allocations.invoice_id
    ) weighted_lines`;
}

import { queryRows, sql, type Database } from '../../db/query.js';
import type { TimeRange } from '../../shared/calendarRange.js';
import { selectLineShares } from '../reports/lineShares.sql.js';
import type {
  CommissionClinic,
  CommissionCollection,
} from './commissions.schemas.js';

/** Lists the dentist's share of each allocation in `range`, latest first. */
export function listCollections(
  db: Database,
  clinic: CommissionClinic,
  dentistUserId: string,
  { start, end }: TimeRange,
): Promise<CommissionCollection[]> {
  // LIMIT 1 keeps the invoice an index lookup, because the plan for a join can hash every invoice in the table.
  return queryRows(
    db,
    sql`
      SELECT sequence_number::text AS id, allocated_at, own.amount, own.description, invoice_id,
        number AS invoice_number, appointment_id, (SELECT name FROM patients WHERE id = patient_id) AS patient_name
      FROM allocations
      CROSS JOIN LATERAL (
        SELECT sum(amount) AS amount, coalesce(string_agg(nullif(description, ''), ' + ' ORDER BY line_index), '') AS description
        FROM (${selectLineShares(clinic.fractionDigits)}) shares
        WHERE dentist_user_id = ${dentistUserId}
      ) own
      CROSS JOIN LATERAL (SELECT number, appointment_id, patient_id FROM invoices WHERE id = invoice_id LIMIT 1) invoice
      WHERE allocations.clinic_id = ${clinic.id} AND allocated_at >= ${start} AND allocated_at < ${end} AND own.amount <> 0
      ORDER BY allocated_at DESC, sequence_number DESC`,
  );
}

import type { OrganisationSettings } from '../../accounts/index.js';
import { queryRow, sql, type Database } from '../../db/query.js';
import {
  buildPendingCondition,
  selectAppointmentsInRange,
  type Appointment,
} from '../../scheduling/index.js';
import type { TimeRange } from '../../shared/time.js';
import type { Today } from './today.schemas.js';

interface TodaySummary extends Pick<
  Today,
  'pendingRequestCount' | 'todayIncome' | 'monthIncome' | 'firstSteps'
> {
  /** The day's confirmed appointments that have not ended. */
  appointments: Appointment[];
}

export function getTodaySummary(
  db: Database,
  clinic: OrganisationSettings,
  day: TimeRange,
  month: TimeRange,
  now: Date,
): Promise<TodaySummary> {
  const restOfDay = { start: now, end: day.end };
  // min() always reads an index, whereas EXISTS may scan the whole table for a clinic without rows.
  return queryRow(
    db,
    sql`
      SELECT
        ${selectAppointmentsInRange(clinic.id, restOfDay, sql`AND status = 'confirmed'`)} AS appointments,
        round(
          coalesce(sum(amount) FILTER (WHERE paid_at >= ${day.start} AND paid_at < ${day.end}), 0),
          ${clinic.fractionDigits}
        ) AS today_income,
        round(coalesce(sum(amount), 0), ${clinic.fractionDigits}) AS month_income,
        (
          SELECT count(*)::integer FROM active_booking_requests requests
          WHERE requests.clinic_id = ${clinic.id} AND ${buildPendingCondition(now)}
        ) AS pending_request_count,
        json_build_object(
          'hasDentist', EXISTS (SELECT 1 FROM active_memberships WHERE organisation_id = ${clinic.id} AND treats_patients),
          'hasPatient', (SELECT min(name_key) IS NOT NULL FROM patients WHERE clinic_id = ${clinic.id}),
          'hasAppointment', (SELECT min(starts_at) IS NOT NULL FROM appointments WHERE clinic_id = ${clinic.id})
        ) AS first_steps
      FROM payments
      WHERE clinic_id = ${clinic.id} AND paid_at >= ${month.start} AND paid_at < ${month.end}`,
  );
}

import { queryRow, sql, type Database } from '../../db/query.js';
import type { TimeRange } from '../../shared/time.js';
import { buildPendingCondition } from '../bookingRequests/requestStatus.js';
import type { OrganisationSettings } from '../organisations/organisations.schemas.js';
import type { Today } from './today.schemas.js';

type TodayTotals = Pick<
  Today,
  'pendingRequestCount' | 'todayIncome' | 'monthIncome' | 'firstSteps'
>;

export function getTodayTotals(
  db: Database,
  clinic: OrganisationSettings,
  day: TimeRange,
  month: TimeRange,
  now: Date,
): Promise<TodayTotals> {
  return queryRow(
    db,
    sql`
      SELECT
        round(
          coalesce(sum(amount) FILTER (WHERE paid_at >= ${day.start} AND paid_at < ${day.end}), 0),
          ${clinic.fractionDigits}
        ) AS today_income,
        round(coalesce(sum(amount), 0), ${clinic.fractionDigits}) AS month_income,
        (
          SELECT count(*)::integer FROM booking_requests requests
          WHERE requests.clinic_id = ${clinic.id} AND ${buildPendingCondition(now)}
        ) AS pending_request_count,
        json_build_object(
          'hasDentist', EXISTS (SELECT 1 FROM memberships WHERE organisation_id = ${clinic.id} AND treats_patients),
          'hasPatient', EXISTS (SELECT 1 FROM patients WHERE clinic_id = ${clinic.id}),
          'hasAppointment', EXISTS (SELECT 1 FROM appointments WHERE clinic_id = ${clinic.id})
        ) AS first_steps
      FROM payments
      WHERE clinic_id = ${clinic.id} AND paid_at >= ${month.start} AND paid_at < ${month.end}`,
  );
}

import type { OrganisationSettings } from '../../accounts/index.js';
import { queryRow, sql, type Database, type Sql } from '../../db/query.js';
import {
  buildOverlapCondition,
  buildPendingCondition,
  HAS_HEALTH_ALERT,
  selectAppointmentRows,
} from '../../scheduling/index.js';
import {
  getDayRange,
  getMonthRange,
  type TimeRange,
} from '../../shared/time.js';
import type { Today, TodayVisit } from './today.schemas.js';

// Bounds the response for a clinic that finishes visits and never checks them out.
const MAX_CHECKOUT_COUNT = 100;

const TODAY_VISIT_COLUMNS = sql`, version, ${HAS_HEALTH_ALERT} AS "hasHealthAlert"`;

interface TodaySummary extends Pick<
  Today,
  'pendingRequestCount' | 'todayIncome' | 'monthIncome' | 'firstSteps'
> {
  /** The day's confirmed appointments that have not ended, without walk-ins. */
  bookedVisits: TodayVisit[];
  /** The patients who are waiting or in the chair, in order of arrival. */
  presentVisits: TodayVisit[];
  /** The finished visits without a checkout, latest first. */
  finishedVisits: Today['checkoutAppointments'];
}

function selectBookedVisits(clinicId: string, range: TimeRange): Sql {
  return selectAppointmentRows(
    sql`
      WHERE clinic_id = ${clinicId} AND ${buildOverlapCondition(range)} AND status = 'confirmed' AND NOT is_walk_in
      ORDER BY starts_at, id`,
    TODAY_VISIT_COLUMNS,
  );
}

function selectPresentVisits(clinicId: string): Sql {
  return selectAppointmentRows(
    sql`
      WHERE clinic_id = ${clinicId} AND status = 'confirmed' AND arrived_at IS NOT NULL AND NOT precedes_waiting_room
      ORDER BY arrived_at, created_at, id`,
    TODAY_VISIT_COLUMNS,
  );
}

function selectFinishedVisits(clinic: OrganisationSettings, date: string): Sql {
  return selectAppointmentRows(
    sql`
      WHERE clinic_id = ${clinic.id} AND status = 'attended' AND checked_out_at IS NULL AND NOT precedes_waiting_room
      ORDER BY starts_at DESC, id DESC LIMIT ${MAX_CHECKOUT_COUNT}`,
    sql`${TODAY_VISIT_COLUMNS}, (
      SELECT round(coalesce(sum(dues.amount), 0), ${clinic.fractionDigits})::text FROM dues
      WHERE dues.patient_id = appointments.patient_id AND due_date < ${date}
    ) AS "overdueAmount"`,
  );
}

export function getTodaySummary(
  db: Database,
  clinic: OrganisationSettings,
  date: string,
  now: Date,
): Promise<TodaySummary> {
  const day = getDayRange(date, clinic.timeZone);
  const month = getMonthRange(date, clinic.timeZone);
  // min() always reads an index, whereas EXISTS may scan the whole table for a clinic without rows.
  return queryRow(
    db,
    sql`
      SELECT
        ${selectBookedVisits(clinic.id, { start: now, end: day.end })} AS booked_visits,
        ${selectPresentVisits(clinic.id)} AS present_visits,
        ${selectFinishedVisits(clinic, date)} AS finished_visits,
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

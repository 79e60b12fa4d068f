import { formatJsonInstant } from '../../db/json.js';
import {
  executeStatement,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { addTime, type TimeRange } from '../../shared/time.js';
import { buildOverlapCondition } from './overlapCondition.js';
import type { Slot } from './slot.schemas.js';
import type { DateRange, WorkingTime } from '../workingHours/shifts.js';
import {
  buildWorkingTimeFields,
  selectFromBookableDentists,
} from '../workingHours/workingHours.repository.js';

export function buildBusyCondition(range: TimeRange): Sql {
  return sql`appointments.status IN ('confirmed', 'attended') AND NOT is_walk_in AND ${buildOverlapCondition(range)}`;
}

/** Serialises writes to one dentist's time until the transaction ends. */
export async function lockDentistTime(
  db: Database,
  dentistUserId: string,
): Promise<void> {
  await executeStatement(db, sql`SELECT lock_dentist_time(${dentistUserId})`);
}

/** The busy times of `users.id` within `range` whose appointments match `condition`, as sorted JSON. */
export function selectBusyIntervals(range: TimeRange, condition: Sql): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(
      'start', ${formatJsonInstant(sql`starts_at`)}, 'end', ${formatJsonInstant(sql`ends_at`)}
    ) ORDER BY starts_at), '[]')
    FROM appointments
    WHERE appointments.dentist_user_id = users.id AND ${buildBusyCondition(range)} AND ${condition}
  )`;
}

export interface BusyQuery {
  range: TimeRange;
  /** The appointment being moved, whose own time counts as free. */
  ignoredAppointmentId: string | null;
}

export interface DentistTime extends WorkingTime {
  busyIntervals: { start: string; end: string }[];
}

interface DentistCalendar extends DentistTime {
  dentistUserId: string;
  dentistName: string;
}

export function listDentistCalendars(
  db: Database,
  clinicId: string,
  dates: DateRange,
  { range, ignoredAppointmentId }: BusyQuery,
): Promise<DentistCalendar[]> {
  const { shifts, daysOff } = buildWorkingTimeFields(clinicId, dates);
  const busyIntervals = selectBusyIntervals(
    range,
    sql`appointments.id IS DISTINCT FROM ${ignoredAppointmentId}`,
  );
  const columns = sql`
    users.id AS dentist_user_id, display_name AS dentist_name,
    ${shifts} AS shifts, ${daysOff} AS days_off, ${busyIntervals} AS busy_intervals`;
  return queryRows(
    db,
    sql`${selectFromBookableDentists(clinicId, columns)} ORDER BY display_name, users.id`,
  );
}

/** A row with `is_dentist` and `is_busy`, which are read after taking the lock of `lockDentistTime`. */
function selectDentistState(
  clinicId: string,
  { dentistUserId, start, durationMin }: Slot,
  ignoredAppointmentId: string | null,
): Sql {
  const end = addTime(start, { minutes: durationMin });
  return sql`lock_dentist_state(${clinicId}, ${dentistUserId}, tstzrange(${start}, ${end}), ${ignoredAppointmentId})`;
}

export function lockDentistState(
  db: Database,
  clinicId: string,
  slot: Slot,
  ignoredAppointmentId: string | null,
): Promise<{ isDentist: boolean; isBusy: boolean }> {
  return queryRow(
    db,
    sql`SELECT is_dentist, is_busy FROM ${selectDentistState(clinicId, slot, ignoredAppointmentId)}`,
  );
}

/** The check of `reserveSlot` as a condition, which lets one statement reserve a slot and book it. */
export function buildReservationCondition(clinicId: string, slot: Slot): Sql {
  return sql`(SELECT is_dentist AND NOT is_busy FROM ${selectDentistState(clinicId, slot, null)})`;
}

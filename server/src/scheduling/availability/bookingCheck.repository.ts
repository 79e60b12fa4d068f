import { formatJsonInstant } from '../../db/json.js';
import { join, queryRows, sql, type Database } from '../../db/query.js';
import type { TimeRange } from '../../shared/calendarRange.js';
import type { DateRange } from '../workingHours/shifts.js';
import {
  buildWorkingTimeFields,
  selectFromDentists,
} from '../workingHours/workingHours.repository.js';
import {
  buildBusyCondition,
  selectBusyIntervals,
  type BusyQuery,
  type DentistTime,
} from './availability.repository.js';
import { buildOverlapCondition } from './overlapCondition.js';

export interface BookedInterval {
  patientId: string;
  start: string;
  end: string;
}

export interface SlotOccupancy {
  chairCount: number | null;
  /** The clinic's appointments that overlap any of the ranges. */
  bookings: BookedInterval[];
  /** Null when the user does not treat patients at the clinic. */
  dentistTime: DentistTime | null;
}

/** `range` and `dates` enclose all of `slotRanges`, which must not be empty. */
export async function findSlotOccupancy(
  db: Database,
  clinicId: string,
  dentistUserId: string,
  dates: DateRange,
  {
    range,
    slotRanges,
    ignoredAppointmentId,
  }: BusyQuery & { slotRanges: TimeRange[] },
): Promise<SlotOccupancy | undefined> {
  const { shifts, daysOff } = buildWorkingTimeFields(clinicId, dates);
  const isOtherInSlots = sql`appointments.id IS DISTINCT FROM ${ignoredAppointmentId}
    AND (${join(slotRanges.map(buildOverlapCondition), ' OR ')})`;
  const dentistTime = sql`json_build_object(
    'shifts', ${shifts}, 'daysOff', ${daysOff}, 'busyIntervals', ${selectBusyIntervals(range, isOtherInSlots)}
  )`;
  const [occupancy] = await queryRows<SlotOccupancy>(
    db,
    sql`
      SELECT chair_count,
        (
          SELECT coalesce(json_agg(json_build_object(
            'patientId', patient_id, 'start', ${formatJsonInstant(sql`starts_at`)}, 'end', ${formatJsonInstant(sql`ends_at`)}
          )), '[]')
          FROM appointments WHERE clinic_id = ${clinicId} AND ${buildBusyCondition(range)} AND ${isOtherInSlots}
        ) AS bookings,
        (${selectFromDentists(clinicId, dentistTime)} AND users.id = ${dentistUserId}) AS dentist_time
      FROM organisations WHERE id = ${clinicId}`,
  );
  return occupancy;
}

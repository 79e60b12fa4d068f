import { formatJsonInstant } from '../../db/json.js';
import { queryRow, sql, type Database } from '../../db/query.js';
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

export interface BookedInterval {
  patientId: string;
  start: string;
  end: string;
}

interface SlotOccupancy {
  chairCount: number | null;
  /** The clinic's appointments that overlap the range. */
  bookings: BookedInterval[];
  /** Null when the user does not treat patients at the clinic. */
  dentistTime: DentistTime | null;
}

export function getSlotOccupancy(
  db: Database,
  clinicId: string,
  dentistUserId: string,
  dates: DateRange,
  { range, ignoredAppointmentId }: BusyQuery,
): Promise<SlotOccupancy> {
  const { shifts, daysOff } = buildWorkingTimeFields(clinicId, dates);
  const isOtherAppointment = sql`appointments.id IS DISTINCT FROM ${ignoredAppointmentId}`;
  const dentistTime = sql`json_build_object(
    'shifts', ${shifts}, 'daysOff', ${daysOff}, 'busyIntervals', ${selectBusyIntervals(range, isOtherAppointment)}
  )`;
  return queryRow(
    db,
    sql`
      SELECT chair_count,
        (
          SELECT coalesce(json_agg(json_build_object(
            'patientId', patient_id, 'start', ${formatJsonInstant(sql`starts_at`)}, 'end', ${formatJsonInstant(sql`ends_at`)}
          )), '[]')
          FROM appointments WHERE clinic_id = ${clinicId} AND ${buildBusyCondition(range)} AND ${isOtherAppointment}
        ) AS bookings,
        (${selectFromDentists(clinicId, dentistTime)} AND users.id = ${dentistUserId}) AS dentist_time
      FROM organisations WHERE id = ${clinicId}`,
  );
}

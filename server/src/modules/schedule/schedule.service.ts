import type { MemberContext } from '../../context.js';
import { buildWholePage } from '../../http/pagination.js';
import { getDayRange } from '../../shared/time.js';
import { listWorkingPeriods } from '../workingHours/shifts.js';
import * as repository from './schedule.repository.js';
import type { DaySchedule, ScheduleQuery } from './schedule.schemas.js';

export async function getDaySchedule(
  { db, now, organisation }: MemberContext,
  { date, dentistUserId }: ScheduleQuery,
): Promise<DaySchedule> {
  const range = getDayRange(date, organisation.timeZone);
  const [appointments, staffing] = await Promise.all([
    repository.listAppointmentsInRange(db, organisation.id, range, {
      dentistUserId,
    }),
    repository.getDayStaffing(db, organisation.id, { date, range }, now),
  ]);
  const dates = { startDate: date, endDate: date };
  return {
    ...buildWholePage(appointments),
    dentists: staffing.dentists.map(dentist => ({
      userId: dentist.userId,
      displayName: dentist.displayName,
      busyElsewhere: dentist.busyElsewhere,
      workingPeriods: listWorkingPeriods(dentist, dates),
    })),
    unassignedCount: staffing.unassignedCount,
  };
}

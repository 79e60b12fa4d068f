import type { MemberContext } from '../../context.js';
import { getDayRange } from '../../shared/time.js';
import { listWorkingPeriods } from '../workingHours/shifts.js';
import { getClinicDay } from './schedule.repository.js';
import type { DaySchedule, ScheduleQuery } from './schedule.schemas.js';

export async function getDaySchedule(
  { db, now, organisation }: MemberContext,
  { date, dentistUserId }: ScheduleQuery,
): Promise<DaySchedule> {
  const range = getDayRange(date, organisation.timeZone);
  const { appointments, dentists, unassignedCount } = await getClinicDay(
    db,
    organisation.id,
    { date, range, dentistUserId },
    now,
  );
  const dates = { startDate: date, endDate: date };
  return {
    items: appointments,
    nextCursor: null,
    dentists: dentists.map(dentist => ({
      userId: dentist.userId,
      displayName: dentist.displayName,
      busyElsewhere: dentist.busyElsewhere,
      workingPeriods: listWorkingPeriods(dentist, dates),
    })),
    unassignedCount,
  };
}

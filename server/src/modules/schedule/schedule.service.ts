import type { MemberContext } from '../../context.js';
import { buildWholePage } from '../../http/pagination.js';
import { getDayRange } from '../../shared/time.js';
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
    repository.getDayStaffing(db, organisation.id, range, now),
  ]);
  return { ...buildWholePage(appointments), ...staffing };
}

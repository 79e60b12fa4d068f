import type { MemberContext } from '../../context.js';
import { getDayRange, getLocalDate, getMonthRange } from '../../shared/time.js';
import { hasPermission } from '../organisations/permissions.js';
import { listAppointmentsInRange } from '../schedule/schedule.repository.js';
import { getTodayTotals } from './today.repository.js';
import type { Today } from './today.schemas.js';

export async function getToday({
  db,
  now,
  role,
  organisation,
}: MemberContext): Promise<Today> {
  const date = getLocalDate(now, organisation.timeZone);
  const day = getDayRange(date, organisation.timeZone);
  const [appointments, totals] = await Promise.all([
    listAppointmentsInRange(
      db,
      organisation.id,
      { start: now, end: day.end },
      { status: 'confirmed' },
    ),
    getTodayTotals(
      db,
      organisation,
      day,
      getMonthRange(date, organisation.timeZone),
      now,
    ),
  ]);
  const [nextAppointment = null, ...laterAppointments] = appointments;
  const today = { date, nextAppointment, laterAppointments, ...totals };
  return hasPermission(role, organisation.type, 'money.manage')
    ? today
    : { ...today, todayIncome: null, monthIncome: null };
}

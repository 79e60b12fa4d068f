import type { MemberContext } from '../../context.js';
import { getDayRange, getLocalDate, getMonthRange } from '../../shared/time.js';
import { hasPermission } from '../../http/permissions.js';
import { getTodaySummary } from './today.repository.js';
import type { Today } from './today.schemas.js';

export async function getToday({
  db,
  now,
  role,
  organisation,
}: MemberContext): Promise<Today> {
  const date = getLocalDate(now, organisation.timeZone);
  const { appointments, ...totals } = await getTodaySummary(
    db,
    organisation,
    getDayRange(date, organisation.timeZone),
    getMonthRange(date, organisation.timeZone),
    now,
  );
  const [nextAppointment = null, ...laterAppointments] = appointments;
  const today = { date, nextAppointment, laterAppointments, ...totals };
  return hasPermission(role, organisation.type, 'money.manage')
    ? today
    : { ...today, todayIncome: null, monthIncome: null };
}

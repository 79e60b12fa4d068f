import type { MemberContext } from '../../context.js';
import { hasPermission } from '../../http/permissions.js';
import { getLocalDate } from '../../shared/time.js';
import { getTodaySummary } from './today.repository.js';
import type { Today } from './today.schemas.js';

export async function getToday({
  db,
  now,
  role,
  organisation,
}: MemberContext): Promise<Today> {
  const date = getLocalDate(now, organisation.timeZone);
  const { bookedVisits, presentVisits, finishedVisits, ...totals } =
    await getTodaySummary(db, organisation, date, now);
  const [nextAppointment = null, ...laterAppointments] = bookedVisits;
  const canSeeMoney = hasPermission(role, organisation.type, 'money.manage');
  return {
    date,
    nextAppointment,
    laterAppointments,
    waitingAppointments: presentVisits.filter(visit => visit.seatedAt === null),
    seatedAppointments: presentVisits.filter(visit => visit.seatedAt !== null),
    checkoutAppointments: finishedVisits
      .toReversed()
      .map(visit => (canSeeMoney ? visit : { ...visit, overdueAmount: null })),
    ...totals,
    ...(!canSeeMoney && { todayIncome: null, monthIncome: null }),
  };
}

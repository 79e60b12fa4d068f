import type { Today, TodayVisit } from '../../../services/api/generated';

export function listPresentVisits(today: Today): TodayVisit[] {
  return [...today.waitingAppointments, ...today.seatedAppointments];
}

/** Lists the rest of the day's bookings whose patient has not arrived, earliest first. */
export function listExpectedVisits({
  nextAppointment,
  laterAppointments,
}: Today): TodayVisit[] {
  const bookedVisits = nextAppointment
    ? [nextAppointment, ...laterAppointments]
    : [];
  return bookedVisits.filter(visit => visit.arrivedAt === null);
}

export function listShownVisits(today: Today): TodayVisit[] {
  return [
    ...listExpectedVisits(today),
    ...listPresentVisits(today),
    ...today.checkoutAppointments,
  ];
}

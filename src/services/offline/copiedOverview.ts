import type { AppointmentOverview, OfflinePatient } from '../api/generated';

/** Builds the response of getAppointmentOverview. The copy holds no lab cases, invoices or account totals. */
export function buildCopiedOverview(
  { patient, planItems, visits }: OfflinePatient,
  appointmentId: string,
): AppointmentOverview | undefined {
  const visit = visits.find(
    ({ appointment }) => appointment.id === appointmentId,
  );
  if (!visit) {
    return undefined;
  }

  // `visits` is sorted latest first.
  const { start } = visit.appointment;
  const notedVisit = visits.find(
    ({ appointment, note }) => appointment.start < start && note.text !== '',
  );
  const laterBookings = visits
    .map(({ appointment }) => appointment)
    .filter(
      later =>
        later.status === 'confirmed' &&
        later.start > start &&
        Date.parse(later.start) > Date.now(),
    );
  return {
    ...visit,
    patient,
    planItems,
    previousNote: notedVisit
      ? {
          appointmentId: notedVisit.appointment.id,
          start: notedVisit.appointment.start,
          dentistName: notedVisit.appointment.dentistName,
          text: notedVisit.note.text,
        }
      : null,
    nextVisit: laterBookings.at(-1) ?? null,
    invoice: null,
    account: null,
  };
}

import { randomUUID } from 'node:crypto';
import { publishChange } from '../../changes/publishChange.js';
import type { MemberContext } from '../../context.js';
import type { Decision } from '../../http/versions.js';
import { applyAppointmentChanges } from '../appointments/appointmentChanges.js';
import { isUpcoming } from '../appointments/appointmentRules.js';
import * as appointmentRepository from '../appointments/appointments.repository.js';
import type {
  Appointment,
  AppointmentDetail,
} from '../appointments/appointments.schemas.js';
import {
  bookSlot,
  getAppointment,
  listAppointmentDetails,
  updateAppointment,
} from '../appointments/appointments.service.js';
import { notifyDentists } from '../appointments/dentistNotifications.service.js';
import {
  notifyBooking,
  notifyViewers,
} from '../appointments/viewers.service.js';
import {
  listSeriesAppointments,
  lockLaterSeriesVisits,
} from './series.repository.js';
import type { NewSeries } from './series.schemas.js';

function publishAppointmentChange(
  context: MemberContext,
  id: string,
): Promise<void> {
  return publishChange(context, {
    resources: ['appointments', 'availability'],
    recordId: id,
  });
}

/** A conflict of any visit throws, so the transaction saves none. The patient is notified of the first upcoming visit only. */
export async function createAppointmentSeries(
  context: MemberContext,
  { starts, ...input }: NewSeries,
): Promise<Appointment[]> {
  const seriesId = randomUUID();
  for (const start of starts.toSorted()) {
    const { id } = await bookSlot(context, { ...input, start, seriesId });
    await publishAppointmentChange(context, id);
  }
  const visits = await listSeriesAppointments(context.db, seriesId);
  const nextVisit = visits.find(visit => isUpcoming(visit, context.now));
  if (nextVisit) {
    await notifyBooking(context, nextVisit);
  }
  return visits;
}

async function cancelLaterVisit(
  context: MemberContext,
  previous: AppointmentDetail,
): Promise<void> {
  const next = applyAppointmentChanges(context, previous, {
    status: 'cancelled',
  });
  await appointmentRepository.updateAppointment(context.db, next);
  await notifyDentists(context, { previous, next });
  await publishAppointmentChange(context, next.id);
}

/** Cancels an appointment and the later visits of its series. The patient gets one notification for all the later ones. */
export async function cancelAppointmentSeries(
  context: MemberContext,
  id: string,
  { version }: Decision,
): Promise<AppointmentDetail> {
  await updateAppointment(context, id, { status: 'cancelled', version });
  const laterIds = await lockLaterSeriesVisits(context.db, id);
  for (const visit of await listAppointmentDetails(context, laterIds)) {
    await cancelLaterVisit(context, visit);
  }
  await notifyViewers(
    context,
    laterIds.slice(0, 1),
    'appointment_series_cancelled',
  );
  return getAppointment(context, id);
}

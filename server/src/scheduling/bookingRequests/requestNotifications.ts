import { notifyMembers, notifyUsers } from '../../accounts/index.js';
import type { Context, MemberContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import type { Appointment } from '../appointments/appointments.schemas.js';
import {
  findRequest,
  type ClosedRequest,
} from './bookingRequests.repository.js';
import type { MyBookingRequest } from './bookingRequests.schemas.js';

export async function notifyClinic(
  context: Context,
  code:
    | 'booking_request_received'
    | 'booking_request_changed'
    | 'booking_request_cancelled',
  { id, clinicId }: MyBookingRequest,
): Promise<void> {
  const { patientId, patientName } = requireFound(
    await findRequest(context.db, clinicId, id, context.now),
    'booking request',
  );
  await notifyMembers(context, clinicId, 'records.write', {
    code,
    recordId: id,
    params: { patientName },
    patientId: patientId ?? undefined,
  });
}

export function notifyAcceptance(
  context: MemberContext,
  requesterUserId: string,
  { id, start, patientId }: Appointment,
): Promise<void> {
  const { name: clinicName, timeZone } = context.organisation;
  return notifyUsers(context, [requesterUserId], {
    code: 'booking_request_accepted',
    recordId: id,
    params: { clinicName, start, timeZone },
    patientId,
  });
}

export function notifyClosure(
  context: Context,
  code: 'booking_request_declined' | 'booking_request_expired',
  { id, requesterUserId, clinicId, clinicName }: ClosedRequest,
): Promise<void> {
  return notifyUsers(context, [requesterUserId], {
    code,
    recordId: id,
    namedOrganisationId: clinicId,
    params: { clinicName },
  });
}

import {
  notifyMembers,
  notifyUsers,
  type NewNotification,
} from '../../accounts/index.js';
import type { Context, MemberContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import type { Appointment } from '../appointments/appointments.schemas.js';
import { findRequest } from './bookingRequests.repository.js';
import type { MyBookingRequest } from './bookingRequests.schemas.js';
import { getRequesterSummary } from './myBookingRequests.repository.js';

/** A message names the first person, and counts the others when there are any. */
function buildCountParams(companionCount: number): NewNotification['params'] {
  return companionCount > 0 ? { companionCount } : {};
}

export async function notifyClinic(
  context: Context,
  code:
    | 'booking_request_received'
    | 'booking_request_changed'
    | 'booking_request_cancelled'
    | 'move_request_received',
  { id, clinicId }: Pick<MyBookingRequest, 'id' | 'clinicId'>,
): Promise<void> {
  const { patientId, patientName, companions } = requireFound(
    await findRequest(context.db, clinicId, id, context.now),
    'booking request',
  );
  await notifyMembers(context, clinicId, 'records.write', {
    code,
    recordId: id,
    params: { patientName, ...buildCountParams(companions.length) },
    patientId,
  });
}

/** The request and the dependant's name are about to be deleted, so the notification refers to the requester. */
export async function notifyDependantRemoval(
  context: Context,
  { id, clinicId }: Pick<MyBookingRequest, 'id' | 'clinicId'>,
): Promise<void> {
  const { requesterUserId, requesterName } = requireFound(
    await findRequest(context.db, clinicId, id, context.now),
    'booking request',
  );
  await notifyMembers(context, clinicId, 'records.write', {
    code: 'booking_request_dependant_removed',
    recordId: requesterUserId,
    params: { requesterName },
  });
}

/** `appointment` is that of the first person. */
export async function notifyAcceptance(
  context: MemberContext,
  requestId: string,
  { id, start, patientId }: Appointment,
): Promise<void> {
  const { userId, companionCount, ...names } = await getRequesterSummary(
    context.db,
    requestId,
  );
  const { timeZone } = context.organisation;
  await notifyUsers(context, [userId], {
    code: 'booking_request_accepted',
    recordId: id,
    params: { ...names, ...buildCountParams(companionCount), start, timeZone },
    patientId,
  });
}

export async function notifyRequester(
  context: Context,
  code:
    | 'booking_request_declined'
    | 'booking_request_expired'
    | 'booking_request_unlinked'
    | 'move_request_declined'
    | 'move_request_expired',
  id: string,
): Promise<void> {
  const { userId, companionCount, ...names } = await getRequesterSummary(
    context.db,
    id,
  );
  await notifyUsers(context, [userId], {
    code,
    recordId: id,
    params: { ...names, ...buildCountParams(companionCount) },
  });
}

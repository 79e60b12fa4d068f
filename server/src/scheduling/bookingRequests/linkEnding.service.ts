// Deleting a link or a dependant deletes their requests, so the pending ones are withdrawn first.
import type { MemberContext, UserContext } from '../../context.js';
import {
  deleteDependant,
  endPatientLink,
  getPatientLink,
  unlinkAccount,
} from '../../records/index.js';
import { notifyDentistsOfErasure } from '../appointments/dentistNotifications.service.js';
import { notifyRecordDeletion } from '../appointments/viewers.service.js';
import {
  notifyClinic,
  notifyDependantRemoval,
  notifyRequester,
} from './requestNotifications.js';
import {
  cancelDependantRequests,
  deleteRequests,
  detachPatientRequests,
  detachPendingRequests,
} from './requestRemoval.repository.js';

export async function endAccountLink(
  context: MemberContext,
  patientId: string,
  linkId: string,
): Promise<void> {
  const { db, now, organisation } = context;
  for (const id of await detachPendingRequests(
    db,
    organisation.id,
    linkId,
    now,
  )) {
    await notifyRequester(context, 'booking_request_unlinked', id);
  }
  await unlinkAccount(context, patientId, linkId);
}

export async function endOwnLink(
  context: UserContext,
  linkId: string,
): Promise<void> {
  const { db, now } = context;
  const { clinic } = await getPatientLink(context, linkId);
  for (const id of await detachPendingRequests(db, clinic.id, linkId, now)) {
    await notifyClinic(context, 'booking_request_cancelled', {
      id,
      clinicId: clinic.id,
    });
  }
  await endPatientLink(context, linkId);
}

export async function removeDependant(
  context: UserContext,
  id: string,
): Promise<void> {
  const { db, userId, now } = context;
  for (const request of await cancelDependantRequests(db, userId, id, now)) {
    await notifyDependantRemoval(context, request);
  }
  await deleteDependant(context, id);
}

/** Notifies the users who lose a booked visit or a pending request. Call it before the patient is deleted. */
export async function notifyPatientDeletion(
  context: MemberContext,
  patientId: string,
): Promise<void> {
  await notifyRecordDeletion(context, patientId);
  await notifyDentistsOfErasure(context, patientId);
  const requestIds = await detachPatientRequests(
    context.db,
    patientId,
    context.now,
  );
  for (const id of requestIds) {
    await notifyRequester(context, 'booking_request_unlinked', id);
  }
  await deleteRequests(context.db, requestIds);
}

import type { Context } from '../../context.js';
import { eraseStoredResponses } from '../../http/idempotency.js';
import { unassignFutureAppointments } from '../../scheduling/appointments/appointments.service.js';
import { deleteCodesAndAttempts } from '../../accounts/auth/codes.repository.js';
import { listOwnedFiles } from '../../platform/files/fileRemoval.repository.js';
import { removeFileDirectory } from '../../platform/files/fileStorage.js';
import { deleteDestinationInvitations } from '../../accounts/invitations/invitations.repository.js';
import { deleteInvoiceBatch } from '../../billing/invoices/invoiceRemoval.repository.js';
import { erasePatientFromLabCases } from '../../partners/labCases/labCaseErasure.service.js';
import {
  deleteExternalCases,
  deleteProviderComments,
  listCasePatients,
} from '../../partners/labCases/labCaseRemoval.repository.js';
import { listSoleOwnerships } from '../../accounts/members/owners.repository.js';
import {
  deleteOrganisationNotifications,
  deleteRequesterNotifications,
} from '../../accounts/notifications/notificationRemoval.repository.js';
import { clearOrderText } from '../../partners/orders/orderRemoval.repository.js';
import { listUserMemberships } from '../../accounts/organisations/memberships.repository.js';
import { anonymizeOrganisation } from '../../accounts/organisations/organisationRemoval.repository.js';
import { getOrganisation } from '../../accounts/organisations/organisations.repository.js';
import { deletePatientBatch } from '../../records/patients/patientRemoval.repository.js';
import {
  anonymizeUser,
  lockDueUser,
} from '../../accounts/users/userRemoval.repository.js';
import { getUser } from '../../accounts/users/users.repository.js';
import { cancelUserEnrolments } from './bookingCancellations.service.js';
import { getRequestCutoff } from './gracePeriod.js';
import { claimDueDeletion } from './organisationDeletion.repository.js';
import { deleteOrganisation } from './organisationDeletion.service.js';

// Keeps each statement under the statement timeout, whatever the size of the clinic.
const BATCH_SIZE = 500;

async function deleteInBatches(
  deleteBatch: (limit: number) => Promise<number>,
): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await deleteBatch(BATCH_SIZE);
  } while (rowCount === BATCH_SIZE);
}

/** The rows of the files cascade from their owner, so call this before anonymising it. */
async function removeFileContentAfterCommit(
  context: Context,
  ownerId: string,
): Promise<void> {
  for (const { id } of await listOwnedFiles(context.db, ownerId)) {
    context.afterCommit(() => removeFileDirectory(context, id));
  }
}

async function eraseFromSharedRecords(
  context: Context,
  organisationId: string,
): Promise<void> {
  const { db } = context;
  await deleteExternalCases(db, organisationId);
  for (const { patientId } of await listCasePatients(db, organisationId)) {
    await erasePatientFromLabCases(context, patientId);
  }
  await deleteProviderComments(db, organisationId);
  await clearOrderText(db, organisationId);
}

/** Does nothing unless the organisation's deletion is still due. Call it in a transaction. */
export async function eraseOrganisation(
  context: Context,
  id: string,
): Promise<void> {
  const { db, now } = context;
  if (!(await claimDueDeletion(db, id, now))) {
    return;
  }
  await deleteOrganisationNotifications(db, await getOrganisation(db, id));
  await eraseFromSharedRecords(context, id);
  // An invoice that is not void cannot outlive its patient.
  await deleteInBatches(limit => deleteInvoiceBatch(db, id, limit));
  await deleteInBatches(limit => deletePatientBatch(db, id, limit));
  await eraseStoredResponses(context, [id]);
  await removeFileContentAfterCommit(context, id);
  await anonymizeOrganisation(db, id);
}

async function leaveOrganisations(
  context: Context,
  userId: string,
): Promise<void> {
  // A request in flight during the deletion request can have created or restored one.
  for (const { organisation } of await listSoleOwnerships(context.db, userId)) {
    await deleteOrganisation({ ...context, userId }, organisation.id, {
      isWithAccount: true,
    });
  }
  for (const { id } of await listUserMemberships(context.db, userId)) {
    await unassignFutureAppointments(context, id, userId);
  }
}

async function eraseDestinations(
  context: Context,
  userId: string,
): Promise<void> {
  const { db } = context;
  const { phone, email } = await getUser(db, userId);
  for (const destination of [phone, email].filter(value => value !== null)) {
    const invitations = await deleteDestinationInvitations(db, destination);
    await eraseStoredResponses(
      context,
      invitations.map(invitation => invitation.id),
    );
    await deleteCodesAndAttempts(db, destination);
  }
}

/** Does nothing unless the account's deletion is still due. Call it in a transaction. */
export async function eraseAccount(
  context: Context,
  userId: string,
): Promise<void> {
  const { db, now } = context;
  if (!(await lockDueUser(db, userId, getRequestCutoff(now)))) {
    return;
  }
  await leaveOrganisations(context, userId);
  await cancelUserEnrolments(context, userId);
  await deleteRequesterNotifications(db, userId);
  await eraseDestinations(context, userId);
  await eraseStoredResponses(context, [userId]);
  await removeFileContentAfterCommit(context, userId);
  await anonymizeUser(db, userId);
}

// Marks accounts and organisations as deleted or restored, for the lifecycle domain.
import { sendPush } from '../changes/sendPush.js';
import type { Context, UserContext } from '../context.js';
import { requireFound } from '../http/errors.js';
import { deleteUserSessions } from './auth/sessions.repository.js';
import { deleteOrganisationInvitations } from './invitations/invitations.repository.js';
import { lockUserOrganisations } from './members/owners.repository.js';
import { deleteMemberNotifications } from './notifications/notificationRemoval.service.js';
import {
  lockOrganisationForDeletion,
  updateVisibility,
} from './organisations/organisations.repository.js';
import type { Organisation } from './organisations/organisations.schemas.js';
import { updateDeletionRequest } from './users/users.repository.js';

/** Locks the user and their organisations, sets `deletion_requested_at` and revokes all of the user's sessions. */
export async function markAccountDeleted(context: UserContext): Promise<void> {
  const { db, now, userId } = context;
  // This comes first because it locks the user against a concurrent sign-in.
  await updateDeletionRequest(db, userId, now);
  await lockUserOrganisations(db, userId);
  await deleteUserSessions(db, userId);
  // Ends the long polls of the revoked sessions.
  sendPush(context, [userId], 'inbox_changed');
}

export function markAccountRestored(
  { db }: Context,
  userId: string,
): Promise<void> {
  return updateDeletionRequest(db, userId, null);
}

/** Locks the organisation FOR UPDATE, which waits for each transaction that has inserted a row referring to it. */
export async function lockDeletableOrganisation(
  { db }: Context,
  id: string,
): Promise<Organisation> {
  return requireFound(
    await lockOrganisationForDeletion(db, id),
    'organisation',
  );
}

export async function markOrganisationDeleted(
  context: Context,
  id: string,
): Promise<void> {
  const { db } = context;
  await updateVisibility(db, id, { deleted: true, published: false });
  await deleteOrganisationInvitations(db, id);
  await deleteMemberNotifications(context, id);
}

export function markOrganisationRestored(
  { db }: Context,
  id: string,
  published: boolean,
): Promise<void> {
  return updateVisibility(db, id, { deleted: false, published });
}

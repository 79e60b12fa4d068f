import type { Context, UserContext } from '../../context.js';
import { ConflictError } from '../../http/errors.js';
import { deleteUserSessions } from '../../accounts/auth/sessions.repository.js';
import {
  listSoleOwnerships,
  lockUserOrganisations,
} from '../../accounts/members/owners.repository.js';
import { sendPush } from '../../accounts/notifications/notifications.service.js';
import { updateDeletionRequest } from '../../accounts/users/userRemoval.repository.js';
import type { User } from '../../accounts/users/users.schemas.js';
import type {
  AccountDeletionPreview,
  ScheduledDeletion,
} from './deletion.schemas.js';
import { eraseAccount } from './erasure.service.js';
import { getCompletionTime } from './gracePeriod.js';
import { listDeletionsWithAccount } from './organisationDeletion.repository.js';
import {
  deleteOrganisation,
  restoreOrganisation,
} from './organisationDeletion.service.js';

export async function previewAccountDeletion({
  db,
  now,
  userId,
}: UserContext): Promise<AccountDeletionPreview> {
  const ownerships = await listSoleOwnerships(db, userId);
  return {
    completesAt: getCompletionTime(now).toISOString(),
    blockingOrganisations: ownerships
      .filter(ownership => ownership.hasOtherMembers)
      .map(ownership => ownership.organisation),
    includedOrganisations: ownerships
      .filter(ownership => !ownership.hasOtherMembers)
      .map(ownership => ownership.organisation),
  };
}

export async function requestAccountDeletion(
  context: UserContext,
): Promise<ScheduledDeletion> {
  const { db, now, userId } = context;
  // This comes first because it locks the user against a concurrent sign-in.
  await updateDeletionRequest(db, userId, now);
  await lockUserOrganisations(db, userId);
  const { completesAt, blockingOrganisations, includedOrganisations } =
    await previewAccountDeletion(context);
  const [blockingOrganisation] = blockingOrganisations;
  if (blockingOrganisation) {
    throw new ConflictError(
      'last_owner',
      `organisation ${blockingOrganisation.id} has other members and no other owner`,
    );
  }
  for (const { id } of includedOrganisations) {
    await deleteOrganisation(context, id, { isWithAccount: true });
  }
  await deleteUserSessions(db, userId);
  // Ends the long polls of the revoked sessions.
  sendPush(context, [userId], 'inbox_changed');
  return { completesAt };
}

/**
 * Cancels the deletion of a user who signs in, or completes it when it is due,
 * so that the outcome does not depend on when the job runs. `user` must be locked.
 */
export async function settleAccountDeletion(
  context: Context,
  { id: userId, deletionRequestedAt }: User,
): Promise<'not_requested' | 'cancelled' | 'completed'> {
  if (deletionRequestedAt === null) {
    return 'not_requested';
  }
  if (getCompletionTime(deletionRequestedAt) <= context.now) {
    await eraseAccount(context, userId);
    return 'completed';
  }
  await updateDeletionRequest(context.db, userId, null);
  const deletions = await listDeletionsWithAccount(context.db, userId);
  for (const { organisationId } of deletions) {
    await restoreOrganisation({ ...context, userId }, organisationId);
  }
  return 'cancelled';
}

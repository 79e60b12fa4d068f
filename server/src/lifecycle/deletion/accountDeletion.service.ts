import {
  listSoleOwnerships,
  markAccountDeleted,
  markAccountRestored,
  type User,
} from '../../accounts/index.js';
import type { Context, UserContext } from '../../context.js';
import { ConflictError } from '../../http/errors.js';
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

export async function previewAccountDeletion(
  context: UserContext,
): Promise<AccountDeletionPreview> {
  const ownerships = await listSoleOwnerships(context, context.userId);
  return {
    completesAt: getCompletionTime(context.now).toISOString(),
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
  await markAccountDeleted(context);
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
  return { completesAt };
}

/**
 * Cancels the deletion of a user who signs in, or completes it when it is due,
 * so that the outcome does not depend on when the job runs. `user` must be locked.
 */
export async function cancelOrCompleteAccountDeletion(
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
  await markAccountRestored(context, userId);
  const deletions = await listDeletionsWithAccount(context.db, userId);
  for (const { organisationId } of deletions) {
    await restoreOrganisation({ ...context, userId }, organisationId);
  }
  return 'cancelled';
}

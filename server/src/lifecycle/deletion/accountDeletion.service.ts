import {
  deleteRecordNotifications,
  listSoleOwnerships,
  lockDeletableOrganisation,
  markAccountDeleted,
  markAccountRestored,
  type User,
} from '../../accounts/index.js';
import { publishChange } from '../../changes/publishChange.js';
import type { Context, UserContext } from '../../context.js';
import { ConflictError } from '../../http/errors.js';
import { DOMAIN_MANIFESTS } from '../domainManifests.js';
import type {
  AccountDeletionPreview,
  ScheduledDeletion,
} from './deletion.schemas.js';
import { eraseAccount } from './erasure.service.js';
import { getCompletionTime } from './gracePeriod.js';
import { listDeletionsWithAccount } from './organisationDeletion.repository.js';
import {
  deleteOrganisation,
  previewOrganisationDeletion,
  restoreOrganisation,
} from './organisationDeletion.service.js';

/** A sign-in undoes an account's deletion, so that deletion includes only the organisations that lose nothing by it. */
export async function previewAccountDeletion(
  context: UserContext,
): Promise<AccountDeletionPreview> {
  const preview: AccountDeletionPreview = {
    completesAt: getCompletionTime(context.now).toISOString(),
    blockingOrganisations: [],
    includedOrganisations: [],
  };
  const ownerships = await listSoleOwnerships(context, context.userId);
  for (const { organisation, hasOtherMembers } of ownerships) {
    const { cancellations } = await previewOrganisationDeletion(
      context,
      organisation.id,
    );
    if (hasOtherMembers || cancellations.length > 0) {
      preview.blockingOrganisations.push({ ...organisation, hasOtherMembers });
    } else {
      preview.includedOrganisations.push(organisation);
    }
  }
  return preview;
}

function assertNotBlocked({
  blockingOrganisations: [organisation],
}: AccountDeletionPreview): void {
  if (organisation?.hasOtherMembers) {
    throw new ConflictError(
      'last_owner',
      `organisation ${organisation.id} has other members and no other owner`,
    );
  }
  if (organisation) {
    throw new ConflictError(
      'organisation_has_open_records',
      `organisation ${organisation.id} has open records and must be deleted first`,
      { name: organisation.name },
    );
  }
}

/** Makes the user's organisations refetch who can be booked. */
function publishAvailabilityChange(
  context: Context,
  userId: string,
): Promise<void> {
  return publishChange(context, {
    resources: ['account', 'members', 'availability', 'bookingRequests'],
    recordId: userId,
  });
}

export async function requestAccountDeletion(
  context: UserContext,
): Promise<ScheduledDeletion> {
  const { userId } = context;
  await markAccountDeleted(context);
  // The lock waits for concurrent bookings and orders, which the preview then counts.
  for (const { organisation } of await listSoleOwnerships(context, userId)) {
    await lockDeletableOrganisation(context, organisation.id);
  }
  const preview = await previewAccountDeletion(context);
  assertNotBlocked(preview);
  for (const { id } of preview.includedOrganisations) {
    await deleteOrganisation(context, id, { isWithAccount: true });
  }
  for (const manifest of DOMAIN_MANIFESTS) {
    await manifest.suspendUser?.(context, userId);
  }
  await publishAvailabilityChange(context, userId);
  return { completesAt: preview.completesAt };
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
  await deleteRecordNotifications(context, [userId]);
  for (const manifest of DOMAIN_MANIFESTS) {
    await manifest.restoreUser?.(context, userId);
  }
  await publishAvailabilityChange(context, userId);
  return 'cancelled';
}

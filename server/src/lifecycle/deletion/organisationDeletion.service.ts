import type { Context, MemberContext } from '../../context.js';
import { InvalidFieldError, requireFound } from '../../http/errors.js';
import { insertAuditEntry } from '../../accounts/auditLog/auditLog.repository.js';
import { deleteOrganisationInvitations } from '../../accounts/invitations/invitations.repository.js';
import { deleteOrganisationNotifications } from '../../accounts/notifications/notificationRemoval.repository.js';
import {
  notifyUsers,
  sendPush,
} from '../../accounts/notifications/notifications.service.js';
import {
  lockOrganisationForDeletion,
  updateVisibility,
} from '../../accounts/organisations/organisationRemoval.repository.js';
import { getOrganisation } from '../../accounts/organisations/organisations.repository.js';
import type { Organisation } from '../../accounts/organisations/organisations.schemas.js';
import { deleteClinicLinkCodes } from '../../records/patientLinks/linkCodeRemoval.repository.js';
import {
  cancelAcademyEnrolments,
  cancelClinicBookings,
} from './bookingCancellations.service.js';
import type { ScheduledDeletion } from './deletion.schemas.js';
import { getCompletionTime } from './gracePeriod.js';
import * as repository from './organisationDeletion.repository.js';
import { cancelPartnerExchanges } from '../../partners/cancellation.js';
import {
  listSuspendedUserIds,
  restoreAccess,
  suspendAccess,
} from './suspension.repository.js';

/** Acts for a user who may have no session. */
type ActorContext = Context & { userId: string };

type DeletionEvent = 'organisation_deleted' | 'organisation_restored';

const nameCollator = new Intl.Collator('en', {
  sensitivity: 'base',
  ignorePunctuation: true,
});

/** Call it while the actor's membership is in place, so that the entry shows a member. */
function auditEvent(
  { db, now, userId }: ActorContext,
  organisationId: string,
  action: DeletionEvent,
): Promise<void> {
  return insertAuditEntry(db, {
    organisationId,
    action,
    actorUserId: userId,
    createdAt: now,
  });
}

async function notifySuspendedUsers(
  context: ActorContext,
  { id, name }: Organisation,
  code: DeletionEvent,
): Promise<void> {
  const userIds = await listSuspendedUserIds(context.db, id);
  await notifyUsers(
    context,
    userIds.filter(userId => userId !== context.userId),
    { code, recordId: id, params: { name } },
  );
  sendPush(context, [context.userId], 'data_changed');
}

/** Hides the organisation, cancels what it had open, and schedules its erasure. */
export async function deleteOrganisation(
  context: ActorContext,
  organisationId: string,
  { isWithAccount }: { isWithAccount: boolean },
): Promise<ScheduledDeletion> {
  const { db, now, userId } = context;
  const organisation = requireFound(
    await lockOrganisationForDeletion(db, organisationId),
    'organisation',
  );
  const completesAt = getCompletionTime(now);
  await repository.insertDeletion(db, {
    organisationId,
    completesAt,
    wasPublished: organisation.published,
    accountUserId: isWithAccount ? userId : null,
  });
  await updateVisibility(db, organisationId, {
    deleted: true,
    published: false,
  });
  await auditEvent(context, organisationId, 'organisation_deleted');
  await deleteOrganisationInvitations(db, organisationId);
  await deleteClinicLinkCodes(db, organisationId);
  await deleteOrganisationNotifications(db, organisation);

  // The cancellations find their recipients through rows that suspendAccess moves.
  await cancelClinicBookings(context, organisation);
  await cancelAcademyEnrolments(context, organisationId);
  await cancelPartnerExchanges(context, organisation);
  await suspendAccess(db, organisationId);
  await notifySuspendedUsers(context, organisation, 'organisation_deleted');
  return { completesAt: completesAt.toISOString() };
}

export function requestOrganisationDeletion(
  context: MemberContext,
  typedName: string,
): Promise<ScheduledDeletion> {
  const { id, name } = context.organisation;
  if (nameCollator.compare(typedName, name) !== 0) {
    throw new InvalidFieldError(
      'name',
      'name_mismatch',
      "name must equal the organisation's name",
    );
  }
  return deleteOrganisation(context, id, { isWithAccount: false });
}

/** What the deletion cancelled stays cancelled. */
export async function restoreOrganisation(
  context: ActorContext,
  organisationId: string,
): Promise<Organisation> {
  const { db, now, userId } = context;
  const { wasPublished } = requireFound(
    await repository.claimRestorableDeletion(db, organisationId, userId, now),
    'deleted organisation',
  );
  await updateVisibility(db, organisationId, {
    deleted: false,
    published: wasPublished,
  });
  const organisation = await getOrganisation(db, organisationId);
  await notifySuspendedUsers(context, organisation, 'organisation_restored');
  await restoreAccess(db, organisationId);
  await auditEvent(context, organisationId, 'organisation_restored');
  return organisation;
}

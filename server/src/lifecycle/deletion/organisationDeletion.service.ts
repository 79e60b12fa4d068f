import {
  deleteSelectedRecordNotifications,
  getOrganisation,
  lockDeletableOrganisation,
  markOrganisationDeleted,
  markOrganisationRestored,
  notifyUsers,
  recordAuditEntry,
  type Organisation,
} from '../../accounts/index.js';
import { publishChange } from '../../changes/publishChange.js';
import { RESOURCE_NAMES } from '../../changes/resources.js';
import type { Context, MemberContext } from '../../context.js';
import { join, sql } from '../../db/query.js';
import { unpublishSoleClinicProfiles } from '../../directory/index.js';
import { OPEN_RECORD_KINDS } from '../../domain.js';
import { InvalidFieldError, requireFound } from '../../http/errors.js';
import { DOMAIN_MANIFESTS } from '../domainManifests.js';
import type {
  OrganisationDeletionPreview,
  ScheduledDeletion,
} from './deletion.schemas.js';
import { getCompletionTime } from './gracePeriod.js';
import * as repository from './organisationDeletion.repository.js';

/** The context of a user who may have no session, as in a job or during sign-in. */
type ActorContext = Context & { userId: string };

type DeletionEvent = 'organisation_deleted' | 'organisation_restored';

const nameCollator = new Intl.Collator('en', {
  sensitivity: 'base',
  ignorePunctuation: true,
});

async function notifyOrganisationUsers(
  context: ActorContext,
  { id, name }: Organisation,
  code: DeletionEvent,
): Promise<void> {
  const userIds = await repository.listOrganisationUserIds(context.db, id);
  await notifyUsers(
    context,
    userIds.filter(userId => userId !== context.userId),
    { code, recordId: id, params: { name } },
  );
}

/** Makes every reader of the organisation refetch all resources. */
export function publishOrganisationChange(
  context: Context,
  organisationId: string,
): Promise<void> {
  return publishChange(context, {
    resources: ['organisations', ...RESOURCE_NAMES],
    recordId: organisationId,
  });
}

/** Deletes everyone's notifications about the organisation and its records. */
export function deleteOrganisationNotifications(
  context: Context,
  organisationId: string,
): Promise<void> {
  const recordIdQueries = DOMAIN_MANIFESTS.flatMap(
    manifest => manifest.selectNotifiedRecordIds?.(organisationId) ?? [],
  );
  return deleteSelectedRecordNotifications(
    context,
    join(
      [sql`SELECT ${organisationId}::uuid`, ...recordIdQueries],
      ' UNION ALL ',
    ),
  );
}

export async function previewOrganisationDeletion(
  { db, now }: Context,
  organisationId: string,
): Promise<OrganisationDeletionPreview> {
  const cancellations: OrganisationDeletionPreview['cancellations'] = [];
  for (const manifest of DOMAIN_MANIFESTS) {
    const queries = manifest.selectOpenRecords?.(organisationId, now) ?? {};
    for (const kind of OPEN_RECORD_KINDS) {
      const query = queries[kind];
      const count = query ? await repository.countRows(db, query) : 0;
      if (count > 0) {
        cancellations.push({ kind, count });
      }
    }
  }
  return { completesAt: getCompletionTime(now).toISOString(), cancellations };
}

/** Hides the organisation, cancels its open records, and schedules its erasure. */
export async function deleteOrganisation(
  context: ActorContext,
  organisationId: string,
  { isWithAccount }: { isWithAccount: boolean },
): Promise<ScheduledDeletion> {
  const { db, now, userId } = context;
  const organisation = await lockDeletableOrganisation(context, organisationId);
  await recordAuditEntry(context, {
    organisationId,
    action: 'organisation_deleted',
  });
  // This precedes the cancellations, which delete rows through which the feed finds its recipients.
  await publishOrganisationChange(context, organisationId);
  await deleteOrganisationNotifications(context, organisationId);
  for (const manifest of DOMAIN_MANIFESTS) {
    await manifest.cancelOpenRecords?.(context, organisation);
  }
  await notifyOrganisationUsers(context, organisation, 'organisation_deleted');
  // The sign-in that cancels an account's deletion restores its page together with its clinic.
  if (!isWithAccount) {
    await unpublishSoleClinicProfiles(context, organisationId);
  }

  // This comes last, because the active_* views then hide the recipients of the notifications above.
  const completesAt = getCompletionTime(now);
  await repository.insertDeletion(db, {
    organisationId,
    completesAt,
    wasPublished: organisation.published,
    accountUserId: isWithAccount ? userId : null,
  });
  await markOrganisationDeleted(context, organisationId);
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

/** Makes a deleted organisation visible again. The records that the deletion cancelled stay cancelled. */
export async function restoreOrganisation(
  context: ActorContext,
  organisationId: string,
): Promise<Organisation> {
  const { db, now, userId } = context;
  const { wasPublished } = requireFound(
    await repository.claimRestorableDeletion(db, organisationId, userId, now),
    'deleted organisation',
  );
  await markOrganisationRestored(context, organisationId, wasPublished);
  const organisation = await getOrganisation(context, organisationId);
  await notifyOrganisationUsers(context, organisation, 'organisation_restored');
  await publishOrganisationChange(context, organisationId);
  await recordAuditEntry(context, {
    organisationId,
    action: 'organisation_restored',
  });
  return organisation;
}

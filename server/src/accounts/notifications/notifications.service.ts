import { sendPush } from '../../changes/sendPush.js';
import type { Context, MemberContext, UserContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import { hasPermission } from '../../http/permissions.js';
import type { Permission } from '../../shared/roles.js';
import * as repository from './notifications.repository.js';
import type { NewNotification, Notification } from './notifications.schemas.js';

async function notifyRecipients(
  context: Context | MemberContext,
  recipients: repository.Recipients,
  notification: NewNotification,
): Promise<void> {
  const { db, now } = context;
  const namedOrganisationId =
    'organisation' in context ? context.organisation.id : null;
  if (recipients.userIds.length > 0) {
    await repository.insertNotifications(
      db,
      recipients,
      { namedOrganisationId, ...notification },
      now,
    );
    sendPush(context, recipients.userIds, 'inbox_changed');
  }
}

/** Notifies users independently of any membership, such as patients. Call it in the transaction of the event. */
export function notifyUsers(
  context: Context,
  userIds: string[],
  notification: NewNotification,
): Promise<void> {
  return notifyRecipients(
    context,
    { userIds: [...new Set(userIds)], organisationId: null },
    notification,
  );
}

/** Notifies the members who hold `permission`, and those in `includedUserIds`. Call it in the transaction of the event. */
export async function notifyMembers(
  context: Context,
  organisationId: string,
  permission: Permission,
  notification: NewNotification,
  includedUserIds: string[] = [],
): Promise<void> {
  const members = await repository.lockMemberRoles(context.db, organisationId);
  const userIds = members
    .filter(
      ({ userId, role, type }) =>
        hasPermission(role, type, permission) ||
        includedUserIds.includes(userId),
    )
    .map(member => member.userId);
  await notifyRecipients(context, { userIds, organisationId }, notification);
}

/** Notifies `userId` if they are a member. Call it in the transaction of the event. */
export async function notifyMember(
  context: Context,
  organisationId: string,
  userId: string,
  notification: NewNotification,
): Promise<void> {
  const members = await repository.lockMemberRoles(context.db, organisationId);
  if (members.some(member => member.userId === userId)) {
    await notifyRecipients(
      context,
      { userIds: [userId], organisationId },
      notification,
    );
  }
}

/** Notifies the members who manage the organisation, except the user whom the notification is about. */
export async function notifyOtherManagers(
  context: Context,
  organisationId: string,
  notification: NewNotification,
  excludedUserId: string,
): Promise<void> {
  const members = await repository.lockMemberRoles(context.db, organisationId);
  const userIds = members
    .filter(({ role, type }) => hasPermission(role, type, 'operations.manage'))
    .map(member => member.userId)
    .filter(userId => userId !== excludedUserId);
  await notifyRecipients(context, { userIds, organisationId }, notification);
}

export async function markNotificationRead(
  context: UserContext,
  id: string,
): Promise<Notification> {
  const { db, now, userId } = context;
  return requireFound(
    await repository.markRead(db, userId, id, now),
    'notification',
  );
}

export async function markAllNotificationsRead(
  context: UserContext,
): Promise<void> {
  const { db, now, userId } = context;
  await repository.markAllRead(db, userId, now);
}

import type { Context } from '../../context.js';
import { notifyOtherManagers } from '../notifications/notifications.service.js';
import { getAccount } from '../users/users.service.js';

async function notifyColleagues(
  context: Context,
  userId: string,
  code: 'member_leaving' | 'member_staying',
): Promise<void> {
  const { displayName, memberships } = await getAccount(context, userId);
  for (const { orgId } of memberships) {
    await notifyOtherManagers(
      context,
      orgId,
      { code, recordId: userId, params: { name: displayName } },
      userId,
    );
  }
}

export function notifyMemberLeaving(
  context: Context,
  userId: string,
): Promise<void> {
  return notifyColleagues(context, userId, 'member_leaving');
}

export function notifyMemberStaying(
  context: Context,
  userId: string,
): Promise<void> {
  return notifyColleagues(context, userId, 'member_staying');
}

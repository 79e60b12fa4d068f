import type { Context, UserContext } from '../../context.js';
import { getPermissions } from '../../http/permissions.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { listUserMemberships } from '../organisations/memberships.repository.js';
import * as repository from './users.repository.js';
import type { Account, User, UserChanges } from './users.schemas.js';

export async function getAccount(
  { db }: Context,
  userId: string,
): Promise<Account> {
  const user = await repository.getUser(db, userId);
  const memberships = await listUserMemberships(db, userId);
  return {
    ...user,
    memberships: memberships.map(
      ({ role, treatsPatients, paysCommission, ...organisation }) => ({
        orgId: organisation.id,
        organisation,
        role,
        treatsPatients,
        permissions: getPermissions(role, organisation.type),
        paysCommission,
      }),
    ),
    hasEarnings: await repository.hasEarnings(db, userId),
  };
}

export async function updateAccount(
  context: UserContext,
  changes: UserChanges,
): Promise<Account> {
  await lockSignedInUser(context);
  assertCurrentVersion(await getUser(context, context.userId), changes.version);
  await repository.updateUser(context.db, context.userId, changes);
  return getAccount(context, context.userId);
}

export function getUser({ db }: Context, userId: string): Promise<User> {
  return repository.getUser(db, userId);
}

export function lockSignedInUser({ db, userId }: UserContext): Promise<void> {
  return repository.lockUser(db, userId);
}

import { randomUUID } from 'node:crypto';
import {
  acceptInvitation,
  createInvitation,
} from '../../src/accounts/invitations/invitations.service.js';
import type { NewOrganisation } from '../../src/accounts/organisations/organisations.schemas.js';
import { createOrganisation } from '../../src/accounts/organisations/organisations.service.js';
import {
  getUser,
  insertUser,
  updateUser,
} from '../../src/accounts/users/users.repository.js';
import type { Context, MemberContext, UserContext } from '../../src/context.js';
import type { Role } from '../../src/shared/roles.js';
import { DEMO_TIME_ZONE } from './demoTime.js';

const DEMO_REGION = {
  country: 'EG',
  city: 'Cairo',
  timeZone: DEMO_TIME_ZONE,
  currency: 'EGP',
};

export async function createDemoUser(
  context: Context,
  phone: string,
  displayName: string,
): Promise<UserContext> {
  const user = await insertUser(context.db, {
    phone,
    email: null,
    locale: 'en',
    country: DEMO_REGION.country,
  });
  await updateUser(context.db, user.id, { displayName });
  return { ...context, userId: user.id, sessionId: randomUUID() };
}

export async function createDemoOrganisation(
  owner: UserContext,
  fields: Pick<NewOrganisation, 'type' | 'name' | 'address'> &
    Partial<NewOrganisation>,
): Promise<MemberContext> {
  const organisation = await createOrganisation(owner, {
    ...DEMO_REGION,
    published: true,
    ...fields,
  });
  return { ...owner, organisation, role: 'owner' };
}

export async function addDemoMember(
  owner: MemberContext,
  user: UserContext,
  role: Role,
): Promise<MemberContext> {
  const { phone } = await getUser(user.db, user.userId);
  const invitation = await createInvitation(owner, {
    destination: phone ?? '',
    role,
  });
  await acceptInvitation(user, invitation.id);
  return { ...user, organisation: owner.organisation, role };
}

/** Returns the item at `index`, wrapping around at the end of `items`. */
export function pickItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error(`cannot pick index ${index} of ${items.length} items`);
  }
  return item;
}

import type { MemberContext, UserContext } from '../../context.js';
import {
  assertBelowLimit,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import {
  assertRoleExists,
  resolveTreatsPatients,
} from '../../http/permissions.js';
import { addTime } from '../../shared/time.js';
import { recordAuditEntry } from '../auditLog/auditLog.service.js';
import { parseDestination } from '../auth/destination.js';
import { listMembers } from '../members/members.repository.js';
import { deleteRecordNotifications } from '../notifications/notificationRemoval.service.js';
import { notifyUsers } from '../notifications/notifications.service.js';
import { insertMembership } from '../organisations/memberships.repository.js';
import { findUserByDestination } from '../users/users.repository.js';
import type { Account } from '../users/users.schemas.js';
import { getAccount } from '../users/users.service.js';
import * as repository from './invitations.repository.js';
import type { Invitation, NewInvitation } from './invitations.schemas.js';

const INVITATION_LIFETIME = { days: 7 };
const MAX_TEAM_SIZE = 200;

async function assertCanInvite(
  { db, now, organisation }: MemberContext,
  destination: string,
): Promise<void> {
  const members = await listMembers(db, organisation.id);
  const invitee = await findUserByDestination(db, destination);
  if (members.some(member => member.userId === invitee?.id)) {
    throw new InvalidFieldError(
      'destination',
      'already_member',
      'destination belongs to a member',
    );
  }
  const invitations = await repository.listOrganisationInvitations(
    db,
    organisation.id,
    now,
  );
  assertBelowLimit(
    members.length + invitations.length,
    MAX_TEAM_SIZE,
    'members and invitations',
  );
}

/** Notifies the account at `destination`, if there is one, in place of an earlier notification of the invitation. */
async function notifyInvitee(
  context: MemberContext,
  invitationId: string,
  destination: string,
): Promise<void> {
  const { db, organisation } = context;
  const invitee = await findUserByDestination(db, destination);
  if (invitee) {
    await deleteRecordNotifications(context, [invitationId]);
    await notifyUsers(context, [invitee.id], {
      code: 'invitation_received',
      recordId: invitationId,
      namedOrganisationId: organisation.id,
      params: { name: organisation.name },
    });
  }
}

export async function createInvitation(
  context: MemberContext,
  input: NewInvitation,
): Promise<Invitation> {
  const { db, now, organisation } = context;
  const destination = parseDestination(input.destination, organisation.country);
  assertRoleExists(input.role, organisation.type);
  await assertCanInvite(context, destination);

  const values = {
    organisationId: organisation.id,
    destination,
    role: input.role,
    expiresAt: addTime(now, INVITATION_LIFETIME).toISOString(),
  };
  const { id } = await repository.upsertInvitation(db, values);
  await notifyInvitee(context, id, destination);
  await recordAuditEntry(context, {
    organisationId: organisation.id,
    action: 'member_invited',
    newRole: input.role,
  });
  return {
    id,
    ...values,
    organisationName: organisation.name,
    organisationType: organisation.type,
  };
}

export async function revokeInvitation(
  context: MemberContext,
  id: string,
): Promise<void> {
  const { db, organisation } = context;
  const { role } = requireFound(
    await repository.deleteInvitation(db, organisation.id, id),
    'invitation',
  );
  await deleteRecordNotifications(context, [id]);
  await recordAuditEntry(context, {
    organisationId: organisation.id,
    action: 'invitation_revoked',
    oldRole: role,
  });
}

async function consumeInvitation(
  context: UserContext,
  id: string,
): Promise<Invitation> {
  const invitations = await repository.listUserInvitations(
    context.db,
    context.userId,
    context.now,
  );
  const invitation = requireFound(
    invitations.find(candidate => candidate.id === id),
    'invitation',
  );
  // Finds no row when the invitation was revoked since it was listed.
  requireFound(
    await repository.deleteInvitation(
      context.db,
      invitation.organisationId,
      id,
    ),
    'invitation',
  );
  await deleteRecordNotifications(context, [id]);
  return invitation;
}

export async function acceptInvitation(
  context: UserContext,
  id: string,
): Promise<Account> {
  const { db, userId } = context;
  const { organisationId, organisationType, role } = await consumeInvitation(
    context,
    id,
  );
  // A second invitation would otherwise let the user rejoin after a removal.
  await repository.deleteUserInvitations(db, organisationId, userId);
  const treatsPatients = resolveTreatsPatients(role, organisationType, false);
  await insertMembership(db, { organisationId, userId, role, treatsPatients });
  await recordAuditEntry(context, {
    organisationId,
    action: 'member_joined',
    memberUserId: userId,
    newRole: role,
  });
  return getAccount(context, userId);
}

export async function declineInvitation(
  context: UserContext,
  id: string,
): Promise<void> {
  await consumeInvitation(context, id);
}

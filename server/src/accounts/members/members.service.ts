import { publishChange } from '../../changes/publishChange.js';
import type { MemberContext } from '../../context.js';
import { ConflictError, requireFound } from '../../http/errors.js';
import {
  assertRoleExists,
  resolveTreatsPatients,
} from '../../http/permissions.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { recordAuditEntry } from '../auditLog/auditLog.service.js';
import { notifyUsers } from '../notifications/notifications.service.js';
import {
  deleteMembership,
  updateMembership,
} from '../organisations/memberships.repository.js';
import { lockOrganisation } from '../organisations/organisations.repository.js';
import { listMembers } from './members.repository.js';
import type { Member, MemberChanges } from './members.schemas.js';
import { hasActiveOwner } from './owners.repository.js';

async function getMember(
  { db, organisation }: MemberContext,
  userId: string,
): Promise<Member> {
  const members = await listMembers(db, organisation.id);
  return requireFound(
    members.find(member => member.userId === userId),
    'member',
  );
}

/** Locks the organisation, so that two owners cannot both leave at once. */
async function lockMember(
  context: MemberContext,
  userId: string,
): Promise<Member> {
  await lockOrganisation(context.db, context.organisation.id);
  return getMember(context, userId);
}

/** Throws a 409 when the organisation has no owner. Call it after the write, which the error then rolls back. */
async function assertOwnerRemains({
  db,
  organisation,
}: MemberContext): Promise<void> {
  if (!(await hasActiveOwner(db, organisation.id))) {
    throw new ConflictError(
      'last_owner',
      'an organisation must keep at least one owner',
    );
  }
}

export async function updateMember(
  context: MemberContext,
  userId: string,
  changes: MemberChanges,
): Promise<Member> {
  const { db, organisation } = context;
  const member = await lockMember(context, userId);
  assertCurrentVersion(member, changes.version);
  const role = changes.role ?? member.role;
  const treatsPatients = resolveTreatsPatients(
    role,
    organisation.type,
    changes.treatsPatients ?? member.treatsPatients,
  );
  assertRoleExists(role, organisation.type);
  if (role === member.role && treatsPatients === member.treatsPatients) {
    return member;
  }

  await updateMembership(db, {
    organisationId: organisation.id,
    userId,
    role,
    treatsPatients,
  });
  await assertOwnerRemains(context);

  await recordAuditEntry(context, {
    organisationId: organisation.id,
    action: 'member_changed',
    memberUserId: userId,
    oldRole: member.role,
    newRole: role,
  });
  return getMember(context, userId);
}

export async function removeMember(
  context: MemberContext,
  userId: string,
): Promise<void> {
  const { db, organisation } = context;
  const member = await lockMember(context, userId);
  const isLeaving = userId === context.userId;
  await deleteMembership(db, organisation.id, userId);
  await assertOwnerRemains(context);
  await recordAuditEntry(context, {
    organisationId: organisation.id,
    action: isLeaving ? 'member_left' : 'member_removed',
    memberUserId: userId,
    oldRole: member.role,
  });

  if (isLeaving) {
    await publishChange(context, {
      resources: [
        'members',
        'account',
        'notifications',
        'appointments',
        'availability',
      ],
      recordId: userId,
    });
  } else {
    await notifyUsers(context, [userId], {
      code: 'member_removed',
      recordId: organisation.id,
      params: { name: organisation.name },
    });
  }
}

import {
  removeMember,
  updateMember,
  type Member,
  type MemberChanges,
} from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { unpublishFormerDentistProfile } from '../../directory/index.js';
import { unassignFutureAppointments } from '../../scheduling/index.js';

export async function changeMembership(
  context: MemberContext,
  userId: string,
  changes: MemberChanges,
): Promise<Member> {
  const member = await updateMember(context, userId, changes);
  if (!member.treatsPatients) {
    await unassignFutureAppointments(context, context.organisation.id, userId);
    await unpublishFormerDentistProfile(context, userId);
  }
  return member;
}

export async function endMembership(
  context: MemberContext,
  userId: string,
): Promise<void> {
  await removeMember(context, userId);
  await unassignFutureAppointments(context, context.organisation.id, userId);
  await unpublishFormerDentistProfile(context, userId);
}

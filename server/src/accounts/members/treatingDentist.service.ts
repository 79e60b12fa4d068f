import type { MemberContext } from '../../context.js';
import { InvalidFieldError } from '../../http/errors.js';
import { getUser } from '../users/users.repository.js';
import { lockDentistMembership } from './members.repository.js';

export function lockTreatingDentist(
  { db, organisation }: MemberContext,
  userId: string,
): Promise<boolean> {
  return lockDentistMembership(db, organisation.id, userId);
}

export async function assertTreatingDentist(
  context: MemberContext,
  dentistUserId: string,
): Promise<void> {
  if (!(await lockTreatingDentist(context, dentistUserId))) {
    throw new InvalidFieldError(
      'dentistUserId',
      'not_a_dentist',
      'dentistUserId must be a member who treats patients',
    );
  }
}

/** A dentist who has asked to delete their account takes no new patient, but can still be named on their past work. */
export async function assertBookableDentist(
  context: MemberContext,
  dentistUserId: string,
): Promise<void> {
  await assertTreatingDentist(context, dentistUserId);
  const { deletionRequestedAt } = await getUser(context.db, dentistUserId);
  if (deletionRequestedAt !== null) {
    throw new InvalidFieldError(
      'dentistUserId',
      'not_a_dentist',
      'dentistUserId must not be a user who has asked to delete their account',
    );
  }
}

import type { MemberContext } from '../../context.js';
import { InvalidFieldError } from '../../http/errors.js';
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

import type { MemberContext } from '../../context.js';
import { InvalidFieldError } from '../../http/errors.js';
import { lockDentistMembership } from '../../scheduling/workingHours/workingHours.repository.js';

export async function assertTreatingDentist(
  { db, organisation }: MemberContext,
  dentistUserId: string,
): Promise<void> {
  if (!(await lockDentistMembership(db, organisation.id, dentistUserId))) {
    throw new InvalidFieldError(
      'dentistUserId',
      'not_a_dentist',
      'dentistUserId must be a member who treats patients',
    );
  }
}

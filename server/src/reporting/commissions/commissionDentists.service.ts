import { notifyUsers, type NewNotification } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { NotFoundError } from '../../http/errors.js';
import { listCommissionDentistIds } from './commissionDentists.repository.js';

/** Throws a 404 unless the user treats patients at the clinic, or has terms or payouts there. */
export async function assertCommissionDentist(
  { db, organisation }: MemberContext,
  userId: string,
): Promise<void> {
  const dentistIds = await listCommissionDentistIds(db, organisation.id);
  if (!dentistIds.includes(userId)) {
    throw new NotFoundError('dentist');
  }
}

/** The notification belongs to no membership, so it also reaches a dentist who has left. */
export async function notifyCommissionDentist(
  context: MemberContext,
  dentistUserId: string,
  { code, params }: Pick<NewNotification, 'code' | 'params'>,
): Promise<void> {
  const { id, name } = context.organisation;
  if (dentistUserId !== context.userId) {
    await notifyUsers(context, [dentistUserId], {
      code,
      recordId: id,
      params: { name, ...params },
    });
  }
}

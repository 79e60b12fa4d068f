import type { UserContext } from '../../context.js';
import { ConflictError } from '../../http/errors.js';
import {
  findUserByDestination,
  updateUser,
} from '../users/users.repository.js';
import type { Account } from '../users/users.schemas.js';
import { getAccount } from '../users/users.service.js';
import { isEmailAddress } from './destination.js';

/** Call it after `consumeCode`, so that only the holder of `destination` learns whether it has an account. */
export async function changeDestination(
  context: UserContext,
  destination: string,
): Promise<Account> {
  const { db, userId } = context;
  const holder = await findUserByDestination(db, destination);
  if (holder && holder.id !== userId) {
    throw new ConflictError(
      'destination_taken',
      'destination belongs to another account',
    );
  }
  await updateUser(
    db,
    userId,
    isEmailAddress(destination)
      ? { email: destination }
      : { phone: destination },
  );
  return getAccount(context, userId);
}

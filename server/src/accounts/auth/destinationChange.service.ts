import type { UserContext } from '../../context.js';
import { ConflictError } from '../../http/errors.js';
import {
  findUserByDestination,
  updateUser,
} from '../users/users.repository.js';
import type { Account } from '../users/users.schemas.js';
import { getAccount } from '../users/users.service.js';
import type { DestinationChange } from './auth.schemas.js';
import { consumeCode } from './codes.service.js';
import { isEmailAddress, parseDestination } from './destination.js';

/** Checks the code first, so that only the holder of `destination` learns whether it has an account. */
export async function changeDestination(
  context: UserContext,
  change: DestinationChange,
): Promise<Account> {
  const { db, userId } = context;
  const destination = parseDestination(change.destination, change.country);
  await consumeCode(context, destination, change.code);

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

import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import { addTime } from '../../shared/time.js';
import { settleAccountDeletion } from '../../lifecycle/deletion/accountDeletion.service.js';
import {
  insertUser,
  lockUserByDestination,
} from '../users/users.repository.js';
import type { User } from '../users/users.schemas.js';
import { getAccount } from '../users/users.service.js';
import type { SignInRequest, SignInResult } from './auth.schemas.js';
import { consumeCode } from './codes.service.js';
import { isEmailAddress, parseDestination } from './destination.js';
import { insertSession } from './sessions.repository.js';
import { signToken } from '../../http/tokens.js';

const SESSION_LIFETIME = { days: 90 };
// Applies only to an email sign-up whose client sends no country.
const DEFAULT_COUNTRY = 'EG';

function createUser(
  { db }: Context,
  destination: string,
  request: SignInRequest,
): Promise<User> {
  const email = isEmailAddress(destination) ? destination : null;
  const phone = email ? null : destination;
  const phoneCountry = phone && parsePhoneNumberFromString(phone)?.country;
  return insertUser(db, {
    phone,
    email,
    locale: request.locale ?? 'en',
    country: phoneCountry ?? request.country ?? DEFAULT_COUNTRY,
  });
}

/** Verifies the code, creates the account on its first sign-in, and starts a session. */
export async function signInUser(
  context: Context,
  request: SignInRequest,
): Promise<SignInResult> {
  const destination = parseDestination(request.destination, request.country);
  await consumeCode(context, destination, request.code);

  return runInTransaction(context, async transaction => {
    const { db, now } = transaction;
    const existingUser = await lockUserByDestination(db, destination);
    const deletionOutcome =
      existingUser && (await settleAccountDeletion(transaction, existingUser));
    const user =
      existingUser && deletionOutcome !== 'completed'
        ? existingUser
        : await createUser(transaction, destination, request);
    const expiresAt = addTime(now, SESSION_LIFETIME);
    const session = await insertSession(db, user.id, now, expiresAt);
    return {
      token: signToken(context, session.id, expiresAt),
      user: await getAccount(transaction, user.id),
      isDeletionCancelled: deletionOutcome === 'cancelled',
    };
  });
}

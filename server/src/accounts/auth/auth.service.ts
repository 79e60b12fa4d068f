import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { publishChange } from '../../changes/publishChange.js';
import type { Context } from '../../context.js';
import { signToken } from '../../http/tokens.js';
import { addTime } from '../../shared/time.js';
import {
  insertUser,
  lockUserByDestination,
} from '../users/users.repository.js';
import type { User } from '../users/users.schemas.js';
import type { SignInRequest } from './auth.schemas.js';
import { isEmailAddress } from './destination.js';
import { insertSession } from './sessions.repository.js';

const SESSION_LIFETIME = { days: 90 };
// Applies only to an email sign-up whose client sends no country.
const DEFAULT_COUNTRY = 'EG';

export function createUser(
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

/** Returns the bearer token of a new session. */
export async function startSession(
  context: Context,
  userId: string,
): Promise<string> {
  const { db, now } = context;
  const expiresAt = addTime(now, SESSION_LIFETIME);
  const session = await insertSession(db, userId, now, expiresAt);
  await publishChange(context, { resources: ['devices'], userId });
  return signToken(context, session.id, expiresAt);
}

/** Locks the account against its concurrent erasure. */
export function lockDestinationUser(
  { db }: Context,
  destination: string,
): Promise<User | undefined> {
  return lockUserByDestination(db, destination);
}

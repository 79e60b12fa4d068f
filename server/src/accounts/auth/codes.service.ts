import { randomInt } from 'node:crypto';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import {
  HttpError,
  InvalidFieldError,
  TooManyRequestsError,
} from '../../http/errors.js';
import {
  consumeSharedRateLimit,
  refundSharedRateLimit,
} from '../../http/rateLimits.js';
import { computeKeyedHash } from '../../shared/keyedHash.js';
import type { Locale } from '../../shared/schemas.js';
import { addTime } from '../../shared/time.js';
import type { CodeRequest } from './auth.schemas.js';
import * as repository from './codes.repository.js';
import type { CodeMessage } from './codeSender.js';
import { parseEmailDestination, parsePhoneDestination } from './destination.js';
import { getNetworkKey } from './networkKey.js';

const CODE_LIFETIME = { minutes: 10 };
const LOCKOUT_DURATION = { minutes: 15 };
const MAX_FAILURE_COUNT = 5;
const DESTINATION_RATE_LIMIT = { limit: 5, window: { minutes: 15 } };

function composeMessage(
  code: string,
  locale: Locale,
): Pick<CodeMessage, 'subject' | 'text'> {
  if (locale === 'ar') {
    return {
      subject: 'رمز الدخول إلى Cuspline',
      text: `رمزك في Cuspline هو ${code}. صالح لمدة 10 دقائق، فلا تشاركه مع أحد.`,
    };
  }
  return {
    subject: 'Your Cuspline code',
    text: `Your Cuspline code is ${code}. It works for 10 minutes. Do not share it.`,
  };
}

function hashCode(context: Context, destination: string, code: string): string {
  return computeKeyedHash(context, `code:${destination}:${code}`);
}

/** Omits the error's message, in which an SMTP server can quote the recipient or the code. */
function describeDeliveryError(error: unknown) {
  if (!(error instanceof Error)) {
    return {};
  }
  return {
    errorName: error.name,
    errorCode: 'code' in error ? error.code : undefined,
    responseCode: 'responseCode' in error ? error.responseCode : undefined,
  };
}

async function deliverMessage(
  { dependencies }: Context,
  message: CodeMessage,
): Promise<void> {
  try {
    await dependencies.codeSender.send(message);
  } catch (error) {
    dependencies.logger.warn(
      { channel: message.channel, ...describeDeliveryError(error) },
      'code delivery failed',
    );
    throw new HttpError(
      502,
      'delivery_failed',
      `the code could not be delivered on channel ${message.channel}`,
    );
  }
}

/** Never reads the users table, so the response cannot reveal whether an account exists. */
export async function sendCode(
  context: Context,
  { channel, country, locale = 'en', ...request }: CodeRequest,
  ipAddress: string | undefined,
): Promise<{ destination: string }> {
  const { codeSender, config } = context.dependencies;
  if (!codeSender.channels.includes(channel)) {
    throw new InvalidFieldError(
      'channel',
      'invalid',
      `channel ${channel} is not configured`,
    );
  }
  const destination =
    channel === 'email'
      ? parseEmailDestination(request.destination)
      : parsePhoneDestination(request.destination, country);

  const lockoutError = getLockoutError(
    context,
    await repository.findAttempts(context.db, destination),
  );
  if (lockoutError) {
    throw lockoutError;
  }
  await consumeSharedRateLimit(context, {
    key: `code-ip:${getNetworkKey(ipAddress ?? '')}`,
    limit: config.CODES_PER_IP_PER_HOUR,
    window: { hours: 1 },
  });
  const destinationLimit = {
    key: `code-destination:${destination}`,
    ...DESTINATION_RATE_LIMIT,
  };
  await consumeSharedRateLimit(context, destinationLimit);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = hashCode(context, destination, code);
  await repository.insertCode(
    context.db,
    destination,
    codeHash,
    addTime(context.now, CODE_LIFETIME),
  );
  try {
    await deliverMessage(context, {
      channel,
      destination,
      code,
      ...composeMessage(code, locale),
    });
  } catch (error) {
    // The code is deleted, because the limit also bounds the number of codes that a guess can match.
    await repository.deleteCode(context.db, destination, codeHash);
    await refundSharedRateLimit(context, destinationLimit);
    throw error;
  }
  return { destination };
}

function getLockoutError(
  { now }: Context,
  attempts: repository.Attempts | undefined,
): HttpError | undefined {
  const remainingMs = attempts?.lockedUntil
    ? Date.parse(attempts.lockedUntil) - now.getTime()
    : 0;
  return remainingMs > 0
    ? new TooManyRequestsError('sign_in_locked', remainingMs)
    : undefined;
}

async function recordFailure(
  { db, now }: Context,
  destination: string,
  failureCount: number,
): Promise<HttpError> {
  if (failureCount < MAX_FAILURE_COUNT) {
    await repository.updateAttempts(db, destination, failureCount, null);
    return new InvalidFieldError(
      'code',
      'wrong_code',
      'code is wrong, expired or already used',
    );
  }
  const lockedUntil = addTime(now, LOCKOUT_DURATION);
  await repository.updateAttempts(db, destination, 0, lockedUntil);
  return new TooManyRequestsError(
    'sign_in_locked',
    lockedUntil.getTime() - now.getTime(),
  );
}

/** Returns the error instead of throwing it, so that the transaction commits the failure count. */
async function checkCode(
  context: Context,
  destination: string,
  code: string,
): Promise<HttpError | undefined> {
  const { db, now } = context;
  const attempts = await repository.lockAttempts(db, destination, now);
  const lockoutError = getLockoutError(context, attempts);
  if (lockoutError) {
    return lockoutError;
  }
  if (
    !(await repository.hasValidCode(
      db,
      destination,
      hashCode(context, destination, code),
      now,
    ))
  ) {
    return recordFailure(context, destination, attempts.failureCount + 1);
  }
  await repository.deleteCodesAndAttempts(db, destination);
  return undefined;
}

/** Consumes the codes of `destination` when `code` is one of them, and throws a 422 or 429 otherwise. */
export async function consumeCode(
  context: Context,
  destination: string,
  code: string,
): Promise<void> {
  const error = await runInTransaction(context, transaction =>
    checkCode(transaction, destination, code),
  );
  if (error) {
    throw error;
  }
}

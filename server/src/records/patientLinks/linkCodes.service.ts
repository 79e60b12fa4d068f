import { randomInt } from 'node:crypto';
import { getUser } from '../../accounts/index.js';
import type { Context, MemberContext, UserContext } from '../../context.js';
import { InvalidFieldError } from '../../http/errors.js';
import { consumeSharedRateLimit } from '../../http/rateLimits.js';
import { normalizeDigits } from '../../shared/digits.js';
import { computeKeyedHash } from '../../shared/keyedHash.js';
import { haveSameFirstName } from '../../shared/personNames.js';
import { addTime } from '../../shared/time.js';
import { listDependants } from '../dependants/dependants.repository.js';
import type { FamilyMember } from '../dependants/dependants.schemas.js';
import {
  createDependant,
  getFamilyMember,
} from '../dependants/dependants.service.js';
import { getPatient } from '../patients/patients.service.js';
import * as repository from './linkCodes.repository.js';
import type {
  LinkCode,
  LinkCredentials,
  LinkPreview,
  NewPatientLink,
  PatientLink,
} from './patientLinks.schemas.js';
import { createPatientLink, getPatientLink } from './patientLinks.service.js';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const CODE_LENGTH = 10;
const CODE_LIFETIME = { days: 7 };
const ATTEMPT_RATE_LIMIT = { limit: 10, window: { minutes: 15 } };

function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    BASE32_ALPHABET.charAt(randomInt(BASE32_ALPHABET.length)),
  ).join('');
}

/** Normalises the visually ambiguous characters: O and 0; I, l and 1; B and 8. */
function normalizeCode(text: string): string {
  return normalizeDigits(text)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replaceAll('0', 'O')
    .replace(/[1L]/g, 'I')
    .replaceAll('8', 'B');
}

function hashCode(context: Context, code: string): string {
  return computeKeyedHash(context, `link-code:${normalizeCode(code)}`);
}

function buildAttempt(
  context: Context,
  { code, birthDate }: LinkCredentials,
): repository.LinkAttempt {
  return { codeHash: hashCode(context, code), birthDate, now: context.now };
}

export async function createLinkCode(
  context: MemberContext,
  patientId: string,
): Promise<LinkCode> {
  const patient = await getPatient(context, patientId);
  if (patient.birthDate === null) {
    throw new InvalidFieldError(
      'birthDate',
      'birth_date_missing',
      'the patient must have a birthDate before a link code is created',
    );
  }
  const code = generateCode();
  const expiresAt = addTime(context.now, CODE_LIFETIME);
  await repository.insertLinkCode(
    context.db,
    patient,
    hashCode(context, code),
    expiresAt,
  );
  return { code, expiresAt: expiresAt.toISOString() };
}

export async function revokeLinkCodes(
  context: MemberContext,
  patientId: string,
): Promise<void> {
  await getPatient(context, patientId);
  await repository.deleteLinkCodes(context.db, patientId);
}

/**
 * Counts the attempt against the user and a wrong birth date against the code.
 * Call it outside a transaction, so that its error does not roll the counts back.
 */
export async function recordLinkAttempt(
  context: UserContext,
  input: LinkCredentials,
  step: 'preview' | 'redeem',
): Promise<void> {
  await consumeSharedRateLimit(context, {
    key: `link-code:${step}:${context.userId}`,
    ...ATTEMPT_RATE_LIMIT,
  });
  const failure = await repository.recordWrongBirthDate(
    context.db,
    buildAttempt(context, input),
  );
  if (failure?.failureCount === repository.MAX_FAILURE_COUNT) {
    throw new InvalidFieldError(
      'code',
      'link_code_ended',
      `code has ended after ${failure.failureCount} wrong values of birthDate`,
    );
  }
  if (failure) {
    throw new InvalidFieldError(
      'birthDate',
      'wrong_birth_date',
      "birthDate differs from the patient's",
    );
  }
}

function createWrongCodeError(): InvalidFieldError {
  return new InvalidFieldError(
    'code',
    'wrong_link_code',
    'code is wrong, expired or already used',
  );
}

/** Returns the record that the code would link, without consuming the code. */
export async function previewLinkCode(
  context: UserContext,
  input: LinkCredentials,
): Promise<LinkPreview> {
  const { db, userId } = context;
  const record = await repository.findCodePatient(
    db,
    buildAttempt(context, input),
  );
  if (!record) {
    throw createWrongCodeError();
  }
  const { displayName } = await getUser(context, userId);
  const dependants = await listDependants(db, userId);
  const dependant = dependants.find(
    ({ name, birthDate }) =>
      birthDate === input.birthDate &&
      haveSameFirstName(name, record.patientName),
  );
  return {
    ...record,
    hasUserName: haveSameFirstName(displayName, record.patientName),
    dependantId: dependant?.id ?? null,
  };
}

async function resolveFamilyMember(
  context: UserContext,
  { dependantId, birthDate, relation }: NewPatientLink,
  patientName: string,
): Promise<FamilyMember> {
  if (dependantId || !relation) {
    return getFamilyMember(context, dependantId);
  }
  const { id } = await createDependant(context, {
    name: patientName,
    birthDate,
    relation,
  });
  return { userId: context.userId, dependantId: id };
}

export async function redeemLinkCode(
  context: UserContext,
  input: NewPatientLink,
): Promise<PatientLink> {
  const patient = await repository.consumeLinkCode(
    context.db,
    buildAttempt(context, input),
  );
  if (!patient) {
    throw createWrongCodeError();
  }
  const familyMember = await resolveFamilyMember(context, input, patient.name);
  const { id } = await createPatientLink(context, patient, familyMember);
  return getPatientLink(context, id);
}

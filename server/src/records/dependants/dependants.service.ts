import {
  deleteLinkNotifications,
  deleteRecordNotifications,
  lockSignedInUser,
  recordAuditEntry,
} from '../../accounts/index.js';
import type { UserContext } from '../../context.js';
import {
  assertBelowLimit,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { getLocalDate } from '../../shared/time.js';
import * as repository from './dependants.repository.js';
import type {
  Dependant,
  DependantChanges,
  FamilyMember,
  NewDependant,
} from './dependants.schemas.js';

const MAX_DEPENDANT_COUNT = 20;
// Users have no time zone, so a birth date is compared with the current date in the earliest one.
const EARLIEST_TIME_ZONE = 'UTC+14';

function assertBirthDate(birthDate: string | undefined, now: Date): void {
  if (birthDate && birthDate > getLocalDate(now, EARLIEST_TIME_ZONE)) {
    throw new InvalidFieldError(
      'birthDate',
      'in_future',
      `birthDate must not be in the future, received ${birthDate}`,
    );
  }
}

export async function getDependant(
  { db, userId }: UserContext,
  id: string,
): Promise<Dependant> {
  return requireFound(
    await repository.findDependant(db, userId, id),
    'dependant',
  );
}

/** Returns the user when `dependantId` is absent, and throws a 404 for another user's dependant. */
export async function getFamilyMember(
  context: UserContext,
  dependantId: string | null | undefined,
): Promise<FamilyMember> {
  const dependant = dependantId
    ? await getDependant(context, dependantId)
    : undefined;
  return { userId: context.userId, dependantId: dependant?.id ?? null };
}

export async function createDependant(
  context: UserContext,
  input: NewDependant,
): Promise<Dependant> {
  const { db, userId, now } = context;
  assertBirthDate(input.birthDate, now);
  await lockSignedInUser(context);
  const dependants = await repository.listDependants(db, userId);
  assertBelowLimit(dependants.length, MAX_DEPENDANT_COUNT, 'dependants');
  return repository.insertDependant(db, userId, input);
}

export async function updateDependant(
  context: UserContext,
  id: string,
  changes: DependantChanges,
): Promise<Dependant> {
  const { db, userId, now } = context;
  assertBirthDate(changes.birthDate, now);
  await lockSignedInUser(context);
  assertCurrentVersion(await getDependant(context, id), changes.version);
  return requireFound(
    await repository.updateDependant(db, userId, id, changes),
    'dependant',
  );
}

/** Foreign keys remove the dependant's links, appointment grants and requests. Clinics keep their records. */
export async function deleteDependant(
  context: UserContext,
  id: string,
): Promise<void> {
  const { db, userId } = context;
  const patients = await repository.listFollowedPatients(db, userId, id);
  const requests = await repository.listDependantRequests(db, userId, id);
  requireFound(await repository.deleteDependant(db, userId, id), 'dependant');
  await deleteRecordNotifications(
    context,
    requests.map(request => request.id),
  );
  await deleteLinkNotifications(
    context,
    userId,
    patients.map(patient => patient.patientId),
  );
  const linkedPatients = patients.filter(patient => patient.isLinked);
  for (const { clinicId, patientId } of linkedPatients) {
    await recordAuditEntry(context, {
      organisationId: clinicId,
      action: 'account_unlinked',
      patientId,
      memberUserId: userId,
    });
  }
}

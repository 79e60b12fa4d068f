import {
  deleteLinkNotifications,
  deleteRecordNotifications,
  lockSignedInUser,
  recordAuditEntry,
} from '../../accounts/index.js';
import type { UserContext } from '../../context.js';
import {
  assertBelowLimit,
  ConflictError,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { haveSameFirstName, isSameName } from '../../shared/personNames.js';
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

function assertNotListed(
  { name, birthDate }: NewDependant,
  dependants: Dependant[],
): void {
  const duplicate = dependants.find(
    dependant =>
      dependant.birthDate === birthDate && isSameName(dependant.name, name),
  );
  if (duplicate) {
    throw new ConflictError(
      'dependant_exists',
      `dependant ${duplicate.id} has this name and birthDate`,
      { name: duplicate.name },
    );
  }
}

/**
 * A dependant's requests are booked on the records that they follow, so their first name and birth date can change
 * only to those of a linked record. A granted record is not compared, because that would reveal its values.
 */
async function assertSamePerson(
  { db, userId }: UserContext,
  previous: Dependant,
  next: Dependant,
): Promise<void> {
  const patients = await repository.listFollowedPatients(
    db,
    userId,
    previous.id,
  );
  if (patients.length === 0) {
    return;
  }
  const identities = [
    previous,
    ...patients.filter(patient => patient.isLinked),
  ];
  if (!identities.some(({ name }) => haveSameFirstName(name, next.name))) {
    throw new InvalidFieldError(
      'name',
      'dependant_linked',
      "name must keep its first name, or take a linked record's",
    );
  }
  if (!identities.some(({ birthDate }) => birthDate === next.birthDate)) {
    throw new InvalidFieldError(
      'birthDate',
      'dependant_linked',
      "birthDate must stay unchanged, or equal a linked record's",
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
  assertNotListed(input, dependants);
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
  const previous = await getDependant(context, id);
  assertCurrentVersion(previous, changes.version);
  const next = { ...previous, ...changes };
  if (next.name !== previous.name || next.birthDate !== previous.birthDate) {
    await assertSamePerson(context, previous, next);
    const dependants = await repository.listDependants(db, userId);
    assertNotListed(
      next,
      dependants.filter(dependant => dependant.id !== id),
    );
  }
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

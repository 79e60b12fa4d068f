import { lockOrganisation, lockTreatingDentist } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { InvalidFieldError, NotFoundError } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { listUpcomingDaysOff } from './daysOff.service.js';
import { hasOverlap, sortShifts } from './shifts.js';
import * as repository from './workingHours.repository.js';
import type {
  Shift,
  WeeklyHoursInput,
  WorkingHours,
} from './workingHours.schemas.js';

function normalizeShifts(shifts: Shift[]): Shift[] {
  const sortedShifts = sortShifts(shifts);
  if (hasOverlap(sortedShifts)) {
    throw new InvalidFieldError(
      'shifts',
      'shifts_overlap',
      'shifts must not overlap',
    );
  }
  return sortedShifts;
}

async function lockDentist(
  context: MemberContext,
  userId: string,
): Promise<void> {
  if (!(await lockTreatingDentist(context, userId))) {
    throw new NotFoundError('dentist');
  }
}

export async function getWorkingHours(
  context: MemberContext,
): Promise<WorkingHours> {
  const { db, organisation } = context;
  const [hours, dentists, daysOff] = await Promise.all([
    repository.getOrganisationHours(db, organisation.id),
    repository.listDentistHours(db, organisation.id),
    listUpcomingDaysOff(context),
  ]);
  return { ...hours, dentists, daysOff };
}

/** The caller holds the organisation's lock, because hours that were never saved have no row to lock. */
async function replaceShifts(
  { db, organisation }: MemberContext,
  dentistUserId: string | null,
  { shifts, version }: WeeklyHoursInput,
): Promise<void> {
  assertCurrentVersion(
    await repository.getShiftsVersion(db, organisation.id, dentistUserId),
    version,
  );
  await repository.upsertShifts(
    db,
    organisation.id,
    dentistUserId,
    normalizeShifts(shifts),
  );
}

export async function setOrganisationHours(
  context: MemberContext,
  input: WeeklyHoursInput,
): Promise<void> {
  await lockOrganisation(context);
  await replaceShifts(context, null, input);
}

export async function setDentistHours(
  context: MemberContext,
  dentistUserId: string,
  input: WeeklyHoursInput,
): Promise<void> {
  await lockOrganisation(context);
  await lockDentist(context, dentistUserId);
  await replaceShifts(context, dentistUserId, input);
}

export async function deleteDentistHours(
  context: MemberContext,
  dentistUserId: string,
): Promise<void> {
  const { db, organisation } = context;
  await lockDentist(context, dentistUserId);
  await repository.deleteDentistShifts(db, organisation.id, dentistUserId);
}

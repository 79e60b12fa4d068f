import { lockTreatingDentist } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { InvalidFieldError, NotFoundError } from '../../http/errors.js';
import { listUpcomingDaysOff } from './daysOff.service.js';
import { hasOverlap, sortShifts } from './shifts.js';
import * as repository from './workingHours.repository.js';
import type { Shift, WorkingHours } from './workingHours.schemas.js';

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
  const [shifts, dentists, daysOff] = await Promise.all([
    repository.getOrganisationShifts(db, organisation.id),
    repository.listDentistHours(db, organisation.id),
    listUpcomingDaysOff(context),
  ]);
  return { shifts, dentists, daysOff };
}

export async function setOrganisationHours(
  { db, organisation }: MemberContext,
  shifts: Shift[],
): Promise<void> {
  await repository.upsertShifts(
    db,
    organisation.id,
    null,
    normalizeShifts(shifts),
  );
}

export async function setDentistHours(
  context: MemberContext,
  dentistUserId: string,
  shifts: Shift[],
): Promise<void> {
  const { db, organisation } = context;
  await lockDentist(context, dentistUserId);
  await repository.upsertShifts(
    db,
    organisation.id,
    dentistUserId,
    normalizeShifts(shifts),
  );
}

export async function deleteDentistHours(
  context: MemberContext,
  dentistUserId: string,
): Promise<void> {
  const { db, organisation } = context;
  await lockDentist(context, dentistUserId);
  await repository.deleteDentistShifts(db, organisation.id, dentistUserId);
}

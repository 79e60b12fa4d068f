import { assertTreatingDentist } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import {
  assertBelowLimit,
  InvalidFieldError,
  NotFoundError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { getLocalDate } from '../../shared/time.js';
import * as repository from './daysOff.repository.js';
import type {
  DaysOff,
  DaysOffChanges,
  DaysOffInput,
} from './workingHours.schemas.js';

// Bounds the list, which is not paginated.
const MAX_UPCOMING_COUNT = 200;

async function validateDaysOff(
  context: MemberContext,
  { dentistUserId, startDate, endDate }: DaysOffInput,
): Promise<void> {
  if (endDate < startDate) {
    throw new InvalidFieldError(
      'endDate',
      'before_first_day',
      `endDate ${endDate} must not be before startDate ${startDate}`,
    );
  }
  if (endDate < getLocalDate(context.now, context.organisation.timeZone)) {
    throw new InvalidFieldError(
      'endDate',
      'in_past',
      `endDate ${endDate} must not be in the past`,
    );
  }
  if (dentistUserId !== null) {
    await assertTreatingDentist(context, dentistUserId);
  }
}

export function listUpcomingDaysOff({
  db,
  now,
  organisation,
}: MemberContext): Promise<DaysOff[]> {
  const today = getLocalDate(now, organisation.timeZone);
  return repository.listUpcomingDaysOff(db, organisation.id, today, now);
}

export async function createDaysOff(
  context: MemberContext,
  input: DaysOffInput,
): Promise<DaysOff> {
  const { db, now, organisation } = context;
  await validateDaysOff(context, input);
  assertBelowLimit(
    (await listUpcomingDaysOff(context)).length,
    MAX_UPCOMING_COUNT,
    'upcoming periods of days off',
  );
  return repository.insertDaysOff(db, organisation.id, input, now);
}

export async function updateDaysOff(
  context: MemberContext,
  id: string,
  input: DaysOffChanges,
): Promise<DaysOff> {
  const { db, now, organisation } = context;
  await validateDaysOff(context, input);
  const daysOff = await repository.lockDaysOff(db, organisation.id, id);
  assertCurrentVersion(requireFound(daysOff, 'days off'), input.version);
  return requireFound(
    await repository.updateDaysOff(db, organisation.id, { ...input, id }, now),
    'days off',
  );
}

export async function deleteDaysOff(
  { db, organisation }: MemberContext,
  id: string,
): Promise<void> {
  if (!(await repository.deleteDaysOff(db, organisation.id, id))) {
    throw new NotFoundError('days off');
  }
}

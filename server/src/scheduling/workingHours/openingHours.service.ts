import type { Context } from '../../context.js';
import { shiftToWallClock } from '../../shared/time.js';
import { listSavedHours, type SavedHours } from './openingHours.repository.js';
import { listWorkingPeriods } from './shifts.js';
import type { Shift } from './workingHours.schemas.js';

export interface OpeningHours {
  shifts: Shift[];
  isOpen: boolean;
}

function isOpenAt(hours: SavedHours, now: Date): boolean {
  const localTime = shiftToWallClock(now, hours.timeZone)
    .toISOString()
    .slice(0, 16);
  const date = localTime.slice(0, 10);
  return listWorkingPeriods(hours, { startDate: date, endDate: date }).some(
    ({ start, end }) => start <= localTime && localTime < end,
  );
}

/** Returns the hours that someone saved, by organisation id. The default hours of the schedule are left out. */
export async function loadOpeningHours(
  { db, now }: Context,
  organisationIds: string[],
): Promise<Map<string, OpeningHours>> {
  const savedHours = await listSavedHours(db, organisationIds, now);
  return new Map(
    savedHours.map(hours => [
      hours.id,
      { shifts: hours.shifts, isOpen: isOpenAt(hours, now) },
    ]),
  );
}

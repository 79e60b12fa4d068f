import { getInstant, getLocalDate, getLocalTime } from '../../../utils/dates';

export type CourseDates = Record<
  'startDate' | 'startTime' | 'endDate' | 'endTime',
  string
>;

// Wall-clock values are compared in UTC, so that a change of daylight saving time keeps the end's time of day.
function getWallClockMs(date: string, time: string): number {
  return Date.parse(getInstant(date, time, 'UTC'));
}

/** Returns the end that keeps the course's length when its start changes. A course without dates gets one day. */
export function getMovedEnd(
  previous: CourseDates,
  {
    startDate = previous.startDate,
    startTime = previous.startTime,
  }: Partial<CourseDates>,
): Pick<CourseDates, 'endDate' | 'endTime'> {
  const { endDate, endTime } = previous;
  if (previous.startDate === '' || endDate === '') {
    return { endDate: endDate < startDate ? startDate : endDate, endTime };
  }
  const lengthMs =
    getWallClockMs(endDate, endTime) -
    getWallClockMs(previous.startDate, previous.startTime);
  const endMs = getWallClockMs(startDate, startTime) + lengthMs;
  return {
    endDate: getLocalDate(endMs, 'UTC'),
    endTime: getLocalTime(endMs, 'UTC'),
  };
}

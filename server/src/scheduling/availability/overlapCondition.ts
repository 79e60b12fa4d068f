import { sql, type Sql } from '../../db/query.js';
import { addTime, type TimeRange } from '../../shared/time.js';
import { MAX_DURATION_MIN } from './slot.schemas.js';

/** Matches the rows of `appointments` that occupy part of `range`, within a bounded scan of an index on `starts_at`. */
export function buildOverlapCondition({ start, end }: TimeRange): Sql {
  const earliestStart = addTime(start, { minutes: -MAX_DURATION_MIN });
  return sql`
    starts_at > ${earliestStart} AND starts_at < ${end}
    AND ends_at > ${start}`;
}

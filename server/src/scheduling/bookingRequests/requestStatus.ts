import { sql, type Sql } from '../../db/query.js';
import type { BookingRequestStatus } from './bookingRequests.schemas.js';
import { IS_FIRST_MEMBER } from './requestGroups.js';

export const STATUS_TRANSITIONS: Record<
  BookingRequestStatus,
  BookingRequestStatus[]
> = {
  // A request stays `requested` when its sender edits it.
  requested: ['requested', 'confirmed', 'declined', 'cancelled', 'expired'],
  confirmed: [],
  declined: [],
  cancelled: [],
  expired: [],
};

// These fragments read `booking_requests` joined as `requests`, and apply the
// deadline themselves, so that no result depends on when the expiry job runs.

export function buildCurrentStatus(now: Date): Sql {
  return sql`
    CASE WHEN requests.status = 'requested' AND requests.expires_at <= ${now} THEN 'expired' ELSE requests.status END`;
}

/** Avoids the CASE expression where it can, because the planner cannot estimate how many rows match that. */
export function buildStatusCondition(
  status: BookingRequestStatus,
  now: Date,
): Sql {
  if (status === 'requested') {
    return sql`requests.status = 'requested' AND requests.expires_at > ${now}`;
  }
  return status === 'expired'
    ? sql`${buildCurrentStatus(now)} = 'expired'`
    : sql`requests.status = ${status}`;
}

/** Matches one row of each pending request. */
export function buildPendingCondition(now: Date): Sql {
  return sql`${buildStatusCondition('requested', now)} AND ${IS_FIRST_MEMBER}`;
}

import { queryRows, sql, type Database } from '../../db/query.js';
import type { FamilyMember } from '../../records/index.js';
import type { BookedVisit } from './bookedVisits.schemas.js';

export type FollowedVisit = FamilyMember &
  Pick<BookedVisit, 'id' | 'start' | 'durationMin'>;

/** Lists the patients' booked visits, earliest first. */
export function listBookedVisits(
  db: Database,
  patientIds: string[],
  now: Date,
): Promise<BookedVisit[]> {
  return queryRows(
    db,
    sql`
      SELECT id, patient_id, starts_at AS start, duration_min FROM appointments
      WHERE patient_id = ANY(${patientIds}) AND status = 'confirmed' AND ends_at > ${now}
      ORDER BY starts_at, id`,
  );
}

/** Lists the booked visits that the users follow, at every clinic. */
export function listFollowedVisits(
  db: Database,
  userIds: string[],
  now: Date,
): Promise<FollowedVisit[]> {
  return queryRows(
    db,
    sql`
      SELECT appointments.id, viewers.user_id, viewers.dependant_id, starts_at AS start, duration_min
      FROM appointment_viewers viewers JOIN appointments ON appointments.id = viewers.appointment_id
      WHERE viewers.user_id = ANY(${userIds}) AND status = 'confirmed' AND ends_at > ${now}`,
  );
}

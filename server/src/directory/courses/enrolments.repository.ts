import { z } from 'zod';
import {
  empty,
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page } from '../../http/pagination.js';
import type { Course } from './courses.schemas.js';
import type { Participant, ParticipantQuery } from './enrolments.schemas.js';

export const WAITLIST_POSITION = sql`
  CASE WHEN enrolments.status = 'waitlisted' THEN (
    SELECT count(*)::integer FROM active_enrolments earlier
    WHERE earlier.course_id = enrolments.course_id AND earlier.status = 'waitlisted'
      AND earlier.sequence_number <= enrolments.sequence_number
  ) END`;

const PARTICIPANT_COLUMNS = sql`
  enrolments.id, course_id, user_id, status, ${WAITLIST_POSITION} AS waitlist_position, paid, requested_at,
  display_name, phone, email, enrolments.version`;

export function listParticipants(
  db: Database,
  courseId: string,
  { status, ...page }: ParticipantQuery,
): Promise<Page<Participant>> {
  return queryPage<Participant>(
    db,
    {
      columns: PARTICIPANT_COLUMNS,
      from: sql`active_enrolments enrolments JOIN users ON users.id = user_id`,
      where: sql`course_id = ${courseId} ${status ? sql`AND status = ${status}` : empty}`,
      sortKey: sql`sequence_number`,
      sortKeySchema: z.coerce.number().int(),
      id: sql`enrolments.id`,
      direction: 'ASC',
    },
    page,
  );
}

export function findParticipant(
  db: Database,
  courseId: string,
  enrolmentId: string,
): Promise<Participant | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${PARTICIPANT_COLUMNS} FROM active_enrolments enrolments JOIN users ON users.id = user_id
      WHERE course_id = ${courseId} AND enrolments.id = ${enrolmentId}`,
  );
}

/** Lists the enrolled and the waitlisted users. */
export function listActiveUserIds(
  db: Database,
  courseId: string,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT user_id FROM active_enrolments enrolments WHERE course_id = ${courseId} AND status <> 'cancelled'`,
  );
}

/** Reuses the row of the user's cancelled enrolment, with a new `sequence_number` that sorts it last. */
export function upsertEnrolment(
  db: Database,
  course: Course,
  { userId, status }: Pick<Participant, 'userId' | 'status'>,
  now: Date,
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`
      INSERT INTO enrolments (academy_id, course_id, user_id, status, requested_at)
      VALUES (${course.academyId}, ${course.id}, ${userId}, ${status}, ${now})
      ON CONFLICT (user_id, course_id) DO UPDATE
        SET status = excluded.status, requested_at = excluded.requested_at, sequence_number = DEFAULT
      RETURNING id`,
  );
}

export async function updateEnrolment(
  db: Database,
  id: string,
  { status, paid }: Partial<Pick<Participant, 'status' | 'paid'>>,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE enrolments SET status = coalesce(${status ?? null}, status), paid = coalesce(${paid ?? null}, paid)
      WHERE id = ${id}`,
  );
}

/** Gives the free seats to the earliest waitlisted users, and returns their ids. */
export function promoteWaitlistedUsers(
  db: Database,
  { id: courseId, seats }: Course,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`
      UPDATE enrolments SET status = 'enrolled'
      WHERE id = ANY(ARRAY(
        SELECT id FROM active_enrolments enrolments
        WHERE course_id = ${courseId} AND status = 'waitlisted'
        ORDER BY sequence_number
        LIMIT ${seats} - (SELECT count(*) FROM active_enrolments enrolments WHERE course_id = ${courseId} AND status = 'enrolled')
      ))
      RETURNING user_id`,
  );
}

export async function deleteEnrolment(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM enrolments WHERE id = ${id}`);
}

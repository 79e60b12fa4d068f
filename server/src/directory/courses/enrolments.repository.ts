import { z } from 'zod';
import {
  empty,
  executeStatement,
  executeStatements,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page } from '../../http/pagination.js';
import type { Course } from './courses.schemas.js';
import type {
  NewParticipant,
  Participant,
  ParticipantQuery,
} from './enrolments.schemas.js';

export const WAITLIST_POSITION = sql`
  CASE WHEN enrolments.status = 'waitlisted' THEN (
    SELECT count(*)::integer FROM active_enrolments earlier
    WHERE earlier.course_id = enrolments.course_id AND earlier.status = 'waitlisted'
      AND earlier.sequence_number <= enrolments.sequence_number
  ) END`;

const PARTICIPANT_COLUMNS = sql`
  enrolments.id, course_id, user_id, status, ${WAITLIST_POSITION} AS waitlist_position, paid, requested_at,
  agreed_fee AS fee, coalesce(display_name, guest_name) AS display_name, coalesce(phone, guest_phone) AS phone, email,
  enrolments.version`;

const PARTICIPANT_TABLES = sql`active_enrolments enrolments LEFT JOIN users ON users.id = user_id`;

export function listParticipants(
  db: Database,
  courseId: string,
  { status, ...page }: ParticipantQuery,
): Promise<Page<Participant>> {
  return queryPage<Participant>(
    db,
    {
      columns: PARTICIPANT_COLUMNS,
      from: PARTICIPANT_TABLES,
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
      SELECT ${PARTICIPANT_COLUMNS} FROM ${PARTICIPANT_TABLES}
      WHERE course_id = ${courseId} AND enrolments.id = ${enrolmentId}`,
  );
}

/** Lists the enrolled participants, then the waitlisted ones, then the cancelled ones. */
export function listAllParticipants(
  db: Database,
  courseId: string,
): Promise<Participant[]> {
  return queryRows(
    db,
    sql`
      SELECT ${PARTICIPANT_COLUMNS} FROM ${PARTICIPANT_TABLES} WHERE course_id = ${courseId}
      ORDER BY array_position(ARRAY['enrolled', 'waitlisted', 'cancelled'], status), sequence_number`,
  );
}

export async function hasActiveParticipant(
  db: Database,
  courseId: string,
  phone: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`
      SELECT FROM ${PARTICIPANT_TABLES}
      WHERE course_id = ${courseId} AND status <> 'cancelled' AND ${phone} IN (phone, guest_phone)`,
  );
  return rowCount > 0;
}

/** Lists the enrolled and the waitlisted users. */
export function listActiveUserIds(
  db: Database,
  courseId: string,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT user_id FROM active_enrolments enrolments WHERE course_id = ${courseId} AND status <> 'cancelled' AND user_id IS NOT NULL`,
  );
}

/**
 * Reuses the row of the participant's cancelled enrolment, with a new `sequence_number` that sorts it last.
 * A row that is still marked as paid keeps its fee, because the mark refers to that amount.
 */
export function upsertEnrolment(
  db: Database,
  course: Course,
  participant: { userId: string } | NewParticipant,
  { status, requestedAt }: { status: Participant['status']; requestedAt: Date },
): Promise<{ id: string }> {
  const isUser = 'userId' in participant;
  const identity = isUser
    ? sql`${participant.userId}, NULL, NULL`
    : sql`NULL, ${participant.name}, ${participant.phone}`;
  return queryRow(
    db,
    sql`
      INSERT INTO enrolments (academy_id, course_id, user_id, guest_name, guest_phone, status, requested_at, agreed_fee)
      VALUES (${course.academyId}, ${course.id}, ${identity}, ${status}, ${requestedAt}, ${course.fee})
      ON CONFLICT (course_id, ${isUser ? sql`user_id` : sql`guest_phone`}) DO UPDATE SET
        status = excluded.status, requested_at = excluded.requested_at, sequence_number = DEFAULT,
        guest_name = excluded.guest_name,
        agreed_fee = CASE WHEN enrolments.paid THEN enrolments.agreed_fee ELSE excluded.agreed_fee END
      RETURNING id`,
  );
}

/** Assigns to the user the guest enrolment with their phone number, and returns its id. */
export async function claimGuestEnrolment(
  db: Database,
  courseId: string,
  userId: string,
): Promise<string | undefined> {
  const guest = await queryOptionalRow<{ id: string }>(
    db,
    sql`
      SELECT id FROM active_enrolments
      WHERE course_id = ${courseId} AND status <> 'cancelled' AND guest_phone = (SELECT phone FROM users WHERE id = ${userId})`,
  );
  if (guest) {
    await executeStatements(db, [
      sql`DELETE FROM enrolments WHERE course_id = ${courseId} AND user_id = ${userId} AND status = 'cancelled'`,
      sql`UPDATE enrolments SET user_id = ${userId}, guest_name = NULL, guest_phone = NULL WHERE id = ${guest.id}`,
    ]);
  }
  return guest?.id;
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

/**
 * Gives the free seats to the earliest waitlisted participants, and returns their user ids, with null for a guest.
 * A user who has asked to delete their account keeps their position and is skipped.
 */
export function promoteWaitlistedParticipants(
  db: Database,
  { id: courseId, seats }: Course,
): Promise<(string | null)[]> {
  return queryColumn(
    db,
    sql`
      UPDATE enrolments SET status = 'enrolled'
      WHERE id = ANY(ARRAY(
        SELECT enrolments.id FROM ${PARTICIPANT_TABLES}
        WHERE course_id = ${courseId} AND status = 'waitlisted' AND deletion_requested_at IS NULL
        ORDER BY sequence_number
        LIMIT ${seats} - (SELECT count(*) FROM active_enrolments WHERE course_id = ${courseId} AND status = 'enrolled')
      ))
      RETURNING user_id`,
  );
}

export async function deleteEnrolment(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM enrolments WHERE id = ${id}`);
}

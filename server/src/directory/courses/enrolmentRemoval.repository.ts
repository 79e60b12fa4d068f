import {
  empty,
  executeStatement,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { Course } from './courses.schemas.js';

type CourseKey = Pick<Course, 'id' | 'academyId'>;

export function listUnfinishedAcademyCourses(
  db: Database,
  academyId: string,
  now: Date,
): Promise<CourseKey[]> {
  return queryRows(
    db,
    sql`SELECT id, academy_id FROM courses WHERE academy_id = ${academyId} AND ends_at > ${now} ORDER BY id`,
  );
}

export function listUnfinishedUserCourses(
  db: Database,
  userId: string,
  now: Date,
): Promise<CourseKey[]> {
  return queryRows(
    db,
    sql`
      SELECT id, academy_id FROM courses
      WHERE ends_at > ${now}
        AND id IN (SELECT course_id FROM active_enrolments WHERE user_id = ${userId} AND status <> 'cancelled')
      ORDER BY id`,
  );
}

/** With `userId`, cancels only that user's enrolment. */
export async function cancelCourseEnrolments(
  db: Database,
  courseId: string,
  userId?: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE enrolments SET status = 'cancelled'
      WHERE course_id = ${courseId} ${userId ? sql`AND user_id = ${userId}` : empty}`,
  );
}

import { notifyUsers, type Organisation } from '../accounts/index.js';
import type { Context } from '../context.js';
import { sql, type Sql } from '../db/query.js';
import type { OpenRecordQueries } from '../domain.js';
import { buildCourseNotification } from './courses/courseNotification.js';
import { updateEnrolmentCounts } from './courses/courses.repository.js';
import { lockCourse } from './courses/courses.service.js';
import {
  cancelCourseEnrolments,
  listUnfinishedAcademyCourses,
} from './courses/enrolmentRemoval.repository.js';
import { listActiveUserIds } from './courses/enrolments.repository.js';

export function selectNotifiedRecordIds(organisationId: string): Sql {
  return sql`SELECT id FROM courses WHERE academy_id = ${organisationId}`;
}

export function selectOpenRecords(id: string, now: Date): OpenRecordQueries {
  return {
    enrolments: sql`
      SELECT FROM courses JOIN active_enrolments ON course_id = courses.id
      WHERE courses.academy_id = ${id} AND ends_at > ${now} AND status <> 'cancelled'`,
  };
}

export async function cancelOpenRecords(
  context: Context,
  { id: academyId }: Organisation,
): Promise<void> {
  const { db, now } = context;
  for (const { id } of await listUnfinishedAcademyCourses(db, academyId, now)) {
    const course = await lockCourse(context, academyId, id);
    await notifyUsers(
      context,
      await listActiveUserIds(db, id),
      buildCourseNotification('course_deleted', course),
    );
    await cancelCourseEnrolments(db, id);
    await updateEnrolmentCounts(db, id);
  }
}

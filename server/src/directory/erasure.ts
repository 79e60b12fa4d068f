import { notifyMembers } from '../accounts/index.js';
import { publishChange } from '../changes/publishChange.js';
import type { Context } from '../context.js';
import { executeStatement, executeStatements, sql } from '../db/query.js';
import { buildCourseNotification } from './courses/courseNotification.js';
import { fillFreeSeats, lockCourse } from './courses/courses.service.js';
import {
  cancelCourseEnrolments,
  listUnfinishedUserCourses,
} from './courses/enrolmentRemoval.repository.js';

async function cancelUserEnrolments(
  context: Context,
  userId: string,
): Promise<void> {
  const { db, now } = context;
  const courses = await listUnfinishedUserCourses(db, userId, now);
  for (const { id, academyId } of courses) {
    const course = await lockCourse(context, academyId, id);
    await cancelCourseEnrolments(db, id, userId);
    await fillFreeSeats(context, course);
    await publishChange(context, {
      resources: ['courses', 'enrolments'],
      recordId: id,
    });
    await notifyMembers(
      context,
      academyId,
      'records.write',
      buildCourseNotification('enrolment_cancelled', course),
    );
  }
}

/** The academies keep the user's enrolments, under the anonymous user. */
export async function eraseUser(context: Context, id: string): Promise<void> {
  await cancelUserEnrolments(context, id);
  await executeStatements(context.db, [
    sql`DELETE FROM profile_cases WHERE user_id = ${id}`,
    sql`DELETE FROM dentist_profiles WHERE user_id = ${id}`,
  ]);
}

export async function eraseOrganisation(
  { db }: Context,
  id: string,
): Promise<void> {
  await executeStatement(db, sql`DELETE FROM courses WHERE academy_id = ${id}`);
}

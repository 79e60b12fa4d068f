import { notifyMembers, type NewNotification } from '../../accounts/index.js';
import type { Context } from '../../context.js';
import type { Course } from './courses.schemas.js';

export type CourseNotificationCode =
  | 'course_rescheduled'
  | 'course_relocated'
  | 'course_deleted'
  | 'enrolment_created'
  | 'enrolment_waitlisted'
  | 'enrolment_promoted'
  | 'enrolment_guest_promoted'
  | 'enrolment_cancelled'
  | 'enrolment_cancelled_by_academy';

/** The notification contains no participant's name, so erasing an account need not delete it. */
export function buildCourseNotification(
  code: CourseNotificationCode,
  { id, title, academyName, start, timeZone }: Course,
): NewNotification {
  return {
    code,
    recordId: id,
    params: { title, academyName, start, timeZone },
  };
}

export function notifyAcademy(
  context: Context,
  code: CourseNotificationCode,
  course: Course,
): Promise<void> {
  const notification = buildCourseNotification(code, course);
  return notifyMembers(
    context,
    course.academyId,
    'records.write',
    notification,
  );
}

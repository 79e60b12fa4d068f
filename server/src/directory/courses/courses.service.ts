import {
  deleteRecordNotifications,
  notifyUsers,
} from '../../accounts/index.js';
import { publishChange } from '../../changes/publishChange.js';
import type { Context, MemberContext } from '../../context.js';
import { InvalidFieldError, requireFound } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { parseAmountField } from '../../shared/money.js';
import { addTime } from '../../shared/time.js';
import {
  buildCourseNotification,
  notifyAcademy,
  type CourseNotificationCode,
} from './courseNotification.js';
import * as repository from './courses.repository.js';
import type { Course, CourseChanges, NewCourse } from './courses.schemas.js';
import { listUnfinishedUserCourses } from './enrolmentRemoval.repository.js';
import {
  listActiveUserIds,
  promoteWaitlistedParticipants,
} from './enrolments.repository.js';

export function hasStarted(
  { start }: Pick<Course, 'start'>,
  now: Date,
): boolean {
  return start <= now.toISOString();
}

export function hasEnded({ end }: Course, now: Date): boolean {
  return end <= now.toISOString();
}

function assertEndAfterStart({ start, end }: NewCourse): void {
  if (end <= start) {
    throw new InvalidFieldError(
      'end',
      'course_ends_before_start',
      `end must be after start ${start}, received ${end}`,
    );
  }
}

function assertFutureStart({ start }: NewCourse, now: Date): void {
  if (hasStarted({ start }, now)) {
    throw new InvalidFieldError(
      'start',
      'in_past',
      `start must be in the future, received ${start}`,
    );
  }
}

function assertSeatsCoverEnrolled({ seats, enrolledCount }: Course): void {
  if (seats < enrolledCount) {
    throw new InvalidFieldError(
      'seats',
      'below_enrolled_count',
      `seats must be at least enrolledCount ${enrolledCount}, received ${seats}`,
      { enrolledCount },
    );
  }
}

/** Notifies the enrolled and the waitlisted users, unless the course is over. */
async function notifyParticipants(
  context: Context,
  code: CourseNotificationCode,
  course: Course,
): Promise<void> {
  if (!hasEnded(course, context.now)) {
    const userIds = await listActiveUserIds(context.db, course.id);
    await notifyUsers(context, userIds, buildCourseNotification(code, course));
  }
}

export async function getCourse(
  { db, organisation }: MemberContext,
  id: string,
): Promise<Course> {
  return requireFound(
    await repository.findCourse(db, organisation.id, id),
    'course',
  );
}

/** Every write to a course or its enrolments takes this lock first, which serialises the seat counts. */
export async function lockCourse(
  { db }: Context,
  academyId: string,
  id: string,
): Promise<Course> {
  return requireFound(await repository.lockCourse(db, academyId, id), 'course');
}

/** Promotes from the waitlist into the free seats of a locked course, and updates its counts. */
export async function fillFreeSeats(
  context: Context,
  course: Course,
): Promise<void> {
  if (!hasEnded(course, context.now)) {
    const userIds = await promoteWaitlistedParticipants(context.db, course);
    await notifyUsers(
      context,
      userIds.filter(id => id !== null),
      buildCourseNotification('enrolment_promoted', course),
    );
    // A guest has no account to notify, so the academy must contact them.
    if (userIds.includes(null)) {
      await notifyAcademy(context, 'enrolment_guest_promoted', course);
    }
  }
  await repository.updateEnrolmentCounts(context.db, course.id);
}

/** Fills the free seats of a restored user's courses, because waitlists skipped that user during the deletion. */
export async function fillUserCourseSeats(
  context: Context,
  userId: string,
): Promise<void> {
  const courses = await listUnfinishedUserCourses(
    context.db,
    userId,
    context.now,
  );
  for (const { id, academyId } of courses) {
    await fillFreeSeats(context, await lockCourse(context, academyId, id));
    await publishChange(context, {
      resources: ['courses', 'enrolments'],
      recordId: id,
    });
  }
}

export async function createCourse(
  context: MemberContext,
  input: NewCourse,
): Promise<Course> {
  const { db, now, organisation } = context;
  assertFutureStart(input, now);
  assertEndAfterStart(input);
  const { id } = await repository.insertCourse(db, organisation, {
    description: '',
    venue: '',
    ...input,
    fee: parseAmountField('fee', input.fee, organisation.fractionDigits),
  });
  return getCourse(context, id);
}

export async function updateCourse(
  context: MemberContext,
  id: string,
  changes: CourseChanges,
): Promise<Course> {
  const { db, now, organisation } = context;
  const previous = await lockCourse(context, organisation.id, id);
  assertCurrentVersion(previous, changes.version);
  const offsetMs =
    Date.parse(changes.start ?? previous.start) - Date.parse(previous.start);
  const movedEnd = addTime(previous.end, {
    milliseconds: offsetMs,
  }).toISOString();
  const course = { ...previous, end: movedEnd, ...changes };
  if (course.start !== previous.start) {
    assertFutureStart(course, now);
  }
  assertEndAfterStart(course);
  assertSeatsCoverEnrolled(course);

  await repository.updateCourse(db, id, {
    ...course,
    fee: parseAmountField('fee', course.fee, organisation.fractionDigits),
  });
  if (course.start !== previous.start || course.end !== previous.end) {
    await notifyParticipants(context, 'course_rescheduled', course);
  }
  if (course.venue !== previous.venue) {
    await notifyParticipants(context, 'course_relocated', course);
  }
  await fillFreeSeats(context, course);
  return getCourse(context, id);
}

export async function deleteCourse(
  context: Context,
  academyId: string,
  id: string,
): Promise<void> {
  const course = await lockCourse(context, academyId, id);
  await deleteRecordNotifications(context, [id]);
  await notifyParticipants(context, 'course_deleted', course);
  await repository.deleteCourse(context.db, id);
}

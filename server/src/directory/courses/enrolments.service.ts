import { notifyMembers, notifyUsers } from '../../accounts/index.js';
import type { Context, MemberContext, UserContext } from '../../context.js';
import { ConflictError, requireFound } from '../../http/errors.js';
import { mapPage } from '../../http/pagination.js';
import { assertCurrentVersion, type Decision } from '../../http/versions.js';
import {
  buildCourseNotification,
  type CourseNotificationCode,
} from './courseNotification.js';
import { updateEnrolmentCounts } from './courses.repository.js';
import type { Course } from './courses.schemas.js';
import {
  fillFreeSeats,
  getCourse,
  hasEnded,
  hasStarted,
  lockCourse,
} from './courses.service.js';
import { addParticipantActions, isEnrolmentActive } from './enrolmentRules.js';
import * as repository from './enrolments.repository.js';
import type {
  MyEnrolment,
  NewEnrolment,
  Participant,
  ParticipantChanges,
  ParticipantParams,
  ParticipantQuery,
} from './enrolments.schemas.js';
import {
  findCourseListing,
  findMyEnrolment,
  findPublishedCourse,
} from './listings.repository.js';

function notifyAcademy(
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

async function getParticipant(
  { db }: Context,
  course: Course,
  enrolmentId: string,
): Promise<Participant> {
  return requireFound(
    await repository.findParticipant(db, course.id, enrolmentId),
    'enrolment',
  );
}

export async function getMyEnrolment(
  { db, userId }: UserContext,
  id: string,
): Promise<MyEnrolment> {
  return requireFound(await findMyEnrolment(db, userId, id), 'enrolment');
}

async function assertCanEnrol(
  { db, now, userId }: UserContext,
  course: Course,
): Promise<void> {
  if (hasStarted(course, now)) {
    throw new ConflictError(
      'course_started',
      `enrolment closed at ${course.start}`,
    );
  }
  const listing = await findCourseListing(db, userId, course.id);
  if (isEnrolmentActive(listing?.enrolment)) {
    throw new ConflictError(
      'already_enrolled',
      'the user is already enrolled or waitlisted in courseId',
    );
  }
}

export async function createEnrolment(
  context: UserContext,
  { courseId, version }: NewEnrolment,
): Promise<MyEnrolment> {
  const { db, now, userId } = context;
  const { academyId } = requireFound(
    await findPublishedCourse(db, courseId),
    'course',
  );
  const course = await lockCourse(context, academyId, courseId);
  await assertCanEnrol(context, course);
  assertCurrentVersion(course, version);

  const hasFreeSeat = course.enrolledCount < course.seats;
  const status = hasFreeSeat ? 'enrolled' : 'waitlisted';
  const { id } = await repository.upsertEnrolment(
    db,
    course,
    { userId, status },
    now,
  );
  await updateEnrolmentCounts(db, course.id);
  await notifyAcademy(
    context,
    hasFreeSeat ? 'enrolment_created' : 'enrolment_waitlisted',
    course,
  );
  return getMyEnrolment(context, id);
}

/** `course` must be locked. */
async function cancelEnrolment(
  context: Context,
  course: Course,
  enrolmentId: string,
): Promise<void> {
  const participant = await getParticipant(context, course, enrolmentId);
  if (!isEnrolmentActive(participant)) {
    throw new ConflictError(
      'illegal_transition',
      'the enrolment is already cancelled',
    );
  }
  if (hasEnded(course, context.now)) {
    throw new ConflictError(
      'course_ended',
      `the course ended at ${course.end}`,
    );
  }
  await repository.updateEnrolment(context.db, enrolmentId, {
    status: 'cancelled',
  });
  await fillFreeSeats(context, course);
}

export async function cancelMyEnrolment(
  context: UserContext,
  id: string,
  { version }: Decision,
): Promise<MyEnrolment> {
  const enrolment = await getMyEnrolment(context, id);
  const course = await lockCourse(
    context,
    enrolment.course.academyId,
    enrolment.courseId,
  );
  assertCurrentVersion(await getParticipant(context, course, id), version);
  await cancelEnrolment(context, course, id);
  await notifyAcademy(context, 'enrolment_cancelled', course);
  return getMyEnrolment(context, id);
}

export async function listParticipants(
  context: MemberContext,
  courseId: string,
  query: ParticipantQuery,
) {
  const course = await getCourse(context, courseId);
  const page = await repository.listParticipants(context.db, course.id, query);
  return mapPage(page, participant =>
    addParticipantActions(participant, course, context.now),
  );
}

export async function updateParticipant(
  context: MemberContext,
  { id: courseId, enrolmentId }: ParticipantParams,
  { paid, status, version }: ParticipantChanges,
) {
  const course = await lockCourse(context, context.organisation.id, courseId);
  const previous = await getParticipant(context, course, enrolmentId);
  assertCurrentVersion(previous, version);
  await repository.updateEnrolment(context.db, enrolmentId, { paid });
  if (status === 'cancelled') {
    await cancelEnrolment(context, course, enrolmentId);
    await notifyUsers(
      context,
      [previous.userId],
      buildCourseNotification('enrolment_cancelled_by_academy', course),
    );
  }
  const participant = await getParticipant(context, course, enrolmentId);
  return addParticipantActions(participant, course, context.now);
}

export async function deleteParticipant(
  context: MemberContext,
  { id: courseId, enrolmentId }: ParticipantParams,
): Promise<void> {
  const course = await lockCourse(context, context.organisation.id, courseId);
  const participant = await getParticipant(context, course, enrolmentId);
  if (isEnrolmentActive(participant)) {
    throw new ConflictError(
      'illegal_transition',
      `only a cancelled enrolment can be deleted, status is ${participant.status}`,
    );
  }
  await repository.deleteEnrolment(context.db, enrolmentId);
}

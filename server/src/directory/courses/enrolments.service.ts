import { notifyUsers } from '../../accounts/index.js';
import type { Context, MemberContext, UserContext } from '../../context.js';
import {
  ConflictError,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { mapPage } from '../../http/pagination.js';
import { assertCurrentVersion, type Decision } from '../../http/versions.js';
import { normalizePhoneNumber } from '../../shared/phone.js';
import {
  buildCourseNotification,
  notifyAcademy,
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
  NewParticipant,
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

function assertEnrolmentOpen(course: Course, now: Date): void {
  if (hasStarted(course, now)) {
    throw new ConflictError(
      'course_started',
      `enrolment closed at ${course.start}`,
    );
  }
}

/** Takes a free seat of a locked course, or else the end of its waitlist. Returns the id of the enrolment. */
async function takeNextPlace(
  { db, now }: Context,
  course: Course,
  participant: { userId: string } | NewParticipant,
): Promise<string> {
  const { id } = await repository.upsertEnrolment(db, course, participant, {
    status: course.enrolledCount < course.seats ? 'enrolled' : 'waitlisted',
    requestedAt: now,
  });
  await updateEnrolmentCounts(db, course.id);
  return id;
}

async function assertCanEnrol(
  { db, now, userId }: UserContext,
  course: Course,
): Promise<void> {
  assertEnrolmentOpen(course, now);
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
  const { db, userId } = context;
  const { academyId } = requireFound(
    await findPublishedCourse(db, courseId),
    'course',
  );
  const course = await lockCourse(context, academyId, courseId);
  await assertCanEnrol(context, course);
  assertCurrentVersion(course, version);

  const claimedId = await repository.claimGuestEnrolment(db, course.id, userId);
  if (claimedId) {
    return getMyEnrolment(context, claimedId);
  }
  const enrolment = await getMyEnrolment(
    context,
    await takeNextPlace(context, course, { userId }),
  );
  await notifyAcademy(
    context,
    enrolment.status === 'enrolled'
      ? 'enrolment_created'
      : 'enrolment_waitlisted',
    course,
  );
  return enrolment;
}

/** Adds a guest. The phone number is not looked up among the users, which would reveal who has an account. */
export async function addParticipant(
  context: MemberContext,
  courseId: string,
  input: NewParticipant,
) {
  const { db, now, organisation } = context;
  const course = await lockCourse(context, organisation.id, courseId);
  assertEnrolmentOpen(course, now);
  const phone = normalizePhoneNumber(input.phone, organisation.country);
  if (!phone) {
    throw new InvalidFieldError(
      'phone',
      'invalid_phone',
      `phone is not a valid phone number for country ${organisation.country}`,
    );
  }
  if (await repository.hasActiveParticipant(db, course.id, phone)) {
    throw new InvalidFieldError(
      'phone',
      'already_participant',
      'phone belongs to an enrolled or waitlisted participant',
    );
  }
  const id = await takeNextPlace(context, course, { name: input.name, phone });
  return addParticipantActions(
    await getParticipant(context, course, id),
    course,
    now,
  );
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
      previous.userId ? [previous.userId] : [],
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

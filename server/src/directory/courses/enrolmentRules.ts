import { listAllowedActions } from '../../http/allowedActions.js';
import type { Course } from './courses.schemas.js';
import { hasEnded, hasStarted } from './courses.service.js';
import type {
  CourseListing,
  Enrolment,
  MyEnrolment,
  Participant,
} from './enrolments.schemas.js';

export function isEnrolmentActive(
  enrolment: Pick<Enrolment, 'status'> | null | undefined,
): boolean {
  return enrolment?.status === 'enrolled' || enrolment?.status === 'waitlisted';
}

/** No waitlisted participant is promoted once the course has ended. */
function getWaitlistPosition(
  { waitlistPosition }: Pick<Enrolment, 'waitlistPosition'>,
  course: Course,
  now: Date,
): number | null {
  return hasEnded(course, now) ? null : waitlistPosition;
}

function canCancelEnrolment(
  enrolment: Pick<Enrolment, 'status'>,
  course: Course,
  now: Date,
): boolean {
  return isEnrolmentActive(enrolment) && !hasEnded(course, now);
}

export function addParticipantActions(
  participant: Participant,
  course: Course,
  now: Date,
) {
  const allowedActions = listAllowedActions({
    cancel: canCancelEnrolment(participant, course, now),
    delete: !isEnrolmentActive(participant),
  });
  return {
    ...participant,
    waitlistPosition: getWaitlistPosition(participant, course, now),
    allowedActions,
  };
}

function listOwnActions(enrolment: Enrolment, course: Course, now: Date) {
  return listAllowedActions({
    cancel: canCancelEnrolment(enrolment, course, now),
  });
}

export function addMyEnrolmentActions(enrolment: MyEnrolment, now: Date) {
  return {
    ...enrolment,
    waitlistPosition: getWaitlistPosition(enrolment, enrolment.course, now),
    allowedActions: listOwnActions(enrolment, enrolment.course, now),
  };
}

export function addListingActions(
  { enrolment, ...course }: CourseListing,
  now: Date,
) {
  return {
    ...course,
    enrolment: enrolment && {
      ...enrolment,
      waitlistPosition: getWaitlistPosition(enrolment, course, now),
      allowedActions: listOwnActions(enrolment, course, now),
    },
    allowedActions: listAllowedActions({
      enrol: !hasStarted(course, now) && !isEnrolmentActive(enrolment),
    }),
  };
}

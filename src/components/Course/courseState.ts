import type {
  Course,
  CourseListing,
  Enrolment,
} from '../../services/api/generated';

export type CourseState = 'open' | 'full' | 'running' | 'ended';

export function getCourseState(course: Course, now: number): CourseState {
  if (Date.parse(course.end) <= now) {
    return 'ended';
  }
  if (Date.parse(course.start) <= now) {
    return 'running';
  }
  return course.enrolledCount < course.seats ? 'open' : 'full';
}

/** Returns the viewer's enrolment unless it is cancelled. */
export function getActiveEnrolment({
  enrolment,
}: CourseListing): Enrolment | null {
  return enrolment?.status === 'cancelled' ? null : enrolment;
}

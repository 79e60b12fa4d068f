import type {
  Course,
  Enrolment,
  EnrolmentStatus,
} from '../../services/api/generated';
import type { Tone } from '../../styles';
import { i18n } from '../../utils/language/i18n';
import { StatusBadge } from '../common';
import { getCourseState, type CourseState } from './courseState';

const COURSE_TONES: Record<CourseState, Tone> = {
  open: 'info',
  full: 'warning',
  running: 'success',
  ended: 'neutral',
};

const ENROLMENT_TONES: Record<EnrolmentStatus, Tone> = {
  enrolled: 'success',
  waitlisted: 'warning',
  cancelled: 'neutral',
};

export interface CourseViewProps {
  course: Course;
  /** The viewer's enrolment, whose status is shown in place of the course's. */
  enrolment?: Enrolment | null;
}

/** Nobody is shown as waiting for a course that has ended. */
export function getCourseStatus({ course, enrolment }: CourseViewProps): {
  tone: Tone;
  label: string;
} {
  const state = getCourseState(course, Date.now());
  if (!enrolment || (enrolment.status === 'waitlisted' && state === 'ended')) {
    return {
      tone: COURSE_TONES[state],
      label: i18n.t(`academy.states.${state}`),
    };
  }
  return {
    tone: ENROLMENT_TONES[enrolment.status],
    label: i18n.t(`academy.statuses.${enrolment.status}`),
  };
}

export function CourseBadge(props: CourseViewProps) {
  return <StatusBadge {...getCourseStatus(props)} />;
}

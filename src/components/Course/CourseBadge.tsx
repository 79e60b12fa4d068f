import { useTranslation } from 'react-i18next';
import type {
  Course,
  Enrolment,
  EnrolmentStatus,
} from '../../services/api/generated';
import type { Tone } from '../../styles';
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

export function CourseBadge({ course, enrolment }: CourseViewProps) {
  const { t } = useTranslation();
  if (enrolment) {
    const { status } = enrolment;
    return (
      <StatusBadge
        tone={ENROLMENT_TONES[status]}
        label={t(`academy.statuses.${status}`)}
      />
    );
  }
  const state = getCourseState(course, Date.now());
  return (
    <StatusBadge
      tone={COURSE_TONES[state]}
      label={t(`academy.states.${state}`)}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useMembership } from '../../contexts/SessionContext';
import { tones } from '../../styles';
import { joinDetails } from '../../utils/text';
import { DenseRow } from '../common';
import { getCourseStatus, type CourseViewProps } from './CourseBadge';
import { formatCourseDates, formatCourseFee } from './courseText';

export function CourseRow({
  course,
  enrolment,
  onPress,
}: CourseViewProps & { onPress(): void }) {
  const { t } = useTranslation();
  const isOwnCourse = useMembership()?.orgId === course.academyId;
  const { tone, label } = getCourseStatus({ course, enrolment });
  const { enrolledCount, seats } = course;
  const position = enrolment?.waitlistPosition;
  return (
    <DenseRow
      title={course.title}
      subtitle={joinDetails(
        formatCourseDates(course),
        isOwnCourse
          ? t('academy.seatCount', { enrolledCount, seats })
          : course.academyName,
      )}
      value={joinDetails(
        formatCourseFee(course, enrolment),
        enrolment?.paid && t('academy.paid'),
      )}
      caption={joinDetails(
        label,
        position ? t('academy.positionNumber', { position }) : undefined,
      )}
      captionColor={tones[tone].text}
      onPress={onPress}
    />
  );
}

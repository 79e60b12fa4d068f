import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/text';
import { Card, Divider, InfoRow } from '../common';
import type { CourseViewProps } from './CourseBadge';
import { CourseHeading } from './CourseHeading';
import { formatCourseDates, formatCourseFee } from './courseText';
import { SeatsBar } from './SeatsBar';

export function CourseCard({
  course,
  enrolment,
  onPress,
}: CourseViewProps & { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <CourseHeading course={course} enrolment={enrolment} />
      <Divider />
      <InfoRow
        icon="calendar-outline"
        label={t('common.date')}
        value={formatCourseDates(course)}
      />
      <InfoRow
        icon="cash-outline"
        label={t('academy.fee')}
        value={joinDetails(
          formatCourseFee(course),
          enrolment?.paid && t('academy.paid'),
        )}
      />
      <InfoRow
        icon="hourglass-outline"
        label={t('academy.waitlistPosition')}
        value={enrolment?.waitlistPosition?.toString()}
        valueColor="warning"
      />
      {!enrolment && <SeatsBar course={course} />}
    </Card>
  );
}

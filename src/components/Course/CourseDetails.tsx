import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/text';
import { Card, Divider, ExpandableText, InfoRow, TitledCard } from '../common';
import type { CourseViewProps } from './CourseBadge';
import { CourseHeading } from './CourseHeading';
import { formatCourseFee, formatCourseInstant } from './courseText';
import { SeatsBar } from './SeatsBar';

export function CourseDetails({ course, enrolment }: CourseViewProps) {
  const { t } = useTranslation();
  const { start, end, timeZone } = course;
  return (
    <>
      <Card>
        <CourseHeading course={course} enrolment={enrolment} />
        <Divider />
        <InfoRow
          icon="calendar-outline"
          label={t('academy.starts')}
          value={formatCourseInstant(start, timeZone)}
        />
        <InfoRow
          icon="flag-outline"
          label={t('academy.ends')}
          value={formatCourseInstant(end, timeZone)}
        />
        <InfoRow
          icon="location-outline"
          label={t('academy.venue')}
          value={course.venue}
        />
        <InfoRow
          icon="cash-outline"
          label={t('academy.fee')}
          value={joinDetails(
            formatCourseFee(course, enrolment),
            enrolment?.paid && t('academy.paid'),
          )}
        />
        <SeatsBar course={course} />
      </Card>
      {course.description ? (
        <TitledCard title={t('academy.about')}>
          <ExpandableText text={course.description} collapsedLineCount={10} />
        </TitledCard>
      ) : null}
    </>
  );
}

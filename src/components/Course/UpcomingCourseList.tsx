import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListOpenCoursesPages } from '../../services/api/generatedPages';
import { useRefetchOnFocus } from '../../shared/hooks/useRefetchOnFocus';
import { PagedList } from '../common';
import { CourseRow } from './CourseRow';
import { getActiveEnrolment } from './courseState';

interface UpcomingCourseListProps {
  academyId?: string;
  /** The user's country by default. */
  country?: string;
}

/** The courses that are open for enrolment, at one academy or in one country. */
export function UpcomingCourseList({
  academyId,
  country,
}: UpcomingCourseListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const coursesQuery = useListOpenCoursesPages({
    academyId,
    country,
  });
  useRefetchOnFocus(coursesQuery.refetch);
  return (
    <PagedList
      query={coursesQuery}
      isDense
      renderItem={course => (
        <CourseRow
          course={course}
          enrolment={getActiveEnrolment(course)}
          onPress={() =>
            navigation.navigate('CourseDetail', { courseId: course.id })
          }
        />
      )}
      emptyState={{
        icon: 'school-outline',
        message: t('academy.noOpenCourses'),
      }}
    />
  );
}

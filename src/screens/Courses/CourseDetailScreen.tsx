import { useTranslation } from 'react-i18next';
import { QueryView, Screen, ScrollContent } from '../../components/common';
import { CourseDetails } from '../../components/Course/CourseDetails';
import { getActiveEnrolment } from '../../components/Course/courseState';
import type { RootScreenProps } from '../../routes/types';
import { useGetCourseListingQuery } from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { AcademyContactCard } from './components/AcademyContactCard';
import { EnrolmentActions } from './components/EnrolmentActions';
import { EnrolmentMenu } from './components/EnrolmentMenu';

export function CourseDetailScreen({ route }: RootScreenProps<'CourseDetail'>) {
  const { t } = useTranslation();
  const courseQuery = useGetCourseListingQuery({ id: route.params.courseId });
  const listing = getAccessibleData(courseQuery);
  return (
    <Screen
      title={t('academy.course')}
      actions={
        listing?.enrolment && (
          <EnrolmentMenu title={listing.title} enrolment={listing.enrolment} />
        )
      }
    >
      <QueryView query={courseQuery}>
        {course => (
          <>
            <ScrollContent onRefresh={courseQuery.refetch}>
              <CourseDetails
                course={course}
                enrolment={getActiveEnrolment(course)}
              />
              <AcademyContactCard course={course} />
            </ScrollContent>
            <EnrolmentActions course={course} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

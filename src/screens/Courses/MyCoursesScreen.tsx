import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen, type ButtonProps } from '../../components/common';
import { CourseRow } from '../../components/Course/CourseRow';
import { PeriodToolbar } from '../../components/Course/PeriodToolbar';
import type { RootScreenProps } from '../../routes/types';
import type { CoursePeriod } from '../../services/api/generated';
import { useListMyEnrolmentsPages } from '../../services/api/generatedPages';

export function MyCoursesScreen({ navigation }: RootScreenProps<'MyCourses'>) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<CoursePeriod>('upcoming');
  const enrolmentsQuery = useListMyEnrolmentsPages({
    period,
  });
  const findAction: ButtonProps = {
    icon: 'search-outline',
    label: t('academy.findCourse'),
    onPress: () => navigation.navigate('AcademyCourses', {}),
  };
  return (
    <Screen title={t('academy.myCourses')}>
      <PeriodToolbar value={period} onChange={setPeriod} />
      <PagedList
        query={enrolmentsQuery}
        isDense
        renderItem={enrolment => (
          <CourseRow
            course={enrolment.course}
            enrolment={enrolment}
            onPress={() =>
              navigation.navigate('CourseDetail', {
                courseId: enrolment.courseId,
              })
            }
          />
        )}
        mainAction={findAction}
        emptyState={{
          icon: 'school-outline',
          message: t(`academy.noEnrolments.${period}`),
        }}
      />
    </Screen>
  );
}

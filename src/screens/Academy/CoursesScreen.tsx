import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/common';
import { CourseRow } from '../../components/Course/CourseRow';
import { PeriodToolbar } from '../../components/Course/PeriodToolbar';
import { PublishPrompt } from '../../components/Organisation/PublishPrompt';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useOrganisation } from '../../contexts/SessionContext';
import type { CoursePeriod } from '../../services/api/generated';
import { useListCoursesPages } from '../../services/api/generatedPages';

export function CoursesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: organisationId } = useOrganisation();
  const [period, setPeriod] = useState<CoursePeriod>('upcoming');
  const coursesQuery = useListCoursesPages({
    organisationId,
    period,
  });
  const createAction = {
    label: t('academy.newCourse'),
    onPress: () => navigation.navigate('CourseForm', {}),
  };
  return (
    <TabScreen title={t('navigation.tabs.Courses')}>
      <PublishPrompt />
      <PeriodToolbar value={period} onChange={setPeriod} />
      <PagedList
        query={coursesQuery}
        isDense
        renderItem={course => (
          <CourseRow
            course={course}
            onPress={() =>
              navigation.navigate('CourseManagement', { courseId: course.id })
            }
          />
        )}
        mainAction={createAction}
        emptyState={{
          icon: 'school-outline',
          message: t(`academy.noCourses.${period}`),
        }}
      />
    </TabScreen>
  );
}

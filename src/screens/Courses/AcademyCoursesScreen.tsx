import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { UpcomingCourseList } from '../../components/Course/UpcomingCourseList';
import type { RootScreenProps } from '../../routes/types';

export function AcademyCoursesScreen({
  route,
}: RootScreenProps<'AcademyCourses'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('academy.upcomingCourses')}>
      <UpcomingCourseList academyId={route.params.academyId} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { BottomSheet, ListRow, PagedList } from '../../../components/common';
import { formatCourseDates } from '../../../components/Course/courseText';
import type { Course } from '../../../services/api/generated';
import type { PagedQuery } from '../../../services/api/usePagedQuery';

interface CourseSheetProps {
  query: PagedQuery<Course>;
  courseId: string | undefined;
  onSelect(courseId: string): void;
  onClose(): void;
}

export function CourseSheet({
  query,
  courseId,
  onSelect,
  onClose,
}: CourseSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('academy.upcomingCourses')} hasList onClose={onClose}>
      <PagedList
        query={query}
        renderItem={course => (
          <ListRow
            title={course.title}
            subtitle={formatCourseDates(course)}
            isSelected={course.id === courseId}
            onPress={() => {
              onClose();
              onSelect(course.id);
            }}
          />
        )}
        emptyState={{
          icon: 'school-outline',
          message: t('academy.noCourses.upcoming'),
        }}
      />
    </BottomSheet>
  );
}

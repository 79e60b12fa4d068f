import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  QueryView,
  Screen,
  ScrollContent,
  TabStrip,
} from '../../components/common';
import { CourseDetails } from '../../components/Course/CourseDetails';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetCourseQuery } from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { CourseActions } from './components/CourseActions';
import { ParticipantList } from './components/ParticipantList';
import { useParticipants } from './components/useParticipants';

const TABS = ['details', 'enrolments'] as const;

export function CourseManagementScreen({
  route,
}: RootScreenProps<'CourseManagement'>) {
  const { t } = useTranslation();
  const { courseId, enrolmentStatus } = route.params;
  const courseQuery = useGetCourseQuery({
    organisationId: useOrganisation().id,
    id: courseId,
  });
  const participants = useParticipants(courseId, enrolmentStatus);
  const [tab, setTab] = useState<(typeof TABS)[number]>(
    enrolmentStatus ? 'enrolments' : 'details',
  );
  const loadedCourse = getAccessibleData(courseQuery);
  return (
    <Screen
      title={t('academy.course')}
      subtitle={loadedCourse?.title}
      actions={loadedCourse && <CourseActions course={loadedCourse} />}
    >
      <TabStrip
        options={TABS.map(value => ({
          value,
          label: t(`academy.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
      <QueryView query={courseQuery}>
        {course =>
          tab === 'details' ? (
            <ScrollContent onRefresh={courseQuery.refetch}>
              <CourseDetails course={course} />
            </ScrollContent>
          ) : (
            <ParticipantList course={course} participants={participants} />
          )
        }
      </QueryView>
    </Screen>
  );
}

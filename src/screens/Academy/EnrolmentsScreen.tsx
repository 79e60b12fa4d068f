import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  PickerBox,
  QueryView,
  Toolbar,
} from '../../components/common';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useOrganisation } from '../../contexts/SessionContext';
import type { Course } from '../../services/api/generated';
import { useListCoursesPages } from '../../services/api/generatedPages';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { CourseSheet } from './components/CourseSheet';
import { ParticipantList } from './components/ParticipantList';
import { useParticipants } from './components/useParticipants';
import { useParticipantSharing } from './components/useParticipantSharing';

function CourseParticipants({ course }: { course: Course }) {
  const participants = useParticipants(course.id);
  return <ParticipantList course={course} participants={participants} />;
}

/** Selects the next upcoming course by default. CourseManagementScreen lists the participants of a past course. */
export function EnrolmentsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: organisationId } = useOrganisation();
  const coursesQuery = useListCoursesPages({
    organisationId,
    period: 'upcoming',
  });
  const [selectedCourseId, setSelectedCourseId] = useState<string>();
  const shareParticipants = useParticipantSharing();
  const courseSheet = useDisclosure();
  const courses = coursesQuery.items;
  const course =
    courses?.find(({ id }) => id === selectedCourseId) ?? courses?.[0];

  function renderContent() {
    if (!course) {
      return (
        <EmptyState
          icon="people-outline"
          message={t('academy.noCourses.upcoming')}
          action={{
            label: t('academy.newCourse'),
            onPress: () => navigation.navigate('CourseForm', {}),
          }}
        />
      );
    }
    return (
      <>
        <Toolbar>
          <PickerBox
            label={t('academy.course')}
            text={course.title}
            onPress={courseSheet.open}
          />
        </Toolbar>
        <CourseParticipants key={course.id} course={course} />
      </>
    );
  }

  return (
    <TabScreen
      title={t('navigation.tabs.Enrolments')}
      actions={
        course && (
          <IconButton
            icon="share-social-outline"
            color="text"
            label={t('academy.shareParticipants')}
            onPress={() => shareParticipants(course)}
          />
        )
      }
    >
      <QueryView query={{ ...coursesQuery, currentData: courses }}>
        {renderContent}
      </QueryView>
      {courseSheet.isOpen && (
        <CourseSheet
          query={coursesQuery}
          courseId={course?.id}
          onSelect={setSelectedCourseId}
          onClose={courseSheet.close}
        />
      )}
    </TabScreen>
  );
}

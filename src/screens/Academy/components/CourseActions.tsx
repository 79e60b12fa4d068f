import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuButton } from '../../../components/common';
import { getCourseState } from '../../../components/Course/courseState';
import {
  useDeleteCourseMutation,
  type Course,
} from '../../../services/api/generated';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { useParticipantSharing } from './useParticipantSharing';

export function CourseActions({ course }: { course: Course }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useDeletion();
  const shareParticipants = useParticipantSharing();
  const [deleteCourse] = useDeleteCourseMutation();
  const { id, academyId, title } = course;

  function handleDelete() {
    const notifiesPeople =
      course.enrolledCount > 0 &&
      getCourseState(course, Date.now()) !== 'ended';
    return confirmDeletion({
      title: t('academy.deleteCourse'),
      message: t(
        notifiesPeople
          ? 'academy.deleteAndNotifyMessage'
          : 'academy.deleteCourseMessage',
        { title },
      ),
      async run() {
        await deleteCourse({ organisationId: academyId, id }).unwrap();
        navigation.goBack();
      },
      successMessage: t('academy.courseDeleted'),
    });
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('academy.editCourse')}
        onPress={() => navigation.navigate('CourseForm', { courseId: id })}
      />
      <MenuButton
        title={title}
        items={[
          {
            icon: 'share-social-outline',
            title: t('academy.shareParticipants'),
            onPress: () => shareParticipants(course),
          },
          {
            icon: 'copy-outline',
            title: t('academy.repeatCourse'),
            onPress: () =>
              navigation.navigate('CourseForm', { templateId: id }),
          },
          {
            icon: 'trash-outline',
            title: t('academy.deleteCourse'),
            isDestructive: true,
            onPress: handleDelete,
          },
        ]}
      />
    </>
  );
}

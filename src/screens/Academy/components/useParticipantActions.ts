import { useTranslation } from 'react-i18next';
import {
  useDeleteCourseParticipantMutation,
  useUpdateCourseParticipantMutation,
  type Course,
  type CourseParticipant,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

export function useParticipantActions(
  course: Course,
  participant: CourseParticipant,
) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [updateParticipant] = useUpdateCourseParticipantMutation();
  const [deleteParticipant] = useDeleteCourseParticipantMutation();
  const ids = {
    organisationId: course.academyId,
    id: course.id,
    enrolmentId: participant.id,
  };
  const name = participant.displayName;

  return {
    setPaid: (paid: boolean) =>
      runAction({
        run: () => updateParticipant({ ...ids, body: { paid } }).unwrap(),
        successMessage: t('common.saved'),
      }),
    cancelEnrolment: () =>
      runAction({
        confirmation: {
          title: t('academy.cancelEnrolment'),
          message: t('academy.cancelParticipantMessage', { name }),
          confirmLabel: t('academy.cancelEnrolment'),
          isDestructive: true,
        },
        run: () =>
          updateParticipant({ ...ids, body: { status: 'cancelled' } }).unwrap(),
        successMessage: t('academy.enrolmentCancelled'),
      }),
    deleteEnrolment: () =>
      runAction({
        confirmation: {
          title: t('academy.deleteEnrolment'),
          message: t('academy.deleteEnrolmentMessage', { name }),
          confirmLabel: t('common.delete'),
          isDestructive: true,
        },
        run: () => deleteParticipant(ids).unwrap(),
        successMessage: t('academy.enrolmentDeleted'),
      }),
  };
}

import { useTranslation } from 'react-i18next';
import {
  useDeleteCourseParticipantMutation,
  useUpdateCourseParticipantMutation,
  type Course,
  type CourseParticipant,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { formatUserName } from '../../../utils/userNames';

export function useParticipantActions(
  course: Course,
  participant: CourseParticipant,
) {
  const { t } = useTranslation();
  const runAction = useAction();
  const confirmDeletion = useDeletion();
  const [updateParticipant] = useUpdateCourseParticipantMutation();
  const [deleteParticipant] = useDeleteCourseParticipantMutation();
  const ids = {
    organisationId: course.academyId,
    id: course.id,
    enrolmentId: participant.id,
  };
  const name = formatUserName(participant.displayName);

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
          message: t(
            participant.userId === null
              ? 'academy.cancelGuestMessage'
              : 'academy.cancelParticipantMessage',
            { name },
          ),
          confirmLabel: t('academy.cancelEnrolment'),
          isDestructive: true,
        },
        run: () =>
          updateParticipant({
            ...ids,
            body: { status: 'cancelled', version: participant.version },
          }).unwrap(),
        successMessage: t('academy.enrolmentCancelled'),
      }),
    deleteEnrolment: () =>
      confirmDeletion({
        title: t('academy.deleteEnrolment'),
        message: t('academy.deleteEnrolmentMessage', { name }),
        run: () => deleteParticipant(ids).unwrap(),
        successMessage: t('academy.enrolmentDeleted'),
      }),
  };
}

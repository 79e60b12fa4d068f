import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/common';
import {
  useCancelMyEnrolmentMutation,
  type Enrolment,
} from '../../../services/api/generated';
import { createIdempotencyHeader } from '../../../services/api/idempotency';
import { useAction } from '../../../shared/hooks/useAction';

interface EnrolmentMenuProps {
  /** The course's title. */
  title: string;
  enrolment: Enrolment;
}

export function EnrolmentMenu({ title, enrolment }: EnrolmentMenuProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [cancelEnrolment] = useCancelMyEnrolmentMutation();
  const cancelLabel = t(
    enrolment.status === 'enrolled'
      ? 'academy.cancelEnrolment'
      : 'academy.leaveWaitlist',
  );

  function handleCancel() {
    return runAction({
      confirmation: {
        title: cancelLabel,
        message: t('academy.cancelOwnMessage', { title }),
        confirmLabel: cancelLabel,
        isDestructive: true,
      },
      run: () =>
        cancelEnrolment({
          ...createIdempotencyHeader(),
          id: enrolment.id,
          body: { version: enrolment.version },
        }).unwrap(),
      successMessage: t('academy.enrolmentCancelled'),
    });
  }

  return (
    <MenuButton
      title={title}
      items={[
        enrolment.allowedActions.includes('cancel') && {
          icon: 'close-circle-outline',
          title: cancelLabel,
          isDestructive: true,
          onPress: handleCancel,
        },
      ]}
    />
  );
}

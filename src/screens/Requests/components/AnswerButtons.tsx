import { useTranslation } from 'react-i18next';
import { Button, Columns } from '../../../components/common';
import {
  useDeclineBookingRequestMutation,
  type BookingRequest,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

interface AnswerButtonsProps {
  request: BookingRequest;
  /** "Accept" by default. */
  acceptLabel?: string;
  onAccept(): unknown;
  onDeclined?(): void;
}

export function AnswerButtons({
  request,
  acceptLabel,
  onAccept,
  onDeclined,
}: AnswerButtonsProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [declineRequest] = useDeclineBookingRequestMutation();
  const { id, clinicId, proposedSlot, version } = request;

  function handleDecline() {
    return runAction({
      run: () =>
        declineRequest({ organisationId: clinicId, id, body: { version } })
          .unwrap()
          .then(onDeclined),
      successMessage: t('requests.declined'),
    });
  }

  return (
    <Columns>
      <Button
        variant="outline"
        label={t('common.decline')}
        onPress={handleDecline}
      />
      {proposedSlot && (
        <Button label={acceptLabel ?? t('common.accept')} onPress={onAccept} />
      )}
    </Columns>
  );
}

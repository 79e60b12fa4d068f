import { useTranslation } from 'react-i18next';
import { Button, Columns } from '../../../components/common';
import { useToast } from '../../../contexts/ToastContext';
import {
  useDeclineBookingRequestMutation,
  type AvailableSlot,
  type BookingRequest,
} from '../../../services/api/generated';
import { isApiError } from '../../../services/axios/apiError';
import { useAction } from '../../../shared/hooks/useAction';
import { useRequestAcceptance } from './useRequestAcceptance';

interface AnswerButtonsProps {
  request: BookingRequest;
  timeZone: string;
  /** The record to book; null creates one. */
  patientId: string | null;
  onAnswered?(): void;
}

function isSlotUnavailable(error: unknown): boolean {
  return (
    isApiError(error) &&
    (error.code === 'appointment_conflict' ||
      error.errors?.[0]?.code === 'in_past')
  );
}

export function AnswerButtons({
  request,
  timeZone,
  patientId,
  onAnswered,
}: AnswerButtonsProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const showToast = useToast();
  const acceptRequest = useRequestAcceptance(request, timeZone);
  const [declineRequest] = useDeclineBookingRequestMutation();
  const { id, clinicId, proposedSlot, version } = request;

  async function acceptSlot({
    dentistUserId,
    start,
    durationMin,
  }: AvailableSlot) {
    try {
      await acceptRequest({
        dentistUserId,
        start,
        durationMin,
        patientId,
        version,
      });
      onAnswered?.();
    } catch (error) {
      if (!isSlotUnavailable(error)) {
        throw error;
      }
      // A rejected write also refetches the request, which brings a new proposal.
      showToast(t('requests.slotTaken'), 'warning');
    }
  }

  function handleDecline() {
    return runAction({
      run: () =>
        declineRequest({ organisationId: clinicId, id, body: { version } })
          .unwrap()
          .then(onAnswered),
      successMessage: t('requests.declined'),
    });
  }

  return (
    <Columns>
      {proposedSlot && (
        <Button
          label={t('common.accept')}
          onPress={() => runAction({ run: () => acceptSlot(proposedSlot) })}
        />
      )}
      <Button
        variant="outline"
        label={t('common.decline')}
        onPress={handleDecline}
      />
    </Columns>
  );
}

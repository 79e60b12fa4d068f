import { useTranslation } from 'react-i18next';
import { useToast } from '../../../contexts/ToastContext';
import {
  useAcceptBookingRequestMutation,
  type AcceptBookingRequestApiArg,
  type AvailableSlot,
  type BookingRequest,
} from '../../../services/api/generated';
import type { IdempotencyHeader } from '../../../services/api/idempotency';
import { isApiError } from '../../../services/axios/apiError';
import { useAction } from '../../../shared/hooks/useAction';
import { formatInstantDateTime } from '../../../utils/dates';
import {
  formatPatientNames,
  getAcceptedPatientId,
  type FileChoices,
} from './fileChoices';

type SlotChoice = Pick<
  AcceptBookingRequestApiArg['body'],
  'dentistUserId' | 'start' | 'durationMin' | 'version'
>;

function isSlotUnavailable(error: unknown): boolean {
  return (
    isApiError(error) &&
    (error.code === 'appointment_conflict' ||
      error.errors?.[0]?.code === 'in_past')
  );
}

export function useRequestAcceptance(
  request: BookingRequest,
  timeZone: string,
  onAccepted?: () => void,
) {
  const { t } = useTranslation();
  const showToast = useToast();
  const runAction = useAction();
  const [acceptRequest] = useAcceptBookingRequestMutation();

  /** Shows the booked time in a toast, and rejects on failure. */
  async function acceptSlot(
    slot: SlotChoice,
    choices: FileChoices,
    idempotency?: IdempotencyHeader,
  ) {
    const companions = request.companions.map(person => ({
      id: person.id,
      patientId: getAcceptedPatientId(person, choices),
    }));
    const { patientName, start } = await acceptRequest({
      organisationId: request.clinicId,
      id: request.id,
      ...idempotency,
      body: {
        ...slot,
        patientId: getAcceptedPatientId(request, choices),
        companions,
      },
    }).unwrap();
    const dateTime = formatInstantDateTime(start, timeZone);
    showToast(
      companions.length > 0
        ? t('requests.familyAccepted', {
            names: formatPatientNames(request),
            dateTime,
          })
        : t('requests.accepted', { name: patientName, dateTime }),
    );
    onAccepted?.();
  }

  async function acceptProposedSlot(
    { dentistUserId, start, durationMin }: AvailableSlot,
    choices: FileChoices,
  ) {
    try {
      await acceptSlot(
        { dentistUserId, start, durationMin, version: request.version },
        choices,
      );
    } catch (error) {
      if (!isSlotUnavailable(error)) {
        throw error;
      }
      // A rejected write also refetches the request, which brings a new proposal.
      showToast(t('requests.slotTaken'), 'warning');
    }
  }

  /** Reports its own outcome, and never rejects. */
  async function acceptProposal(choices: FileChoices) {
    const { proposedSlot } = request;
    if (proposedSlot) {
      await runAction({ run: () => acceptProposedSlot(proposedSlot, choices) });
    }
  }

  return { acceptSlot, acceptProposal };
}

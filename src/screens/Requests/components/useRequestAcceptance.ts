import { useTranslation } from 'react-i18next';
import { useToast } from '../../../contexts/ToastContext';
import {
  useAcceptBookingRequestMutation,
  type AcceptBookingRequestApiArg,
  type BookingRequest,
} from '../../../services/api/generated';
import type { IdempotencyHeader } from '../../../services/api/idempotency';
import { formatInstantDateTime } from '../../../utils/dates';

type Acceptance = AcceptBookingRequestApiArg['body'];

/** Returns a function that accepts `request` and shows the booked time in a toast. It rejects on failure. */
export function useRequestAcceptance(
  { id, clinicId }: BookingRequest,
  timeZone: string,
) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [acceptRequest] = useAcceptBookingRequestMutation();

  return async (body: Acceptance, idempotency?: IdempotencyHeader) => {
    const { patientName, start } = await acceptRequest({
      organisationId: clinicId,
      id,
      ...idempotency,
      body,
    }).unwrap();
    showToast(
      t('requests.accepted', {
        name: patientName,
        dateTime: formatInstantDateTime(start, timeZone),
      }),
    );
  };
}

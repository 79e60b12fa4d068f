import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/SessionContext';
import type {
  BookingRequestStatus,
  MyBookingRequest,
} from '../../services/api/generated';
import type { Tone } from '../../styles';
import { joinDetails } from '../../utils/text';
import { Avatar, ListRow, StatusBadge } from '../common';
import { ChangeRequestSheet } from './ChangeRequestSheet';
import { MyRequestSheet } from './MyRequestSheet';
import { formatPreferredTime } from './preference';

const STATUS_TONES: Record<BookingRequestStatus, Tone> = {
  requested: 'warning',
  confirmed: 'success',
  declined: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
};

export function MyRequestRow({ request }: { request: MyBookingRequest }) {
  const { t } = useTranslation();
  const { displayName } = useAccount();
  const [openSheet, setOpenSheet] = useState<'details' | 'change'>();
  const { status, clinic } = request;
  const name = request.dependantName ?? displayName;

  function closeSheet() {
    setOpenSheet(undefined);
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(
          formatPreferredTime(request, clinic.timeZone),
          request.reason,
        )}
        maxLineCount={2}
        trailing={
          <StatusBadge
            label={t(`patientView.requestStatuses.${status}`)}
            tone={STATUS_TONES[status]}
          />
        }
        onPress={() => setOpenSheet('details')}
      />
      {openSheet === 'details' && (
        <MyRequestSheet
          request={request}
          onChange={() => setOpenSheet('change')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'change' && (
        <ChangeRequestSheet request={request} onClose={closeSheet} />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/SessionContext';
import type { MyBookingRequest } from '../../services/api/generated';
import { tones } from '../../styles';
import { joinDetails } from '../../utils/text';
import { DenseRow } from '../common';
import { formatFamilyNames } from '../Family/familyMembers';
import { ChangeRequestSheet } from './ChangeRequestSheet';
import { MyRequestSheet } from './MyRequestSheet';
import { formatRequestTime } from './preference';
import { REQUEST_TONES } from './requestTones';

export function MyRequestRow({ request }: { request: MyBookingRequest }) {
  const { t } = useTranslation();
  const { displayName } = useAccount();
  const [openSheet, setOpenSheet] = useState<'details' | 'change'>();
  const { status, clinic } = request;
  const names = [request, ...request.companions].map(
    person => person.dependantName ?? displayName,
  );

  function closeSheet() {
    setOpenSheet(undefined);
  }

  return (
    <>
      <DenseRow
        icon={names.length > 1 ? 'people-outline' : 'person-outline'}
        title={formatFamilyNames(names)}
        subtitle={joinDetails(
          formatRequestTime(request, clinic.timeZone),
          request.movedAppointmentId === null
            ? request.reason
            : t('requests.move'),
        )}
        caption={t(`patientView.requestStatuses.${status}`)}
        captionColor={tones[REQUEST_TONES[status]].text}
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

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatRequestTime } from '../../../components/BookingRequest/preference';
import { REQUEST_TONES } from '../../../components/BookingRequest/requestTones';
import { DenseRow, PagedList } from '../../../components/common';
import { CallIcon } from '../../../components/Contact/CallIcon';
import { useOrganisation } from '../../../contexts/SessionContext';
import type {
  BookingRequest,
  BookingRequestState,
} from '../../../services/api/generated';
import { useListBookingRequestsPages } from '../../../services/api/generatedPages';
import { tones } from '../../../styles';
import { joinDetails } from '../../../utils/text';
import { formatPatientNames } from './fileChoices';
import { RequestCard } from './RequestCard';

function ClosedRequestRow({ request }: { request: BookingRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useOrganisation();
  const { id, status, requesterName, requesterPhone } = request;
  return (
    <DenseRow
      title={formatPatientNames(request)}
      subtitle={joinDetails(
        formatRequestTime(request, timeZone),
        request.movedAppointmentId === null
          ? request.reason
          : t('requests.move'),
      )}
      caption={t(`patientView.requestStatuses.${status}`)}
      captionColor={tones[REQUEST_TONES[status]].text}
      action={<CallIcon phone={requesterPhone} name={requesterName} />}
      onPress={() => navigation.navigate('Request', { id })}
    />
  );
}

export function RequestList({ state }: { state: BookingRequestState }) {
  const { t } = useTranslation();
  const requestsQuery = useListBookingRequestsPages({
    organisationId: useOrganisation().id,
    state,
  });
  const isClosed = state === 'closed';
  return (
    <PagedList
      query={requestsQuery}
      isDense={isClosed}
      renderItem={request =>
        isClosed ? (
          <ClosedRequestRow request={request} />
        ) : (
          <RequestCard request={request} />
        )
      }
      emptyState={{
        icon: 'mail-open-outline',
        message: isClosed ? t('requests.noClosed') : t('requests.empty'),
      }}
    />
  );
}

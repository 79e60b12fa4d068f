import { useTranslation } from 'react-i18next';
import { REQUEST_TONES } from '../../components/BookingRequest/requestTones';
import {
  Banner,
  Button,
  Card,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/common';
import { ContactButtons } from '../../components/Contact/ContactButtons';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetBookingRequestQuery,
  type BookingRequest,
} from '../../services/api/generated';
import { formatPatientNames } from './components/fileChoices';
import { RequestCard } from './components/RequestCard';
import { RequestSummary } from './components/RequestSummary';

/** One request, pending or closed. */
export function RequestScreen({
  navigation,
  route,
}: RootScreenProps<'Request'>) {
  const { t } = useTranslation();
  const { id: organisationId, name } = useOrganisation();
  const requestQuery = useGetBookingRequestQuery({
    organisationId,
    id: route.params.id,
  });

  function renderRequest(request: BookingRequest) {
    const { status, requesterPhone } = request;
    const appointmentId = request.appointmentId ?? request.movedAppointmentId;
    if (status === 'requested') {
      return <RequestCard request={request} />;
    }
    return (
      <Card>
        <RequestSummary request={request} />
        <Banner
          tone={REQUEST_TONES[status]}
          message={t(`requests.outcomes.${status}`, {
            name: formatPatientNames(request),
          })}
        />
        {requesterPhone !== null && <ContactButtons phone={requesterPhone} />}
        {appointmentId !== null && (
          <Button
            label={t('requests.openAppointment')}
            onPress={() =>
              navigation.navigate('Appointment', { appointmentId })
            }
          />
        )}
      </Card>
    );
  }

  return (
    <Screen title={t('patientView.bookingRequest')} subtitle={name}>
      <QueryView query={requestQuery}>
        {request => (
          <ScrollContent onRefresh={requestQuery.refetch}>
            {renderRequest(request)}
            <Button
              variant="text"
              label={t('requests.seeAll')}
              onPress={() => navigation.popTo('Requests')}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

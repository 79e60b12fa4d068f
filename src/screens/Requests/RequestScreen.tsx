import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetBookingRequestQuery,
  type BookingRequest,
} from '../../services/api/generated';
import { RequestCard } from './components/RequestCard';

/** One request, opened from its notification, which can outlast it. */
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
    const { status, appointmentId, patientName } = request;
    if (status === 'requested') {
      return <RequestCard request={request} />;
    }
    return (
      <EmptyState
        icon="mail-open-outline"
        message={t(`requests.outcomes.${status}`, { name: patientName })}
        action={
          appointmentId !== null && {
            label: t('requests.openAppointment'),
            onPress: () =>
              navigation.navigate('Appointment', { appointmentId }),
          }
        }
      />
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
              onPress={() => navigation.replace('Requests')}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

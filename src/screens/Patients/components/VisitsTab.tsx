import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppointmentBadge } from '../../../components/Appointment/AppointmentBadge';
import { AppointmentSheet } from '../../../components/Appointment/AppointmentSheet';
import {
  Card,
  FloatingButton,
  ListRow,
  PagedList,
} from '../../../components/common';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import {
  api,
  type Appointment,
  type Patient,
} from '../../../services/api/generated';
import { usePagedQuery } from '../../../services/api/usePagedQuery';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { formatInstantDate, formatInstantTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

export function VisitsTab({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: organisationId, timeZone } = useOrganisation();
  const visits = usePagedQuery(api.endpoints.listVisits, {
    organisationId,
    id: patient.id,
  });
  const bookingSheet = useDisclosure();
  const bookAction = usePermission('records.write') && {
    label: t('schedule.book'),
    onPress: bookingSheet.open,
  };

  function renderVisit(visit: Appointment) {
    return (
      <Card
        onPress={() =>
          navigation.navigate('Appointment', { appointmentId: visit.id })
        }
      >
        <ListRow
          title={joinDetails(
            formatInstantDate(visit.start, timeZone),
            formatInstantTime(visit.start, timeZone),
          )}
          subtitle={joinDetails(visit.reason, visit.dentistName)}
          trailing={<AppointmentBadge appointment={visit} />}
        />
      </Card>
    );
  }

  return (
    <>
      <PagedList
        query={visits}
        renderItem={renderVisit}
        emptyState={{
          icon: 'calendar-outline',
          message: t('patients.noVisits'),
          action: bookAction,
        }}
      />
      {bookAction && Boolean(visits.items?.length) && (
        <FloatingButton {...bookAction} />
      )}
      {bookingSheet.isOpen && (
        <AppointmentSheet
          appointment={{ patientId: patient.id, patientName: patient.name }}
          onClose={bookingSheet.close}
        />
      )}
    </>
  );
}

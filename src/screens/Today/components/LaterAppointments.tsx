import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppointmentBadge } from '../../../components/Appointment/AppointmentBadge';
import {
  AppText,
  ListCard,
  ListRow,
  SectionTitle,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Appointment } from '../../../services/api/generated';
import { formatInstantTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const MAX_ROW_COUNT = 12;

export function LaterAppointments({
  appointments,
}: {
  appointments: Appointment[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useOrganisation();
  return (
    <>
      <SectionTitle title={t('today.later')} />
      <ListCard>
        {appointments.slice(0, MAX_ROW_COUNT).map(appointment => (
          <ListRow
            key={appointment.id}
            leading={
              <AppText variant="value" color="primary">
                {formatInstantTime(appointment.start, timeZone)}
              </AppText>
            }
            title={appointment.patientName}
            subtitle={joinDetails(appointment.reason, appointment.dentistName)}
            maxLineCount={2}
            trailing={
              appointment.arrivedAt !== null && (
                <AppointmentBadge appointment={appointment} />
              )
            }
            onPress={() =>
              navigation.navigate('Appointment', {
                appointmentId: appointment.id,
              })
            }
          />
        ))}
        {appointments.length > MAX_ROW_COUNT && (
          <ListRow
            icon="calendar-outline"
            title={t('today.openSchedule')}
            hasChevron
            onPress={() => navigation.navigate('Home', { screen: 'Schedule' })}
          />
        )}
      </ListCard>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppointmentSummary } from '../../../components/Appointment/AppointmentSummary';
import { VisitButtons } from '../../../components/Appointment/VisitButtons';
import { Card, CardLink } from '../../../components/common';
import type { Appointment } from '../../../services/api/generated';
import { useNow } from '../../../shared/hooks/useNow';
import { formatRelativeTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

export function NextAppointmentCard({
  appointment,
}: {
  appointment: Appointment;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const startText =
    Date.parse(appointment.start) > now
      ? formatRelativeTime(appointment.start, now)
      : t('today.now');
  return (
    <Card>
      <CardLink
        onPress={() =>
          navigation.navigate('Appointment', { appointmentId: appointment.id })
        }
      >
        <AppointmentSummary
          appointment={appointment}
          caption={joinDetails(t('today.nextPatient'), startText)}
          maxLineCount={2}
        />
      </CardLink>
      <VisitButtons appointment={appointment} />
    </Card>
  );
}

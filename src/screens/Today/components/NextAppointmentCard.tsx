import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppointmentSummary } from '../../../components/Appointment/AppointmentSummary';
import { VisitButtons } from '../../../components/Appointment/VisitButtons';
import { Card, CardLink } from '../../../components/common';
import { usePermission } from '../../../contexts/SessionContext';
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
  const canBill = usePermission('money.manage');
  const startText =
    Date.parse(appointment.start) > now
      ? formatRelativeTime(appointment.start, now)
      : t('today.now');

  function openAppointment() {
    navigation.navigate('Appointment', { appointmentId: appointment.id });
  }

  return (
    <Card>
      <CardLink onPress={openAppointment}>
        <AppointmentSummary
          appointment={appointment}
          caption={joinDetails(t('today.nextPatient'), startText)}
          maxLineCount={2}
        />
      </CardLink>
      {/* An attended visit leaves Today, while its payment is still to be taken. */}
      <VisitButtons
        appointment={appointment}
        onAttended={canBill ? openAppointment : undefined}
      />
    </Card>
  );
}

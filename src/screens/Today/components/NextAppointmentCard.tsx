import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppointmentSummary } from '../../../components/Appointment/AppointmentSummary';
import { VisitButtons } from '../../../components/Appointment/VisitButtons';
import { Card, Touchable } from '../../../components/common';
import type { Appointment } from '../../../services/api/generated';
import { useNow } from '../../../shared/hooks/useNow';
import { spacing } from '../../../styles';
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
      <Touchable
        style={styles.summary}
        onPress={() =>
          navigation.navigate('Appointment', { appointmentId: appointment.id })
        }
      >
        <AppointmentSummary
          appointment={appointment}
          caption={joinDetails(t('today.nextPatient'), startText)}
        />
      </Touchable>
      <VisitButtons appointment={appointment} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});

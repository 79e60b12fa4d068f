import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppointmentBadge } from '../../../components/Appointment/AppointmentBadge';
import { AppText, ListRow, Touchable } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Visit } from '../../../services/api/generated';
import { spacing } from '../../../styles';
import { formatInstantDate, formatInstantTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

export function PatientVisitRow({ visit }: { visit: Visit }) {
  const navigation = useNavigation();
  const { timeZone } = useOrganisation();
  return (
    <Touchable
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
        maxLineCount={2}
        trailing={<AppointmentBadge appointment={visit} />}
      />
      {visit.note !== '' && (
        <AppText numberOfLines={6} style={styles.note}>
          {visit.note}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: spacing.sm },
});

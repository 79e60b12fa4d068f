import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DenseRow, InfoRow } from '../../../components/common';
import { CallIcon } from '../../../components/Contact/CallIcon';
import { WhatsAppIcon } from '../../../components/Contact/WhatsAppIcon';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import {
  formatInstantDate,
  formatInstantDateTime,
  formatInstantTime,
} from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { FollowUpActions, type FollowUpProps } from './FollowUpActions';

export function FollowUpRow({ kind, followUp, onBook }: FollowUpProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name: clinicName, timeZone } = useOrganisation();
  const canWrite = usePermission('records.write');
  const {
    id,
    patientId,
    patientName,
    patientPhone,
    dentistName,
    start,
    reason,
    contactedAt,
  } = followUp;
  const visitText =
    kind === 'confirmation'
      ? joinDetails(formatInstantTime(start, timeZone), dentistName)
      : t(`followUps.dates.${kind}`, {
          date: formatInstantDate(start, timeZone),
        });
  const message = t(`followUps.messages.${kind}`, {
    patientName,
    clinicName,
    date: formatInstantDate(start, timeZone, 'longDay'),
    time: formatInstantTime(start, timeZone),
  });

  function openRecord() {
    if (kind === 'recall') {
      navigation.navigate('PatientDetail', { patientId });
    } else if (kind === 'planned_work') {
      navigation.navigate('PatientDetail', { patientId, tab: 'plans' });
    } else {
      navigation.navigate('Appointment', { appointmentId: id });
    }
  }

  return (
    <>
      <DenseRow
        title={patientName}
        subtitle={joinDetails(visitText, reason)}
        alert={patientPhone ? undefined : t('followUps.noPhone')}
        action={
          <View style={styles.contactIcons}>
            <CallIcon phone={patientPhone} />
            <WhatsAppIcon phone={patientPhone} message={message} />
          </View>
        }
        onPress={openRecord}
      />
      <InfoRow
        icon="checkmark-circle-outline"
        label={t('followUps.statuses.contacted')}
        value={contactedAt && formatInstantDateTime(contactedAt, timeZone)}
      />
      {canWrite && (
        <FollowUpActions kind={kind} followUp={followUp} onBook={onBook} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  contactIcons: { flexDirection: 'row' },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DenseRow, IconButton, InfoRow } from '../../../components/common';
import { CallIcon } from '../../../components/Contact/CallIcon';
import { WhatsAppIcon } from '../../../components/Contact/WhatsAppIcon';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import {
  formatInstantDate,
  formatInstantDateTime,
  formatInstantTime,
} from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { FollowUpActions, type FollowUpProps } from './FollowUpActions';

/** Calling or messaging the patient expands the row to the buttons that record the outcome. */
export function FollowUpRow({ kind, followUp, onBook }: FollowUpProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name: clinicName, timeZone } = useOrganisation();
  const canWrite = usePermission('records.write');
  const outcome = useDisclosure();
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
            <CallIcon phone={patientPhone} onOpen={outcome.open} />
            <WhatsAppIcon
              phone={patientPhone}
              message={message}
              onOpen={outcome.open}
            />
            {(canWrite || contactedAt !== null) && (
              <IconButton
                icon={outcome.isOpen ? 'chevron-up' : 'chevron-down'}
                color="textSecondary"
                label={
                  outcome.isOpen ? t('common.close') : t('common.moreActions')
                }
                onPress={outcome.isOpen ? outcome.close : outcome.open}
              />
            )}
          </View>
        }
        onPress={openRecord}
      />
      {outcome.isOpen && (
        <InfoRow
          icon="checkmark-circle-outline"
          label={t('followUps.statuses.contacted')}
          value={contactedAt && formatInstantDateTime(contactedAt, timeZone)}
        />
      )}
      {outcome.isOpen && canWrite && (
        <FollowUpActions kind={kind} followUp={followUp} onBook={onBook} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  contactIcons: { flexDirection: 'row' },
});

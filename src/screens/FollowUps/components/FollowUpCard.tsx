import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  Divider,
  InfoRow,
  ListRow,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  formatInstantDate,
  formatInstantDateTime,
  formatInstantTime,
} from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { FollowUpActions, type FollowUpProps } from './FollowUpActions';

export function FollowUpCard({ kind, followUp, onBook }: FollowUpProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useOrganisation();
  const {
    id,
    patientId,
    patientName,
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
    <Card>
      <ListRow
        leading={<Avatar name={patientName} />}
        title={patientName}
        subtitle={joinDetails(visitText, reason)}
        maxLineCount={2}
        hasChevron
        onPress={openRecord}
      />
      <Divider />
      <InfoRow
        icon="checkmark-circle-outline"
        label={t('followUps.statuses.contacted')}
        value={contactedAt && formatInstantDateTime(contactedAt, timeZone)}
      />
      <FollowUpActions kind={kind} followUp={followUp} onBook={onBook} />
    </Card>
  );
}

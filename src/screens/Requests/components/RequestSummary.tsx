import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPreferredTime } from '../../../components/BookingRequest/preference';
import {
  AppText,
  Avatar,
  Divider,
  IconButton,
  InfoRow,
  Row,
} from '../../../components/common';
import { CallIcon } from '../../../components/Contact/CallIcon';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { BookingRequest } from '../../../services/api/generated';
import { useNow } from '../../../shared/hooks/useNow';
import { layout } from '../../../styles';
import { formatDate, formatRelativeTime } from '../../../utils/dates';

export function RequestSummary({ request }: { request: BookingRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useOrganisation();
  const now = useNow();
  const { patientId, patientName, requesterPhone, dependantBirthDate } =
    request;

  return (
    <>
      <Row>
        <Avatar name={patientName} />
        <View style={layout.fill}>
          {/* Without a file to open, this is the only place for the whole name. */}
          <AppText
            variant="heading"
            numberOfLines={patientId === null ? undefined : 3}
          >
            {patientName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('requests.expires', {
              time: formatRelativeTime(request.expiresAt, now),
            })}
          </AppText>
        </View>
        {patientId !== null && (
          <IconButton
            icon="folder-open-outline"
            label={t('schedule.openFile')}
            onPress={() => navigation.navigate('PatientDetail', { patientId })}
          />
        )}

        <CallIcon phone={requesterPhone} />
      </Row>
      <Divider />
      <InfoRow
        icon="document-text-outline"
        label={t('schedule.reason')}
        value={request.reason}
      />
      <InfoRow
        icon="calendar-outline"
        label={t('requests.askedFor')}
        value={formatPreferredTime(request, timeZone)}
      />
      {dependantBirthDate !== null && (
        <>
          <InfoRow
            icon="people-outline"
            label={t('requests.sentBy')}
            value={request.requesterName}
          />
          <InfoRow
            icon="gift-outline"
            label={t('patients.birthDate')}
            value={formatDate(dependantBirthDate)}
          />
        </>
      )}
    </>
  );
}

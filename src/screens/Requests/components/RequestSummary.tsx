import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatPreferredTime,
  getDentistLabel,
} from '../../../components/BookingRequest/preference';
import {
  AppText,
  Avatar,
  Divider,
  IconButton,
  InfoRow,
  Row,
  StatusBadge,
} from '../../../components/common';
import { CallIcon } from '../../../components/Contact/CallIcon';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { BookingRequest } from '../../../services/api/generated';
import { useNow } from '../../../shared/hooks/useNow';
import { layout } from '../../../styles';
import {
  formatDate,
  formatInstantDateTime,
  formatRelativeTime,
} from '../../../utils/dates';
import { formatPatientNames } from './fileChoices';

export function RequestSummary({ request }: { request: BookingRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useOrganisation();
  const now = useNow();
  const { patientId, dependantBirthDate, bookedStart } = request;
  const isPending = request.status === 'requested';
  const isFamily = request.companions.length > 0;
  // Until a person is linked, the clinic compares the name that was sent with the one on the file.
  const personName = request.isLinked
    ? request.patientName
    : (request.dependantName ?? request.requesterName);

  return (
    <>
      <Row>
        {isFamily ? (
          <Avatar icon="people-outline" />
        ) : (
          <Avatar name={personName} />
        )}
        <View style={layout.fill}>
          <AppText variant="heading">
            {isFamily ? formatPatientNames(request) : personName}
          </AppText>
          <Row style={styles.details}>
            {request.isNewPatient && (
              <StatusBadge tone="success" label={t('requests.newPatient')} />
            )}
            {request.movedAppointmentId !== null && (
              <StatusBadge tone="warning" label={t('requests.move')} />
            )}
            <AppText variant="caption" color="textSecondary">
              {isPending
                ? t('requests.expires', {
                    time: formatRelativeTime(request.expiresAt, now),
                  })
                : t('requests.sentOn', {
                    dateTime: formatInstantDateTime(
                      request.createdAt,
                      timeZone,
                    ),
                  })}
            </AppText>
          </Row>
        </View>
        {patientId !== null && !isFamily && (
          <IconButton
            icon="folder-open-outline"
            label={t('schedule.openFile')}
            onPress={() => navigation.navigate('PatientDetail', { patientId })}
          />
        )}
        {isPending && <CallIcon phone={request.requesterPhone} />}
      </Row>
      <Divider />
      <InfoRow
        icon="document-text-outline"
        label={t('schedule.reason')}
        value={request.reason}
      />
      <InfoRow
        icon="checkmark-circle-outline"
        label={t('requests.bookedFor')}
        value={bookedStart && formatInstantDateTime(bookedStart, timeZone)}
      />
      <InfoRow
        icon="calendar-outline"
        label={t('requests.askedFor')}
        value={formatPreferredTime(request, timeZone)}
      />
      <InfoRow
        icon="person-outline"
        label={getDentistLabel(request)}
        value={request.dentistName}
      />
      {dependantBirthDate !== null && (
        <InfoRow
          icon="people-outline"
          label={t('requests.sentBy')}
          value={request.requesterName}
        />
      )}
      {dependantBirthDate !== null && !isFamily && (
        <InfoRow
          icon="gift-outline"
          label={t('patients.birthDate')}
          value={formatDate(dependantBirthDate)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { flexWrap: 'wrap', rowGap: 0 },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPreferredTime } from '../../../components/BookingRequest/preference';
import {
  AppText,
  Avatar,
  Card,
  Divider,
  IconButton,
  InfoRow,
  Row,
} from '../../../components/common';
import type { PatientReference } from '../../../components/Patient/PatientField';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import type { BookingRequest } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useLinks } from '../../../shared/hooks/useLinks';
import { useNow } from '../../../shared/hooks/useNow';
import { layout } from '../../../styles';
import { formatDate, formatRelativeTime } from '../../../utils/dates';
import { AnswerButtons } from './AnswerButtons';
import { ChangeTimeSheet } from './ChangeTimeSheet';
import { PatientFileChoice } from './PatientFileChoice';
import { Proposal } from './Proposal';

function RequestSummary({ request }: { request: BookingRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useOrganisation();
  const { callPhone } = useLinks();
  const now = useNow();
  const { patientId, patientName, requesterPhone, dependantBirthDate } =
    request;

  return (
    <>
      <Row>
        <Avatar name={patientName} />
        <View style={layout.fill}>
          <AppText variant="heading">{patientName}</AppText>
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
        {requesterPhone !== null && (
          <IconButton
            icon="call-outline"
            label={t('common.call')}
            onPress={() => callPhone(requesterPhone)}
          />
        )}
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

function getDefaultPatient({
  patientId,
  patientName,
}: BookingRequest): PatientReference | null {
  return patientId === null ? null : { id: patientId, name: patientName };
}

export function RequestCard({ request }: { request: BookingRequest }) {
  const { timeZone } = useOrganisation();
  const canAnswer = usePermission('records.write');
  const timeSheet = useDisclosure();
  const [chosenPatient, setChosenPatient] = useState(
    getDefaultPatient(request),
  );
  const patientId = request.isLinked
    ? request.patientId
    : (chosenPatient?.id ?? null);

  return (
    <Card>
      <RequestSummary request={request} />
      <Proposal
        request={request}
        timeZone={timeZone}
        onChangeTime={canAnswer ? timeSheet.open : undefined}
      />
      {canAnswer && !request.isLinked && (
        <PatientFileChoice
          request={request}
          patient={chosenPatient}
          onChange={setChosenPatient}
        />
      )}
      {canAnswer && (
        <AnswerButtons
          request={request}
          timeZone={timeZone}
          patientId={patientId}
        />
      )}
      {timeSheet.isOpen && (
        <ChangeTimeSheet
          request={request}
          patientId={patientId}
          onClose={timeSheet.close}
        />
      )}
    </Card>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Avatar,
  BottomSheet,
  Button,
  Divider,
  InfoRow,
  ListRow,
} from '../../../components/common';
import { formatAge } from '../../../components/Patient/formatAge';
import { PatientSearch } from '../../../components/Patient/PatientSearch';
import type {
  BookingRequest,
  BookingRequestPerson,
  CandidatePatient,
} from '../../../services/api/generated';
import { formatDate } from '../../../utils/dates';
import { formatPhoneNumber } from '../../../utils/phone';
import { joinDetails } from '../../../utils/text';
import type { PatientFile } from './fileChoices';

interface FileChoiceSheetProps {
  request: BookingRequest;
  person: BookingRequestPerson;
  /** Null stands for a new file. */
  onSelect(file: PatientFile | null): unknown;
  onClose(): void;
}

export function FileChoiceSheet({
  request,
  person,
  onSelect,
  onClose,
}: FileChoiceSheetProps) {
  const { t } = useTranslation();
  const { requesterName, requesterPhone } = request;
  const { dependantName, dependantBirthDate, candidatePatients } = person;
  const [isSearching, setIsSearching] = useState(
    candidatePatients.length === 0,
  );

  function renderCandidate(candidate: CandidatePatient) {
    const { id, name, birthDate, phone, fileNumber, archived } = candidate;
    return (
      <ListRow
        key={id}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(
          birthDate ? formatDate(birthDate) : formatAge(candidate),
          phone && formatPhoneNumber(phone),
          fileNumber && t('patients.fileNumberValue', { fileNumber }),
          archived && t('patients.statuses.archived'),
        )}
        onPress={() => onSelect(candidate)}
      />
    );
  }

  return (
    <BottomSheet
      title={t('requests.whichFile', { name: dependantName ?? requesterName })}
      footer={
        <Button
          variant="outline"
          label={t('requests.newFile')}
          onPress={() => onSelect(null)}
        />
      }
      onClose={onClose}
    >
      <InfoRow
        icon="gift-outline"
        label={t('patients.birthDate')}
        value={dependantBirthDate && formatDate(dependantBirthDate)}
      />
      <InfoRow
        icon="call-outline"
        label={t('common.phone')}
        value={requesterPhone && formatPhoneNumber(requesterPhone)}
      />
      <AppText variant="caption" color="textSecondary">
        {t('requests.chooseFileHint', { name: requesterName })}
      </AppText>
      <Divider />
      {isSearching ? (
        <PatientSearch onSelect={onSelect} />
      ) : (
        <>
          {candidatePatients.map(renderCandidate)}
          <Button
            variant="text"
            icon="search-outline"
            label={t('requests.searchFiles')}
            onPress={() => setIsSearching(true)}
          />
        </>
      )}
    </BottomSheet>
  );
}

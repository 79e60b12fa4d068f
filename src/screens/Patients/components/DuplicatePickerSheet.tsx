import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  BottomSheet,
  ChipGroup,
  QueryView,
  SearchField,
} from '../../../components/common';
import { PatientRow } from '../../../components/Patient/PatientRow';
import {
  useListPatientDuplicatesQuery,
  useListPatientsQuery,
  type Patient,
} from '../../../services/api/generated';

const RESULT_LIMIT = 8;
const STATUSES = ['active', 'archived'] as const;

interface DuplicatePickerSheetProps {
  patient: Patient;
  onClose(): void;
}

/** Chooses the file to merge with `patient`. It lists the likely duplicates until the user searches. */
export function DuplicatePickerSheet({
  patient,
  onClose,
}: DuplicatePickerSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('active');
  const organisationId = patient.clinicId;
  const duplicates = useListPatientDuplicatesQuery({
    organisationId,
    name: patient.name,
    phone: patient.phone ?? undefined,
    birthDate: patient.birthDate ?? undefined,
  });
  const matches = useListPatientsQuery(
    query ? { organisationId, query, status, limit: RESULT_LIMIT } : skipToken,
  );

  function openPreview(duplicatePatientId: string) {
    onClose();
    navigation.navigate('MergePatients', {
      patientId: patient.id,
      duplicatePatientId,
    });
  }

  function renderPatients({ items }: { items: Patient[] }) {
    const others = items.filter(({ id }) => id !== patient.id);
    return others.length > 0 ? (
      others.map(other => (
        <PatientRow
          key={other.id}
          patient={other}
          onPress={() => openPreview(other.id)}
        />
      ))
    ) : (
      <AppText color="textSecondary">
        {t(query ? 'patients.noMatches' : 'patients.merge.searchHint')}
      </AppText>
    );
  }

  return (
    <BottomSheet title={t('patients.merge.choose')} onClose={onClose}>
      <SearchField placeholder={t('patients.search')} onSearch={setQuery} />
      {query ? (
        <>
          <ChipGroup
            options={STATUSES.map(value => ({
              value,
              label: t(`patients.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
          <QueryView query={matches}>{renderPatients}</QueryView>
        </>
      ) : (
        <QueryView query={duplicates}>{renderPatients}</QueryView>
      )}
    </BottomSheet>
  );
}

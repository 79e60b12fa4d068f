import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/common';
import { useImportAction } from '../../../components/Import/useImportAction';
import { PatientRow } from '../../../components/Patient/PatientRow';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import type { Patient } from '../../../services/api/generated';
import { useListPatientsPages } from '../../../services/api/generatedPages';

interface PatientListProps {
  query: string;
  isArchiveShown: boolean;
  onAdd(): void;
}

const PatientListRow = memo(({ patient }: { patient: Patient }) => {
  const navigation = useNavigation();
  return (
    <PatientRow
      patient={patient}
      onPress={() =>
        navigation.navigate('PatientDetail', { patientId: patient.id })
      }
    />
  );
});

/** Holds the query, so that a new page does not render the screen's header again. */
export function PatientList({
  query,
  isArchiveShown,
  onAdd,
}: PatientListProps) {
  const { t } = useTranslation();
  const canAdd = usePermission('records.write') && !isArchiveShown;
  const importAction = useImportAction('patients');
  const patients = useListPatientsPages({
    organisationId: useOrganisation().id,
    query,
    status: isArchiveShown ? 'archived' : undefined,
  });
  const emptyMessage = isArchiveShown
    ? t('patients.emptyArchive')
    : t('patients.empty');
  return (
    <PagedList
      query={patients}
      isDense
      hasStatelessRows
      renderItem={patient => <PatientListRow patient={patient} />}
      mainAction={canAdd && { label: t('patients.new'), onPress: onAdd }}
      emptyState={{
        icon: 'people-outline',
        message: query ? t('patients.noMatches') : emptyMessage,
        secondaryAction: query === '' && !isArchiveShown && importAction,
      }}
    />
  );
}

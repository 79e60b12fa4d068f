import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipGroup,
  ListCard,
  PagedList,
  SearchField,
  Toolbar,
} from '../../components/common';
import { useImportAction } from '../../components/Import/useImportAction';
import { NewPatientSheet } from '../../components/Patient/NewPatientSheet';
import { PatientRow } from '../../components/Patient/PatientRow';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useOrganisation, usePermission } from '../../contexts/SessionContext';
import { api, type Patient } from '../../services/api/generated';
import { usePagedQuery } from '../../services/api/usePagedQuery';
import { useDisclosure } from '../../shared/hooks/useDisclosure';

const PatientCard = memo(({ patient }: { patient: Patient }) => {
  const navigation = useNavigation();
  return (
    <ListCard>
      <PatientRow
        patient={patient}
        onPress={() =>
          navigation.navigate('PatientDetail', { patientId: patient.id })
        }
      />
    </ListCard>
  );
});

export function PatientsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = usePermission('records.write');
  const [query, setQuery] = useState('');
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const patients = usePagedQuery(api.endpoints.listPatients, {
    organisationId: useOrganisation().id,
    query,
    status: isArchiveShown ? 'archived' : undefined,
  });
  const newPatientSheet = useDisclosure();
  const importAction = useImportAction('patients');
  const addAction = canWrite &&
    !isArchiveShown && {
      label: t('patients.new'),
      onPress: newPatientSheet.open,
    };

  const emptyMessage = isArchiveShown
    ? t('patients.emptyArchive')
    : t('patients.empty');

  function openPatient(patient: Patient) {
    newPatientSheet.close();
    navigation.navigate('PatientDetail', { patientId: patient.id });
  }

  return (
    <TabScreen title={t('navigation.tabs.Patients')}>
      <Toolbar>
        <SearchField placeholder={t('patients.search')} onSearch={setQuery} />
        <ChipGroup
          options={[
            { value: false, label: t('patients.statuses.active') },
            { value: true, label: t('patients.statuses.archived') },
          ]}
          value={isArchiveShown}
          onChange={setIsArchiveShown}
        />
      </Toolbar>
      <PagedList
        query={patients}
        hasStatelessRows
        renderItem={patient => <PatientCard patient={patient} />}
        mainAction={addAction}
        emptyState={{
          icon: 'people-outline',
          message: query ? t('patients.noMatches') : emptyMessage,
          secondaryAction: query === '' && !isArchiveShown && importAction,
        }}
      />
      {newPatientSheet.isOpen && (
        <NewPatientSheet
          query={query}
          onSaved={openPatient}
          onClose={newPatientSheet.close}
        />
      )}
    </TabScreen>
  );
}

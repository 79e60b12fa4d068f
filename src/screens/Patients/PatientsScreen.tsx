import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, SearchField, Toolbar } from '../../components/common';
import { NewPatientSheet } from '../../components/Patient/NewPatientSheet';
import { TabScreen } from '../../components/Workspace/TabScreen';
import type { Patient } from '../../services/api/generated';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { PatientList } from './components/PatientList';

export function PatientsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const newPatientSheet = useDisclosure();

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
      <PatientList
        query={query}
        isArchiveShown={isArchiveShown}
        onAdd={newPatientSheet.open}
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

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../components/common';
import { formatAge } from '../../components/Patient/formatAge';
import { formatBalance } from '../../components/Patient/formatBalance';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetPatientQuery } from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { joinDetails } from '../../utils/text';
import {
  getMergedIntoId,
  MergedFileNotice,
} from './components/MergedFileNotice';
import { PatientActions } from './components/PatientActions';
import { PatientTabs } from './components/PatientTabs';
import { useTabQueries, type PatientTab } from './components/useTabQueries';

interface PatientFileProps {
  patientId: string;
  initialTab: PatientTab;
}

function PatientFile({ patientId, initialTab }: PatientFileProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const patientQuery = useGetPatientQuery({
    organisationId: organisation.id,
    id: patientId,
  });
  const [tab, setTab] = useState(initialTab);
  const tabQueries = useTabQueries(patientId, tab);
  const patient = getAccessibleData(patientQuery);
  const mergedIntoId = getMergedIntoId(patientQuery.error);

  if (mergedIntoId) {
    return <MergedFileNotice patientId={mergedIntoId} />;
  }
  return (
    <Screen
      title={patient?.name ?? t('patients.patient')}
      subtitle={joinDetails(
        patient && formatAge(patient),
        patient?.balance && formatBalance(patient.balance, organisation),
      )}
      actions={patient && <PatientActions patient={patient} />}
    >
      <QueryView query={patientQuery} notFoundMessage={t('patients.notFound')}>
        {loadedPatient => (
          <PatientTabs
            patient={loadedPatient}
            tab={tab}
            queries={tabQueries}
            onSelectTab={setTab}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function PatientDetailScreen({
  route,
}: RootScreenProps<'PatientDetail'>) {
  const { patientId, tab = 'visits' } = route.params;
  return <PatientFile key={patientId} patientId={patientId} initialTab={tab} />;
}

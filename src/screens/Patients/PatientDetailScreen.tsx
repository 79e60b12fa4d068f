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

export function PatientDetailScreen({
  route,
}: RootScreenProps<'PatientDetail'>) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const patientQuery = useGetPatientQuery({
    organisationId: organisation.id,
    id: route.params.patientId,
  });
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
            key={loadedPatient.id}
            patient={loadedPatient}
            initialTab={route.params.tab}
          />
        )}
      </QueryView>
    </Screen>
  );
}

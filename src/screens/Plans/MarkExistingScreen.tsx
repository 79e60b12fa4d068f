import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetPatientQuery,
  useGetToothChartQuery,
} from '../../services/api/generated';
import { FindingsForm } from './components/FindingsForm';

export function MarkExistingScreen({ route }: RootScreenProps<'MarkExisting'>) {
  const { t } = useTranslation();
  const patientKey = {
    organisationId: useOrganisation().id,
    id: route.params.patientId,
  };
  const patientQuery = useGetPatientQuery(patientKey);
  const chartQuery = useGetToothChartQuery(patientKey);
  const patient = patientQuery.currentData;
  const chart = chartQuery.currentData;

  if (!patient || !chart) {
    return (
      <LoadingScreen
        title={t('plans.findings.add')}
        query={patient ? chartQuery : patientQuery}
      />
    );
  }
  return <FindingsForm patient={patient} savedMarks={chart.marks} />;
}

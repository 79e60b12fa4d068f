import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetPatientQuery,
  useGetToothChartQuery,
  useListFrequentPriceListItemsQuery,
} from '../../services/api/generated';
import { WorkForm } from './components/WorkForm';

export function AddWorkScreen({ route }: RootScreenProps<'AddWork'>) {
  const { t } = useTranslation();
  const organisationId = useOrganisation().id;
  const patientKey = { organisationId, id: route.params.patientId };
  const patientQuery = useGetPatientQuery(patientKey);
  const chartQuery = useGetToothChartQuery(patientKey);
  const frequentQuery = useListFrequentPriceListItemsQuery({ organisationId });
  const title = t('plans.addWork');

  if (!patientQuery.currentData) {
    return <LoadingScreen title={title} query={patientQuery} />;
  }
  if (!chartQuery.currentData) {
    return <LoadingScreen title={title} query={chartQuery} />;
  }
  if (!frequentQuery.currentData) {
    return <LoadingScreen title={title} query={frequentQuery} />;
  }
  return (
    <WorkForm
      patient={patientQuery.currentData}
      savedMarks={chartQuery.currentData.marks}
      frequentItems={frequentQuery.currentData.items}
      initialTooth={route.params.tooth}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../components/common';
import type { RootScreenProps } from '../../routes/types';
import { useGetMyRecordQuery } from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { RecordMenu } from './components/RecordMenu';
import { RecordTabs } from './components/RecordTabs';
import { useMyPlanQueries } from './components/useMyPlanQueries';

export function MyRecordScreen({ route }: RootScreenProps<'MyRecord'>) {
  const { t } = useTranslation();
  const recordQuery = useGetMyRecordQuery({ id: route.params.linkId });
  const planQueries = useMyPlanQueries(route.params.linkId);
  const record = getAccessibleData(recordQuery);
  return (
    <Screen
      title={record?.patientName ?? t('patientView.myRecords')}
      subtitle={record?.clinic.name}
      actions={record && <RecordMenu record={record} />}
    >
      <QueryView query={recordQuery}>
        {loadedRecord => (
          <RecordTabs record={loadedRecord} planQueries={planQueries} />
        )}
      </QueryView>
    </Screen>
  );
}

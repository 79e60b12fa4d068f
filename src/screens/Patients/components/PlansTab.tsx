import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  InlineQueryView,
  LoadingState,
  QueryView,
} from '../../../components/common';
import { PlanChart } from '../../../components/Plan/PlanChart';
import { usePermission } from '../../../contexts/SessionContext';
import type { PatientDetail } from '../../../services/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectIsOffline } from '../../../shared/redux/connectionSlice';
import { PlanEditor } from '../../Plans/components/PlanEditor';
import type { TabQueries } from './useTabQueries';

interface PlansTabProps {
  patient: PatientDetail;
  queries: TabQueries['plans'];
}

export function PlansTab({ patient, queries }: PlansTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = usePermission('records.write');
  const isOffline = useAppSelector(selectIsOffline);
  const patientId = patient.id;
  const { planQuery, chartQuery, findingsQuery, estimatesQuery } = queries;

  function refetchQueries() {
    return Promise.all([
      planQuery.refetch(),
      chartQuery.refetch(),
      findingsQuery.refetch(),
      estimatesQuery.refetch(),
    ]);
  }

  function openAddWork(tooth?: number) {
    navigation.navigate('AddWork', { patientId, tooth });
  }

  const header = (
    <>
      <InlineQueryView
        query={chartQuery}
        errorMessage={t('plans.chartUnavailable')}
      >
        {({ marks }) => (
          <PlanChart
            marks={marks}
            age={patient.age}
            onPressTooth={canWrite ? openAddWork : undefined}
          />
        )}
      </InlineQueryView>
      {(findingsQuery.isError || estimatesQuery.isError) && !isOffline && (
        <Banner
          tone="warning"
          message={t('plans.partUnavailable')}
          action={{ label: t('common.retry'), onPress: refetchQueries }}
        />
      )}
    </>
  );

  // The chart would push the rows down if it arrived after them.
  if (chartQuery.isFetching && !chartQuery.currentData) {
    return <LoadingState />;
  }
  return (
    <QueryView query={planQuery}>
      {({ items }) => (
        <PlanEditor
          patient={patient}
          header={header}
          items={items}
          findings={findingsQuery.currentData?.items ?? []}
          estimates={estimatesQuery.currentData?.items}
          dentists={queries.dentistsQuery.currentData ?? []}
          hasLabCases={Boolean(queries.labCasesQuery.currentData?.items.length)}
          onAddWork={() => openAddWork()}
          onRefresh={refetchQueries}
        />
      )}
    </QueryView>
  );
}

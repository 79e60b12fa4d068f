import { useTranslation } from 'react-i18next';
import {
  Banner,
  InlineQueryView,
  LoadingState,
  QueryView,
} from '../../../components/common';
import { EstimateRow } from '../../../components/Estimate/EstimateRow';
import { EstimateSheet } from '../../../components/Estimate/EstimateSheet';
import { PlanChart } from '../../../components/Plan/PlanChart';
import { PlanItemRow } from '../../../components/Plan/PlanItemRow';
import { PlanList } from '../../../components/Plan/PlanList';
import { buildApiPath } from '../../../services/api/buildApiPath';
import type { Locale, MyRecord } from '../../../services/api/generated';
import { useSelectedItem } from '../../../shared/hooks/useSelectedItem';
import type { MyPlanQueries } from './useMyPlanQueries';

interface MyPlanTabProps {
  record: MyRecord;
  queries: MyPlanQueries;
}

export function MyPlanTab({
  record: { id, clinic },
  queries: { planQuery, chartQuery, estimatesQuery },
}: MyPlanTabProps) {
  const { t } = useTranslation();
  const estimates = estimatesQuery.currentData?.items ?? [];
  const [openEstimate, setOpenEstimate] = useSelectedItem(estimates, 'id');

  function getPdfPath(estimateId: string, locale: Locale): string {
    return buildApiPath('downloadMyEstimatePdf', { id, estimateId, locale });
  }

  const header = (
    <>
      <InlineQueryView
        query={chartQuery}
        errorMessage={t('plans.chartUnavailable')}
      >
        {({ marks }) => marks.length > 0 && <PlanChart marks={marks} />}
      </InlineQueryView>
      {estimatesQuery.isError && (
        <Banner
          tone="warning"
          message={t('plans.partUnavailable')}
          action={{ label: t('common.retry'), onPress: estimatesQuery.refetch }}
        />
      )}
    </>
  );

  // The chart would push the rows down if it arrived after them.
  if (chartQuery.isLoading) {
    return <LoadingState />;
  }
  return (
    <QueryView query={planQuery}>
      {({ items }) => (
        <>
          <PlanList
            header={header}
            items={items}
            currencyFormat={clinic}
            renderItem={item => (
              <PlanItemRow
                item={item}
                clinic={clinic}
                dentistName={item.dentistName}
              />
            )}
            estimateRows={estimates.map(estimate => ({
              id: estimate.id,
              element: (
                <EstimateRow
                  estimate={estimate}
                  clinic={clinic}
                  getPdfPath={getPdfPath}
                  onPress={() => setOpenEstimate(estimate)}
                />
              ),
            }))}
            emptyMessage={t('plans.empty')}
            onRefresh={() =>
              Promise.all([
                planQuery.refetch(),
                chartQuery.refetch(),
                estimatesQuery.refetch(),
              ])
            }
          />
          {openEstimate && (
            <EstimateSheet
              estimate={openEstimate}
              clinic={clinic}
              getPdfPath={getPdfPath}
              onClose={() => setOpenEstimate(undefined)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

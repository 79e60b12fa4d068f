import {
  useGetMyToothChartQuery,
  useListMyEstimatesQuery,
  useListMyPlanItemsQuery,
} from '../../../services/api/generated';

export type MyPlanQueries = ReturnType<typeof useMyPlanQueries>;

export function useMyPlanQueries(linkId: string) {
  return {
    planQuery: useListMyPlanItemsQuery({ id: linkId }),
    chartQuery: useGetMyToothChartQuery({ id: linkId }),
    estimatesQuery: useListMyEstimatesQuery({ id: linkId }),
  };
}

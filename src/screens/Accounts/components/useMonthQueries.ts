import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useGetPartnerStatementQuery,
  useListAccountAdjustmentsQuery,
  useListPartnerPaymentsQuery,
} from '../../../services/api/generated';

export type MonthQueries = ReturnType<typeof useMonthQueries>;

export function useMonthQueries(partnerId: string, month: string) {
  const args = { organisationId: useOrganisation().id, partnerId, month };
  return {
    statementQuery: useGetPartnerStatementQuery(args),
    paymentsQuery: useListPartnerPaymentsQuery(args),
    adjustmentsQuery: useListAccountAdjustmentsQuery(args),
  };
}

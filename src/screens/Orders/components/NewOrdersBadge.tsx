import { CountBadge } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useGetOrderCountsQuery } from '../../../services/api/generated';

export function NewOrdersBadge() {
  const { data } = useGetOrderCountsQuery({
    organisationId: useOrganisation().id,
  });
  return <CountBadge count={data?.new ?? 0} isOverlay />;
}

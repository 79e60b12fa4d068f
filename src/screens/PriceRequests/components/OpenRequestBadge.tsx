import { CountBadge } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useListPriceRequestsQuery } from '../../../services/api/generated';

/** The number of unanswered requests. One page is enough, because the badge stops at 99+. */
export function OpenRequestBadge() {
  const { currentData } = useListPriceRequestsQuery({
    organisationId: useOrganisation().id,
    status: 'open',
    limit: 100,
  });
  return <CountBadge count={currentData?.items.length ?? 0} isOverlay />;
}

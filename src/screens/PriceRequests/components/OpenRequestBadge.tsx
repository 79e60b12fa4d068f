import { CountBadge } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useListPriceRequestsQuery } from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';

/** The number of unanswered requests. One page is enough, because the badge stops at 99+. */
export function OpenRequestBadge() {
  const { currentData } = useListPriceRequestsQuery({
    organisationId: useOrganisation().id,
    status: 'open',
    limit: inputLimits.listPriceRequests.limit.maximum,
  });
  return <CountBadge count={currentData?.items.length ?? 0} isOverlay />;
}

import { CountBadge } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { api } from '../../../services/api/generated';

/** Reads the query of the Today screen, which stays mounted as the first tab, so it sends no request. */
export function TodayTabBadge() {
  const { data } = api.endpoints.getToday.useQueryState({
    organisationId: useOrganisation().id,
  });
  return <CountBadge count={data?.pendingRequestCount ?? 0} isOverlay />;
}

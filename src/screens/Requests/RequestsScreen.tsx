import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import { api } from '../../services/api/generated';
import { usePagedQuery } from '../../services/api/usePagedQuery';
import { RequestCard } from './components/RequestCard';

export function RequestsScreen() {
  const { t } = useTranslation();
  const { id: organisationId, name } = useOrganisation();
  const requestsQuery = usePagedQuery(api.endpoints.listBookingRequests, {
    organisationId,
  });
  return (
    <Screen title={t('requests.title')} subtitle={name}>
      <PagedList
        query={requestsQuery}
        renderItem={request => <RequestCard request={request} />}
        emptyState={{ icon: 'mail-open-outline', message: t('requests.empty') }}
      />
    </Screen>
  );
}

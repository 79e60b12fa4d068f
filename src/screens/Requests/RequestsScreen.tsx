import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import { useListBookingRequestsPages } from '../../services/api/generatedPages';
import { RequestCard } from './components/RequestCard';

export function RequestsScreen() {
  const { t } = useTranslation();
  const { id: organisationId, name } = useOrganisation();
  const requestsQuery = useListBookingRequestsPages({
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

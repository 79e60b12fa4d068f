import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  CardLink,
  PagedList,
  SegmentedControl,
  Toolbar,
} from '../../components/common';
import { PublishPrompt } from '../../components/Organisation/PublishPrompt';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useOrganisation } from '../../contexts/SessionContext';
import type { PriceRequestStatus } from '../../services/api/generated';
import { enumValues } from '../../services/api/generatedConstraints';
import { useListPriceRequestsPages } from '../../services/api/generatedPages';
import { useSelectedItem } from '../../shared/hooks/useSelectedItem';
import { QuoteSheet } from './components/QuoteSheet';
import { ReceivedRequestSummary } from './components/ReceivedRequestSummary';

/** The requests that a lab, an imaging centre or a store received. */
export function PriceRequestsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<PriceRequestStatus>('open');
  const requests = useListPriceRequestsPages({
    organisationId: useOrganisation().id,
    status,
  });
  const [requestToQuote, setRequestToQuote] = useSelectedItem(
    requests.items,
    'id',
  );
  return (
    <TabScreen title={t('priceRequests.title')}>
      <PublishPrompt />
      <Toolbar>
        <SegmentedControl
          options={enumValues.PriceRequestStatus.map(value => ({
            value,
            label: t(`priceRequests.states.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      </Toolbar>
      <PagedList
        query={requests}
        renderItem={request => (
          <Card>
            <CardLink
              onPress={() =>
                navigation.navigate('PriceRequestDetail', {
                  requestId: request.id,
                })
              }
            >
              <ReceivedRequestSummary request={request} maxLineCount={3} />
            </CardLink>
            {request.status === 'open' && (
              <Button
                variant="outline"
                icon="pricetag-outline"
                label={t('priceRequests.reply')}
                onPress={() => setRequestToQuote(request)}
              />
            )}
          </Card>
        )}
        emptyState={{
          icon: 'pricetag-outline',
          message: t(`priceRequests.noneReceived.${status}`),
        }}
      />
      {requestToQuote && (
        <QuoteSheet
          request={requestToQuote}
          onClose={() => setRequestToQuote(undefined)}
        />
      )}
    </TabScreen>
  );
}

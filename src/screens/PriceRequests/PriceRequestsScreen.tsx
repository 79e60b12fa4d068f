import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DenseRow,
  IconButton,
  PagedList,
  SegmentedControl,
  Toolbar,
} from '../../components/common';
import { PublishPrompt } from '../../components/Organisation/PublishPrompt';
import { formatQuotePrice } from '../../components/PriceRequest/quoteText';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useOrganisation } from '../../contexts/SessionContext';
import type { PriceRequestStatus } from '../../services/api/generated';
import { enumValues } from '../../services/api/generatedConstraints';
import { useListPriceRequestsPages } from '../../services/api/generatedPages';
import { useSelectedItem } from '../../shared/hooks/useSelectedItem';
import { formatShortDate, getLocalDate } from '../../utils/dates';
import { QuoteSheet } from './components/QuoteSheet';

/** The requests that a lab, an imaging centre or a store received. */
export function PriceRequestsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<PriceRequestStatus>('open');
  const { id: organisationId, timeZone } = useOrganisation();
  const requests = useListPriceRequestsPages({
    organisationId,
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
        isDense
        renderItem={request => (
          <DenseRow
            title={request.clinicName}
            subtitle={request.description}
            value={formatQuotePrice(request)}
            caption={
              request.outcome
                ? t(`priceRequests.states.${request.outcome}`)
                : formatShortDate(
                    getLocalDate(request.createdAt, timeZone),
                    timeZone,
                  )
            }
            captionColor={
              request.outcome === 'accepted' ? 'success' : undefined
            }
            action={
              request.status === 'open' && (
                <IconButton
                  icon="pricetag-outline"
                  label={t('priceRequests.reply')}
                  isTinted
                  onPress={() => setRequestToQuote(request)}
                />
              )
            }
            onPress={() =>
              navigation.navigate('PriceRequestDetail', {
                requestId: request.id,
              })
            }
          />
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

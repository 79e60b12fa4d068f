import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  Card,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/common';
import { CallIcon } from '../../components/Contact/CallIcon';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetPriceRequestQuery } from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { QuoteOrderButton } from './components/QuoteOrderButton';
import { QuoteSheet } from './components/QuoteSheet';
import { ReceivedRequestSummary } from './components/ReceivedRequestSummary';

export function PriceRequestDetailScreen({
  route,
}: RootScreenProps<'PriceRequestDetail'>) {
  const { t } = useTranslation();
  const quoteSheet = useDisclosure();
  const requestQuery = useGetPriceRequestQuery({
    organisationId: useOrganisation().id,
    id: route.params.requestId,
  });
  const { clinicName, clinicPhone } = getAccessibleData(requestQuery) ?? {};
  return (
    <Screen
      title={t('priceRequests.request')}
      actions={<CallIcon phone={clinicPhone} name={clinicName} />}
    >
      <QueryView query={requestQuery}>
        {request => (
          <>
            <ScrollContent onRefresh={requestQuery.refetch}>
              <Card>
                <ReceivedRequestSummary request={request} />
                <QuoteOrderButton request={request} />
              </Card>
            </ScrollContent>
            {request.allowedActions.includes('quote') && (
              <ActionBar>
                <Button
                  label={
                    request.status === 'open'
                      ? t('priceRequests.reply')
                      : t('priceRequests.reviseQuote')
                  }
                  onPress={quoteSheet.open}
                />
              </ActionBar>
            )}
            {quoteSheet.isOpen && (
              <QuoteSheet request={request} onClose={quoteSheet.close} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

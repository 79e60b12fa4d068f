import { useTranslation } from 'react-i18next';
import {
  AppText,
  Avatar,
  Divider,
  InfoRow,
  ListRow,
} from '../../../components/common';
import { PriceRequestBadge } from '../../../components/PriceRequest/PriceRequestBadge';
import {
  formatLeadTime,
  formatQuotePrice,
} from '../../../components/PriceRequest/quoteText';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { PriceRequest } from '../../../services/api/generated';
import { formatInstantDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

export function ReceivedRequestSummary({ request }: { request: PriceRequest }) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  return (
    <>
      <ListRow
        leading={<Avatar name={request.clinicName} />}
        title={request.clinicName}
        subtitle={joinDetails(
          request.clinicCity,
          formatInstantDate(request.createdAt, timeZone),
        )}
        trailing={<PriceRequestBadge request={request} />}
      />
      <Divider />
      <AppText>{request.description}</AppText>
      <InfoRow
        icon="pricetag-outline"
        label={t('common.price')}
        value={formatQuotePrice(request)}
      />
      <InfoRow
        icon="time-outline"
        label={t('priceRequests.leadTime')}
        value={formatLeadTime(request)}
      />
      {request.note !== '' && (
        <AppText variant="caption" color="textSecondary">
          {request.note}
        </AppText>
      )}
    </>
  );
}

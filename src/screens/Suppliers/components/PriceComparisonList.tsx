import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DenseRow, PagedList } from '../../../components/common';
import { formatPartnerName } from '../../../components/Partner/partnerNames';
import { PRICE_REQUEST_TONES } from '../../../components/PriceRequest/PriceRequestBadge';
import { formatQuotePrice } from '../../../components/PriceRequest/quoteText';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { PriceComparison } from '../../../services/api/generated';
import { useListPriceComparisonsPages } from '../../../services/api/generatedPages';
import { tones } from '../../../styles';
import { formatShortDate, getLocalDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

function PriceComparisonRow({
  comparison: { id, description, createdAt, requests },
}: {
  comparison: PriceComparison;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useOrganisation();
  // The requests are sorted by price, so the first quoted one is the lowest.
  const shownRequest =
    requests.find(({ outcome }) => outcome === 'accepted') ??
    requests.find(({ status }) => status !== 'closed');
  const state = shownRequest?.outcome ?? shownRequest?.status ?? 'closed';
  return (
    <DenseRow
      title={description}
      subtitle={joinDetails(
        formatShortDate(getLocalDate(createdAt, timeZone), timeZone),
        ...requests.map(({ partnerName }) => formatPartnerName(partnerName)),
      )}
      value={shownRequest && formatQuotePrice(shownRequest)}
      caption={t(`priceRequests.states.${state}`)}
      captionColor={tones[PRICE_REQUEST_TONES[state]].text}
      onPress={() =>
        navigation.navigate('PriceComparison', { comparisonId: id })
      }
    />
  );
}

/** The clinic's price requests, grouped as they were sent. */
export function PriceComparisonList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const comparisons = useListPriceComparisonsPages({
    organisationId: useOrganisation().id,
  });
  const askAction = {
    label: t('priceRequests.ask'),
    onPress: () => navigation.navigate('PriceRequestForm', {}),
  };
  return (
    <PagedList
      isDense
      query={comparisons}
      renderItem={comparison => <PriceComparisonRow comparison={comparison} />}
      mainAction={askAction}
      emptyState={{
        icon: 'pricetag-outline',
        message: t('priceRequests.noneSent'),
      }}
    />
  );
}

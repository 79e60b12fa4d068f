import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Card,
  Divider,
  ListRow,
  PagedList,
} from '../../../components/common';
import { ORGANISATION_ICONS } from '../../../components/Organisation/organisationTypes';
import { formatPartnerName } from '../../../components/Partner/partnerNames';
import { PriceRequestBadge } from '../../../components/PriceRequest/PriceRequestBadge';
import { formatQuote } from '../../../components/PriceRequest/quoteText';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { PriceComparison } from '../../../services/api/generated';
import { useListPriceComparisonsPages } from '../../../services/api/generatedPages';
import { formatInstantDate } from '../../../utils/dates';

function PriceComparisonCard({
  comparison: { id, description, createdAt, requests },
}: {
  comparison: PriceComparison;
}) {
  const navigation = useNavigation();
  const { timeZone } = useOrganisation();
  return (
    <Card
      onPress={() =>
        navigation.navigate('PriceComparison', { comparisonId: id })
      }
    >
      <View>
        <AppText variant="heading" numberOfLines={2}>
          {description}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatInstantDate(createdAt, timeZone)}
        </AppText>
      </View>
      <Divider />
      <View>
        {requests.map(request => (
          <ListRow
            key={request.id}
            icon={ORGANISATION_ICONS[request.partnerType]}
            title={formatPartnerName(request.partnerName)}
            subtitle={formatQuote(request)}
            trailing={<PriceRequestBadge request={request} />}
          />
        ))}
      </View>
    </Card>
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
      query={comparisons}
      renderItem={comparison => <PriceComparisonCard comparison={comparison} />}
      mainAction={askAction}
      emptyState={{
        icon: 'pricetag-outline',
        message: t('priceRequests.noneSent'),
      }}
    />
  );
}

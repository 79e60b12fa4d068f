import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  ExpandableText,
  QueryView,
  Screen,
  ScrollContent,
  SectionTitle,
} from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetPriceComparisonQuery } from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { spacing } from '../../styles';
import { formatInstantDate } from '../../utils/dates';
import { ComparisonMenu } from './components/ComparisonMenu';
import { QuoteCard } from './components/QuoteCard';

export function PriceComparisonScreen({
  route,
}: RootScreenProps<'PriceComparison'>) {
  const { t } = useTranslation();
  const { id: organisationId, timeZone } = useOrganisation();
  const comparisonQuery = useGetPriceComparisonQuery({
    organisationId,
    id: route.params.comparisonId,
  });
  const comparison = getAccessibleData(comparisonQuery);
  return (
    <Screen
      title={t('priceRequests.request')}
      subtitle={comparison && formatInstantDate(comparison.createdAt, timeZone)}
      actions={comparison && <ComparisonMenu comparison={comparison} />}
    >
      <QueryView query={comparisonQuery}>
        {({ description, requests }) => (
          <ScrollContent onRefresh={comparisonQuery.refetch}>
            <Card>
              <ExpandableText text={description} collapsedLineCount={4} />
            </Card>
            <SectionTitle title={t('priceRequests.quotes')} />
            <View style={styles.grid}>
              {requests.map(request => (
                <QuoteCard
                  key={request.id}
                  request={request}
                  comparedRequests={requests}
                />
              ))}
            </View>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

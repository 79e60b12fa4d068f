import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, Row } from '../../../components/common';
import { PriceRequestBadge } from '../../../components/PriceRequest/PriceRequestBadge';
import {
  formatLeadTime,
  formatQuotePrice,
} from '../../../components/PriceRequest/quoteText';
import type { PriceRequest } from '../../../services/api/generated';
import { spacing, textStyles } from '../../../styles';
import { QuoteActions } from './QuoteActions';
import { hasLowestPrice, hasShortestLeadTime } from './quoteRanking';

interface QuoteFigureProps {
  label: string;
  /** Replaces `label` when `isBest` is true. */
  bestLabel: string;
  value: string | undefined;
  isBest: boolean;
}

function QuoteFigure({ label, bestLabel, value, isBest }: QuoteFigureProps) {
  return (
    <View accessible>
      <AppText
        variant={isBest ? 'badge' : 'caption'}
        color={isBest ? 'success' : 'textSecondary'}
      >
        {isBest ? bestLabel : label}
      </AppText>
      <AppText variant="heading" color={isBest ? 'success' : 'text'}>
        {value}
      </AppText>
    </View>
  );
}

interface QuoteCardProps {
  request: PriceRequest;
  /** Every request of the comparison, including `request`. */
  comparedRequests: PriceRequest[];
}

export function QuoteCard({ request, comparedRequests }: QuoteCardProps) {
  const { t } = useTranslation();
  const hasQuote = request.quotePrice !== null;
  const hasNeighbours = comparedRequests.length > 1;
  return (
    <Card style={styles.card}>
      <AppText
        role="heading"
        variant="value"
        numberOfLines={hasNeighbours ? 2 : undefined}
        style={hasNeighbours && styles.name}
      >
        {request.partnerName}
      </AppText>
      <Row>
        <PriceRequestBadge request={request} />
      </Row>
      <Divider />
      {hasQuote && (
        <>
          <QuoteFigure
            label={t('common.price')}
            bestLabel={t('priceRequests.lowestPrice')}
            value={formatQuotePrice(request)}
            isBest={hasLowestPrice(request, comparedRequests)}
          />
          <QuoteFigure
            label={t('priceRequests.leadTime')}
            bestLabel={t('priceRequests.fastest')}
            value={formatLeadTime(request)}
            isBest={hasShortestLeadTime(request, comparedRequests)}
          />
        </>
      )}
      <AppText variant="caption" color="textSecondary" style={styles.note}>
        {hasQuote ? request.note : t('priceRequests.noQuote')}
      </AppText>
      <QuoteActions request={request} canWithdraw={hasNeighbours} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: spacing.md },
  // Room for two lines keeps the figures of neighbouring cards level.
  name: { minHeight: 2 * textStyles.value.lineHeight },
  note: { flexGrow: 1 },
});

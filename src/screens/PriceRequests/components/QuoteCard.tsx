import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Divider,
  ExpandableText,
  Row,
} from '../../../components/common';
import { formatPartnerName } from '../../../components/Partner/partnerNames';
import { PriceRequestBadge } from '../../../components/PriceRequest/PriceRequestBadge';
import {
  formatLeadTime,
  formatQuotePrice,
} from '../../../components/PriceRequest/quoteText';
import type { PriceRequest } from '../../../services/api/generated';
import { spacing, textStyles } from '../../../styles';
import { QuoteActions } from './QuoteActions';
import { hasLowestPrice, hasShortestLeadTime } from './quoteRanking';

const MAX_HALF_WIDTH_PRICE_LENGTH = '9999999.99'.length;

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
  const hasLongPrice = comparedRequests.some(
    other => (other.quotePrice?.length ?? 0) > MAX_HALF_WIDTH_PRICE_LENGTH,
  );
  return (
    <Card style={[styles.card, hasLongPrice && styles.fullWidth]}>
      <AppText
        role="heading"
        variant="value"

        style={hasNeighbours && styles.name}
      >
        {formatPartnerName(request.partnerName)}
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
      <View style={styles.note}>
        <ExpandableText
          text={hasQuote ? request.note : t('priceRequests.noQuote')}
          collapsedLineCount={3}
          variant="caption"
          color="textSecondary"
        />
      </View>
      <QuoteActions
        request={request}
        otherRequests={comparedRequests.filter(({ id }) => id !== request.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: spacing.md },
  fullWidth: { flexBasis: '100%' },
  // Room for two lines keeps the figures of neighbouring cards level.
  name: { minHeight: 2 * textStyles.value.lineHeight },
  note: { flexGrow: 1 },
});

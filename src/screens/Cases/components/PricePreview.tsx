import { useTranslation } from 'react-i18next';
import { Banner, InlineQueryView } from '../../../components/common';
import type { CasePricePreview } from '../../../services/api/generated';
import type { QueryResult } from '../../../services/api/queryStatus';
import { formatMoney } from '../../../utils/money';

interface PricePreviewProps {
  query: QueryResult<CasePricePreview>;
}

/** The price that the provider's list gives the work in a form. */
export function PricePreview({ query }: PricePreviewProps) {
  const { t } = useTranslation();

  function formatMessage(preview: CasePricePreview): string {
    const price = preview.price && formatMoney(preview.price, preview);
    const toothPrice =
      preview.toothPrice && formatMoney(preview.toothPrice, preview);
    if (toothPrice) {
      return price
        ? t('cases.price.forTeeth', { price, toothPrice })
        : t('cases.price.needsTeeth', { toothPrice });
    }
    return price
      ? t('cases.price.forCase', { price })
      : t('cases.price.unlisted');
  }

  return (
    <InlineQueryView query={query} errorMessage={t('cases.price.unavailable')}>
      {preview => (
        <Banner
          tone={preview.price === null ? 'neutral' : 'info'}
          icon="pricetag-outline"
          message={formatMessage(preview)}
        />
      )}
    </InlineQueryView>
  );
}

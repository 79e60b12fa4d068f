import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common';
import { formatCaseNumber } from '../../../components/LabCase/caseText';
import { formatQuote } from '../../../components/PriceRequest/quoteText';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  usePreviewLabCasePriceQuery,
  type PriceRequest,
} from '../../../services/api/generated';
import type { CaseSource } from './newCase';

function QuoteNote({ quote }: { quote: PriceRequest }) {
  const { t } = useTranslation();
  const { currentData: preview } = usePreviewLabCasePriceQuery({
    organisationId: useOrganisation().id,
    priceRequestId: quote.id,
  });
  const isAlreadyCharged =
    preview !== undefined && preview.price !== quote.quotePrice;
  return (
    <Banner
      tone="success"
      icon="pricetag-outline"
      message={t('cases.fromQuote', {
        providerName: quote.partnerName,
        quote: formatQuote(quote),
      })}
      detail={isAlreadyCharged ? t('cases.price.coveredByQuote') : undefined}
    />
  );
}

/** Describes the source records of a new case. */
export function NewCaseNotes({
  source: { quote, isTryIn, defaults },
}: {
  source: CaseSource;
}) {
  const { t } = useTranslation();
  const planItem = defaults?.planItem;
  return (
    <>
      {quote && <QuoteNote quote={quote} />}
      {isTryIn && <Banner tone="info" message={t('cases.price.tryIn')} />}
      {planItem && planItem.sentCaseNumber !== null && (
        <Banner
          tone="warning"
          message={t('cases.alreadySent', {
            number: formatCaseNumber(planItem.sentCaseNumber),
          })}
        />
      )}
      {planItem?.workType && (
        <Banner tone="info" message={t('cases.workAsBefore')} />
      )}
    </>
  );
}

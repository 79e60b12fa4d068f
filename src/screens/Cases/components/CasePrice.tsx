import { useTranslation } from 'react-i18next';
import { AppText, Button, TitledCard } from '../../../components/common';
import { formatPartnerName } from '../../../components/Partner/partnerNames';
import type { LabCase } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { i18n } from '../../../utils/language/i18n';
import { formatMoney } from '../../../utils/money';
import { PriceSheet } from './PriceSheet';

function explainPrice(labCase: LabCase): string | undefined {
  const { remakeCostBearer, providerName, clinicName } = labCase;
  if (labCase.tryInOfCaseId) {
    return i18n.t('cases.price.tryIn');
  }
  if (remakeCostBearer) {
    const name = formatPartnerName(
      remakeCostBearer === 'provider' ? providerName : clinicName,
    );
    return i18n.t('cases.price.borneBy', { name, context: labCase.kind });
  }
  if (
    labCase.priceRequestId &&
    !labCase.hasQuotePrice &&
    labCase.status !== 'cancelled'
  ) {
    return i18n.t('cases.price.coveredByQuote');
  }
  return labCase.hasListPrice ? i18n.t('cases.price.fromList') : undefined;
}

export function CasePrice({ labCase }: { labCase: LabCase }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { price, status, allowedActions } = labCase;
  if (price === null && status === 'cancelled') {
    return null;
  }
  const explanation = explainPrice(labCase);
  const actionLabel =
    price === null ? t('cases.price.set') : t('cases.price.change');
  return (
    <TitledCard
      title={t('common.price')}
      trailing={
        allowedActions.includes('setPrice') && (
          <Button variant="text" label={actionLabel} onPress={sheet.open} />
        )
      }
    >
      {price === null ? (
        <AppText color="textSecondary">{t('cases.price.notSet')}</AppText>
      ) : (
        <AppText variant="title" color="primary">
          {formatMoney(price, labCase)}
        </AppText>
      )}
      {explanation !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {explanation}
        </AppText>
      )}
      {sheet.isOpen && (
        <PriceSheet
          labCase={labCase}
          title={actionLabel}
          onClose={sheet.close}
        />
      )}
    </TitledCard>
  );
}

import { useTranslation } from 'react-i18next';
import { AppText, Button, TitledCard } from '../../../components/common';
import type { LabCase } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { formatMoney } from '../../../utils/money';
import { PriceSheet } from './PriceSheet';

export function CasePrice({ labCase }: { labCase: LabCase }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { price, status, allowedActions } = labCase;
  if (price === null && status === 'cancelled') {
    return null;
  }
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

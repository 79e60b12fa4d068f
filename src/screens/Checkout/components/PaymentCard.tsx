import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Divider,
  InfoRow,
  Row,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { layout } from '../../../styles';
import {
  formatAmount,
  formatMoney,
  isPositiveAmount,
} from '../../../utils/money';
import { ChargeRow } from './ChargeRow';
import type { CheckoutValues } from './checkoutForm';
import type { CheckoutTotals } from './checkoutTotals';
import { MethodFields } from './MethodFields';

interface PaymentCardProps {
  values: CheckoutValues;
  totals: CheckoutTotals;
}

export function PaymentCard({ values, totals }: PaymentCardProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { setValue } = useFormContext<CheckoutValues>();
  const { usedCredit, usableDeposit, amountToPay, paidAmount } = totals;
  const { deposit } = values.offer.account;
  const remainder = amountToPay.minus(paidAmount);
  return (
    <Card>
      {isPositiveAmount(deposit) && (
        <>
          <ChargeRow
            title={t('patientAccount.useDeposit')}
            subtitle={t('patientAccount.depositHeld', {
              amount: formatMoney(deposit, organisation),
            })}
            value={formatAmount(usableDeposit.neg(), organisation)}
            isSelected={values.isDepositUsed}
            onChange={isUsed =>
              setValue('isDepositUsed', isUsed, { shouldDirty: true })
            }
          />
          <Divider />
        </>
      )}
      {usedCredit.gt(0) && (
        <InfoRow
          label={t('checkout.usedCredit')}
          value={formatAmount(usedCredit.neg(), organisation)}
          valueColor="success"
        />
      )}
      <Row
        accessible
        aria-label={`${t('checkout.toPay')}: ${formatMoney(amountToPay, organisation)}`}
      >
        <AppText variant="bodyLarge" color="textSecondary" style={layout.fill}>
          {t('checkout.toPay')}
        </AppText>
        <AppText variant="title">
          {formatMoney(amountToPay, organisation)}
        </AppText>
      </Row>
      <MethodFields values={values} totals={totals} />
      {!remainder.eq(0) && (
        <InfoRow
          label={
            remainder.gt(0) ? t('checkout.leftToPay') : t('checkout.excess')
          }
          value={formatAmount(remainder.abs(), organisation)}
          valueColor={remainder.gt(0) ? 'warning' : 'success'}
        />
      )}
    </Card>
  );
}

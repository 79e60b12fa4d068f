import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrganisation, usePermission } from '../../contexts/SessionContext';
import { getToday } from '../../utils/dates';
import { AmountField, ChipField, DateTimeField } from '../common';
import type { PaymentValues } from './paymentForm';
import { getPaymentMethodOptions } from './paymentMethods';

interface PaymentFieldsProps {
  amountHint?: string;
  methodLabel: string;
}

/** The fields that payments and refunds share. It needs a FormProvider. */
export function PaymentFields({ amountHint, methodLabel }: PaymentFieldsProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const canBackdate = usePermission('organisation.administer');
  const { control } = useFormContext<PaymentValues>();
  return (
    <>
      <AmountField
        control={control}
        name="amount"
        label={t('common.amount')}
        hint={amountHint}
        currencyFormat={organisation}
        isRequired
      />
      <ChipField
        control={control}
        name="method"
        label={methodLabel}
        options={getPaymentMethodOptions()}
      />
      {canBackdate && (
        <DateTimeField
          control={control}
          name="date"
          mode="date"
          label={t('common.date')}
          maximumDate={getToday(organisation.timeZone)}
          isRequired
        />
      )}
    </>
  );
}

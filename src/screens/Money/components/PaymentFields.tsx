import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  ChipField,
  DateTimeField,
} from '../../../components/common';
import { getPaymentMethodOptions } from '../../../components/Invoice/paymentMethods';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import { getToday } from '../../../utils/dates';
import type { PaymentValues } from './paymentForm';

interface PaymentFieldsProps {
  amountHint: string | undefined;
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

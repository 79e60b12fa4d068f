import { useTranslation } from 'react-i18next';
import {
  AmountField,
  ChipField,
  DateTimeField,
} from '../../../components/common';
import { getPaymentMethodOptions } from '../../../components/Payment/paymentMethods';
import { useOrganisation } from '../../../contexts/SessionContext';
import type {
  PartnerAccount,
  PaymentMethod,
} from '../../../services/api/generated';
import type { ApiForm } from '../../../shared/hooks/useApiForm';
import { getToday } from '../../../utils/dates';
import { needsExpenseAmount } from './accountParty';

export interface AccountPaymentValues {
  amount: string;
  method: PaymentMethod;
  date: string;
  expenseAmount: string;
  /** Records a new payment although the other party has recorded one of the same amount. */
  isSeparate?: boolean;
}

export function getAccountPaymentBody({
  amount,
  method,
  date,
  expenseAmount,
}: AccountPaymentValues) {
  return { amount, method, date, expenseAmount: expenseAmount || undefined };
}

interface AccountPaymentFieldsProps {
  account: PartnerAccount;
  form: ApiForm<AccountPaymentValues>;
  amountHint?: string;
}

export function AccountPaymentFields({
  account,
  form: { control },
  amountHint,
}: AccountPaymentFieldsProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  return (
    <>
      <AmountField
        control={control}
        name="amount"
        label={t('common.amount')}
        hint={amountHint}
        currencyFormat={account}
        isRequired
      />
      {needsExpenseAmount(organisation, account) && (
        <AmountField
          control={control}
          name="expenseAmount"
          label={t('partnerAccounts.expenseAmount')}
          hint={t('partnerAccounts.expenseAmountHint')}
          currencyFormat={organisation}
          isRequired
        />
      )}
      <ChipField
        control={control}
        name="method"
        label={t('money.method')}
        options={getPaymentMethodOptions()}
      />
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('common.date')}
        maximumDate={getToday(account.timeZone)}
        isRequired
      />
    </>
  );
}

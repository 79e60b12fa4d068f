import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, FormSheet } from '../../../components/common';
import { formatPartnerName } from '../../../components/Partner/partnerNames';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useConfirmPartnerPaymentMutation,
  useCreatePartnerPaymentMutation,
  useListPartnerPaymentsQuery,
  type PartnerAccount,
  type PartnerPayment,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatShortDate, getToday } from '../../../utils/dates';
import {
  formatMoney,
  isPositiveAmount,
  readAmountOrZero,
} from '../../../utils/money';
import {
  AccountPaymentFields,
  getAccountPaymentBody,
  type AccountPaymentValues,
} from './AccountPaymentFields';

interface NewPaymentSheetProps {
  account: PartnerAccount;
  /** The month on screen, whose list of payments is already loaded. */
  month: string;
  onSaved(date: string): void;
  onClose(): void;
}

/** Offers to confirm the other party's payment of the same amount, so that one transfer is not entered twice. */
export function NewPaymentSheet({
  account,
  month,
  onSaved,
  onClose,
}: NewPaymentSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const args = {
    organisationId: useOrganisation().id,
    partnerId: account.partnerId,
  };
  const { currentData: payments } = useListPartnerPaymentsQuery(
    { ...args, month },
    { refetchOnMountOrArgChange: true },
  );
  const [createPayment] = useCreatePartnerPaymentMutation();
  const [confirmPayment] = useConfirmPartnerPaymentMutation();

  function findMatchingPayment(amount: string): PartnerPayment | undefined {
    return payments?.items.find(
      payment =>
        payment.allowedActions.includes('confirm') &&
        readAmountOrZero(amount, account).eq(payment.amount),
    );
  }

  const form = useApiForm<AccountPaymentValues>({
    defaultValues: {
      amount: '',
      method: 'cash',
      date: getToday(account.timeZone),
      expenseAmount: '',
      isSeparate: false,
    },
    async onSubmit(values, idempotency) {
      const body = getAccountPaymentBody(values);
      const match = !values.isSeparate && findMatchingPayment(values.amount);
      const request = match
        ? confirmPayment({
            ...args,
            id: match.id,
            ...idempotency,
            body: { version: match.version, expenseAmount: body.expenseAmount },
          })
        : createPayment({ ...args, ...idempotency, body });
      const { date } = await request.unwrap();
      showToast(
        match
          ? t('partnerAccounts.paymentConfirmed')
          : t('money.paymentRecorded'),
      );
      onSaved(date);
      onClose();
    },
  });
  const matchingPayment = findMatchingPayment(
    useWatch({ control: form.control, name: 'amount' }),
  );

  return (
    <FormSheet
      title={t('partnerAccounts.recordPayment')}
      form={form}
      submitLabel={matchingPayment && t('partnerAccounts.match.confirm')}
      secondarySubmit={
        matchingPayment && {
          label: t('partnerAccounts.match.separate'),
          name: 'isSeparate',
        }
      }
      onClose={onClose}
    >
      {matchingPayment && (
        <Banner
          tone="warning"
          message={t('partnerAccounts.match.message', {
            name: formatPartnerName(account.partnerName),
            amount: formatMoney(matchingPayment.amount, account),
            date: formatShortDate(matchingPayment.date, account.timeZone),
          })}
        />
      )}
      <AccountPaymentFields
        account={account}
        form={form}
        amountHint={
          isPositiveAmount(account.balance)
            ? t('partnerAccounts.balanceHint', {
                amount: formatMoney(account.balance, account),
              })
            : undefined
        }
      />
    </FormSheet>
  );
}

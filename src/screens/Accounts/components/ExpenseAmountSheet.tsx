import { useTranslation } from 'react-i18next';
import { AmountField, FormSheet } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useConfirmPartnerPaymentMutation,
  useUpdatePartnerPaymentMutation,
  type PartnerAccount,
  type PartnerPayment,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatMoney } from '../../../utils/money';

interface ExpenseAmountSheetProps {
  account: PartnerAccount;
  payment: PartnerPayment;
  /** Saving confirms the payment. Otherwise it corrects the expense of a confirmed one. */
  isConfirmation?: boolean;
  onClose(): void;
}

/** Asks a clinic what a payment in another currency cost in its own. */
export function ExpenseAmountSheet({
  account,
  payment,
  isConfirmation,
  onClose,
}: ExpenseAmountSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const [confirmPayment] = useConfirmPartnerPaymentMutation();
  const [updatePayment] = useUpdatePartnerPaymentMutation();
  const form = useApiForm({
    record: payment,
    defaultValues: { expenseAmount: payment.expenseAmount ?? '' },
    async onSubmit(values, idempotency) {
      const sendRequest = isConfirmation ? confirmPayment : updatePayment;
      await sendRequest({
        organisationId: organisation.id,
        partnerId: account.partnerId,
        id: payment.id,
        ...idempotency,
        body: { ...values, version: form.loadedVersion },
      }).unwrap();
      showToast(
        isConfirmation
          ? t('partnerAccounts.paymentConfirmed')
          : t('common.saved'),
      );
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('partnerAccounts.paymentOf', {
        amount: formatMoney(payment.amount, account),
      })}
      form={form}
      submitLabel={isConfirmation ? t('partnerAccounts.confirm') : undefined}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="expenseAmount"
        label={t('partnerAccounts.expenseAmount')}
        hint={t('partnerAccounts.expenseAmountHint')}
        currencyFormat={organisation}
        isRequired
      />
    </FormSheet>
  );
}

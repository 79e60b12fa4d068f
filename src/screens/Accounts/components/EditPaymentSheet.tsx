import { useTranslation } from 'react-i18next';
import { Banner, FormSheet } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useUpdatePartnerPaymentMutation,
  type PartnerAccount,
  type PartnerPayment,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import {
  AccountPaymentFields,
  getAccountPaymentBody,
  type AccountPaymentValues,
} from './AccountPaymentFields';

interface EditPaymentSheetProps {
  account: PartnerAccount;
  payment: PartnerPayment;
  onSaved(): void;
  onClose(): void;
}

export function EditPaymentSheet({
  account,
  payment,
  onSaved,
  onClose,
}: EditPaymentSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId } = useOrganisation();
  const [updatePayment] = useUpdatePartnerPaymentMutation();
  const { id, amount, method, date, expenseAmount } = payment;
  const form = useApiForm<AccountPaymentValues>({
    record: payment,
    defaultValues: { amount, method, date, expenseAmount: expenseAmount ?? '' },
    async onSubmit(_values, idempotency) {
      await updatePayment({
        organisationId,
        partnerId: account.partnerId,
        id,
        ...idempotency,
        body: form.getChanges(getAccountPaymentBody),
      }).unwrap();
      showToast(t('common.saved'));
      onSaved();
    },
  });
  return (
    <FormSheet title={t('money.correctPayment')} form={form} onClose={onClose}>
      {account.isShared && payment.status === 'confirmed' && (
        <Banner
          tone="info"
          message={t('partnerAccounts.needsNewConfirmation', {
            name: account.partnerName,
          })}
        />
      )}
      <AccountPaymentFields account={account} form={form} />
    </FormSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { FormSheet, TextField } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useDisputePartnerPaymentMutation,
  type PartnerAccount,
  type PartnerPayment,
} from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatMoney } from '../../../utils/money';

interface DisputeSheetProps {
  account: PartnerAccount;
  payment: PartnerPayment;
  onSaved(): void;
  onClose(): void;
}

export function DisputeSheet({
  account,
  payment,
  onSaved,
  onClose,
}: DisputeSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId } = useOrganisation();
  const [disputePayment] = useDisputePartnerPaymentMutation();
  const { partnerId, partnerName: name } = account;
  const form = useApiForm({
    record: payment,
    defaultValues: { reason: '' },
    async onSubmit({ reason }, idempotency) {
      await disputePayment({
        organisationId,
        partnerId,
        id: payment.id,
        ...idempotency,
        body: { reason, version: form.loadedVersion },
      }).unwrap();
      showToast(t('partnerAccounts.dispute.sent'));
      onSaved();
    },
  });
  return (
    <FormSheet
      title={t('partnerAccounts.paymentOf', {
        amount: formatMoney(payment.amount, account),
      })}
      form={form}
      submitLabel={t('partnerAccounts.dispute.submit')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('partnerAccounts.dispute.reason')}
        hint={t('partnerAccounts.dispute.hint', { name })}
        maxLength={inputLimits.disputePartnerPayment.reason.maxLength}
      />
    </FormSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { AmountField, ChipField, FormSheet } from '../../../components/common';
import { getPaymentMethodOptions } from '../../../components/Invoice/paymentMethods';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreatePaymentMutation,
  type Invoice,
  type Payment,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';

interface PaymentSheetProps {
  invoice: Invoice;
  onClose(): void;
}

export function PaymentSheet({ invoice, onClose }: PaymentSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const [createPayment] = useCreatePaymentMutation();

  const form = useApiForm<Pick<Payment, 'amount' | 'method'>>({
    defaultValues: { amount: invoice.amountDue, method: 'cash' },
    async onSubmit(body, idempotency) {
      await createPayment({
        organisationId: organisation.id,
        id: invoice.id,
        ...idempotency,
        body,
      }).unwrap();
      showToast(t('money.paymentRecorded'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('money.addPayment')}
      form={form}
      submitLabel={t('money.recordPayment')}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="amount"
        label={t('common.amount')}
        currencyFormat={organisation}
        isRequired
      />
      <ChipField
        control={form.control}
        name="method"
        label={t('money.method')}
        options={getPaymentMethodOptions(t)}
      />
    </FormSheet>
  );
}

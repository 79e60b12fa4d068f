import Big from 'big.js';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/common';
import { PaymentFields } from '../../../components/Payment/PaymentFields';
import {
  getNewPaymentValues,
  getPaymentBody,
} from '../../../components/Payment/paymentForm';
import { useOverpaymentConfirmation } from '../../../components/Payment/useOverpaymentConfirmation';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreatePaymentMutation,
  type InvoiceDetail,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatMoney } from '../../../utils/money';

interface PaymentSheetProps {
  invoice: InvoiceDetail;
  onClose(): void;
}

function getSuggestedAmount({ instalments, amountDue }: InvoiceDetail): string {
  return (
    instalments.find(instalment => instalment.paidAt === null)?.amountDue ??
    amountDue
  );
}

export function PaymentSheet({ invoice, onClose }: PaymentSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const confirmOverpayment = useOverpaymentConfirmation();
  const [createPayment] = useCreatePaymentMutation();

  const form = useApiForm({
    record: invoice,
    defaultValues: {
      ...getNewPaymentValues(getSuggestedAmount(invoice), organisation),
      // Held by the form: after a lost response, the refetched invoice already includes the payment that Retry sends.
      amountDue: invoice.amountDue,
      patientBalance: invoice.patientBalance,
    },
    fieldNames: { paidAt: 'date' },
    async onSubmit(values, idempotency) {
      if (
        !(await confirmOverpayment(
          values.amount,
          new Big(values.patientBalance),
        ))
      ) {
        return;
      }
      await createPayment({
        organisationId: organisation.id,
        id: invoice.id,
        ...idempotency,
        body: {
          ...getPaymentBody(values, form.loadedValues, organisation.timeZone),
          version: form.loadedVersion,
        },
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
      <FormProvider {...form}>
        <PaymentFields
          amountHint={t('money.dueHint', {
            amount: formatMoney(form.loadedValues.amountDue, organisation),
          })}
          methodLabel={t('money.method')}
        />
      </FormProvider>
    </FormSheet>
  );
}

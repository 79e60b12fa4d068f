import Big from 'big.js';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/common';
import { DeletePaymentRow } from '../../../components/Payment/DeletePaymentRow';
import { PaymentFields } from '../../../components/Payment/PaymentFields';
import {
  getPaymentBody,
  getPaymentValues,
} from '../../../components/Payment/paymentForm';
import { useOverpaymentConfirmation } from '../../../components/Payment/useOverpaymentConfirmation';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreatePaymentMutation,
  useUpdatePaymentMutation,
  type InvoiceDetail,
  type Payment,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatMoney } from '../../../utils/money';

interface PaymentSheetProps {
  invoice: InvoiceDetail;
  /** The payment to correct; omitted for a new one. */
  payment?: Payment;
  onClose(): void;
}

function getSuggestedAmount({ instalments, amountDue }: InvoiceDetail): string {
  return (
    instalments.find(instalment => instalment.paidAt === null)?.amountDue ??
    amountDue
  );
}

export function PaymentSheet({ invoice, payment, onClose }: PaymentSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const confirmOverpayment = useOverpaymentConfirmation();
  const [createPayment] = useCreatePaymentMutation();
  const [updatePayment] = useUpdatePaymentMutation();
  const [defaultValues] = useState(() =>
    getPaymentValues(payment, getSuggestedAmount(invoice), organisation),
  );
  // Fixed on opening: after a lost response, the refetched invoice already includes the payment that Retry sends.
  const [amountDue] = useState(() =>
    new Big(invoice.amountDue).plus(payment?.amount ?? 0),
  );

  const form = useApiForm({
    defaultValues,
    fieldNames: { paidAt: 'date' },
    async onSubmit(values, idempotency) {
      const canAddCredit =
        invoice.status !== 'void' &&
        new Big(values.amount).gt(payment?.amount ?? 0);
      if (
        canAddCredit &&
        !(await confirmOverpayment(values.amount, amountDue))
      ) {
        return;
      }
      const request = {
        organisationId: organisation.id,
        id: invoice.id,
        body: getPaymentBody(values, defaultValues, organisation.timeZone),
      };
      if (payment) {
        await updatePayment({ ...request, paymentId: payment.id }).unwrap();
      } else {
        await createPayment({ ...request, ...idempotency }).unwrap();
      }
      showToast(payment ? t('common.saved') : t('money.paymentRecorded'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={payment ? t('money.correctPayment') : t('money.addPayment')}
      form={form}
      submitLabel={
        payment ? t('money.saveCorrection') : t('money.recordPayment')
      }
      onClose={onClose}
    >
      <FormProvider {...form}>
        <PaymentFields
          amountHint={
            payment
              ? undefined
              : t('money.dueHint', {
                  amount: formatMoney(amountDue, organisation),
                })
          }
          methodLabel={t('money.method')}
        />
      </FormProvider>
      {payment && (
        <DeletePaymentRow
          payment={payment}
          invoiceId={invoice.id}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}

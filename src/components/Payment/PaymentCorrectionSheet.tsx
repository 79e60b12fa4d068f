import Big from 'big.js';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { Payment } from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { CheckboxField, FormSheet, TextField } from '../common';
import { AllocationRows } from './AllocationRows';
import { DeletePaymentRow } from './DeletePaymentRow';
import { PaymentFields } from './PaymentFields';
import { getPaymentBody, getPaymentValues, isRefund } from './paymentForm';
import { useOverpaymentConfirmation } from './useOverpaymentConfirmation';
import { usePaymentWrites, type PaymentParent } from './usePaymentWrites';

interface PaymentCorrectionSheetProps {
  /** A payment or a refund. */
  payment: Payment;
  parent: PaymentParent;
  /** All that the patient owes; an increase above it becomes credit. Omitted on a void invoice. */
  amountOwed?: Big;
  onClose(): void;
}

export function PaymentCorrectionSheet({
  payment,
  parent,
  amountOwed,
  onClose,
}: PaymentCorrectionSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const confirmOverpayment = useOverpaymentConfirmation();
  const { saveChanges, deleteRecord } = usePaymentWrites(payment, parent);
  const isRefundRecord = isRefund(payment);

  const form = useApiForm({
    record: payment,
    defaultValues: {
      ...getPaymentValues(payment, organisation),
      note: payment.note,
      reason: payment.reason ?? '',
      stillOwed: payment.stillOwed,
    },
    fieldNames: { paidAt: 'date' },
    async onSubmit({ amount }, idempotency) {
      const canAddCredit = amountOwed && !isRefundRecord && !payment.isDeposit;
      if (
        canAddCredit &&
        !(await confirmOverpayment(amount, amountOwed.plus(payment.amount)))
      ) {
        return;
      }
      const body = form.getChanges(
        ({ note, reason, stillOwed, ...values }) => ({
          ...getPaymentBody(values, form.loadedValues, organisation.timeZone),
          note,
          reason,
          stillOwed,
        }),
      );
      await saveChanges(body, idempotency);
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={
        isRefundRecord ? t('money.correctRefund') : t('money.correctPayment')
      }
      form={form}
      submitLabel={t('money.saveCorrection')}
      onClose={onClose}
    >
      {payment.allocations.length > 1 && <AllocationRows payment={payment} />}
      <FormProvider {...form}>
        <PaymentFields
          methodLabel={
            isRefundRecord ? t('money.refundMethod') : t('money.method')
          }
        />
      </FormProvider>
      {payment.isDeposit && !isRefundRecord && (
        <TextField
          control={form.control}
          name="note"
          label={t('patientAccount.depositNote')}
        />
      )}
      {isRefundRecord && (
        <TextField
          control={form.control}
          name="reason"
          label={t('money.reason')}
          isRequired={payment.reason !== null}
        />
      )}
      {isRefundRecord && payment.invoiceId !== null && amountOwed && (
        <CheckboxField
          control={form.control}
          name="stillOwed"
          label={t('money.stillOwed')}
          hint={t('money.stillOwedHint')}
        />
      )}
      <DeletePaymentRow
        payment={payment}
        onDelete={() => deleteRecord().then(onClose)}
      />
    </FormSheet>
  );
}

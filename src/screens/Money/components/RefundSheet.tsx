import Big from 'big.js';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CheckboxField,
  FormSheet,
  TextField,
} from '../../../components/common';
import { DeletePaymentRow } from '../../../components/Payment/DeletePaymentRow';
import { PaymentFields } from '../../../components/Payment/PaymentFields';
import {
  getOverpaidAmount,
  getPaymentBody,
  getPaymentValues,
} from '../../../components/Payment/paymentForm';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateRefundMutation,
  useUpdateRefundMutation,
  type Invoice,
  type Payment,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatMoney } from '../../../utils/money';

interface RefundSheetProps {
  invoice: Invoice;
  /** The refund to correct; omitted for a new one. */
  refund?: Payment;
  onClose(): void;
}

export function RefundSheet({ invoice, refund, onClose }: RefundSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const [createRefund] = useCreateRefundMutation();
  const [updateRefund] = useUpdateRefundMutation();
  const maximumAmount = new Big(invoice.paidTotal).minus(refund?.amount ?? 0);
  const suggestedAmount =
    getOverpaidAmount(invoice)?.toFixed(organisation.fractionDigits) ?? '';
  const [defaultValues] = useState(() => ({
    ...getPaymentValues(refund, suggestedAmount, organisation),
    reason: refund?.reason ?? '',
    stillOwed: refund?.stillOwed ?? false,
  }));

  const form = useApiForm({
    defaultValues,
    fieldNames: { paidAt: 'date' },
    async onSubmit({ reason, stillOwed, ...values }, idempotency) {
      const request = {
        organisationId: organisation.id,
        id: invoice.id,
        body: {
          ...getPaymentBody(values, defaultValues, organisation.timeZone),
          reason,
          stillOwed,
        },
      };
      if (refund) {
        await updateRefund({ ...request, paymentId: refund.id }).unwrap();
      } else {
        await createRefund({ ...request, ...idempotency }).unwrap();
      }
      showToast(refund ? t('common.saved') : t('money.refundRecorded'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={refund ? t('money.correctRefund') : t('money.refund')}
      form={form}
      submitLabel={refund ? t('money.saveCorrection') : t('money.recordRefund')}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <PaymentFields
          amountHint={t('money.refundHint', {
            amount: formatMoney(maximumAmount, organisation),
          })}
          methodLabel={t('money.refundMethod')}
        />
      </FormProvider>
      <TextField
        control={form.control}
        name="reason"
        label={t('money.refundReason')}
        isRequired
      />
      {invoice.status !== 'void' && (
        <CheckboxField
          control={form.control}
          name="stillOwed"
          label={t('money.stillOwed')}
          hint={t('money.stillOwedHint')}
        />
      )}
      {refund && (
        <DeletePaymentRow
          payment={refund}
          invoiceId={invoice.id}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ChipField,
  FormSheet,
  TextField,
} from '../../../components/common';
import { getRefundMethod } from '../../../components/Payment/paymentForm';
import { getPaymentMethodOptions } from '../../../components/Payment/paymentMethods';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useVoidInvoiceMutation,
  type InvoiceDetail,
  type PaymentMethod,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatMoney, isPositiveAmount } from '../../../utils/money';

const OUTCOMES = ['credit', 'keep', 'refund'] as const;

interface VoidValues {
  /** The outcome for the invoice's payments. Empty until the user chooses. */
  outcome: (typeof OUTCOMES)[number] | '';
  method: PaymentMethod;
  reason: string;
  /** Held by the form, so that the question matches the version that is sent. */
  paidTotal: string;
}

interface VoidInvoiceSheetProps {
  invoice: InvoiceDetail;
  onClose(): void;
}

export function VoidInvoiceSheet({ invoice, onClose }: VoidInvoiceSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const [voidInvoice] = useVoidInvoiceMutation();
  const { id, number, patientName: name } = invoice;

  const form = useApiForm<VoidValues>({
    record: invoice,
    defaultValues: {
      outcome: '',
      method: getRefundMethod(invoice),
      reason: '',
      paidTotal: invoice.paidTotal,
    },
    fieldNames: { 'refund.reason': 'reason' },
    async onSubmit(values, idempotency) {
      const body = {
        version: form.loadedVersion,
        releasePayments: values.outcome === 'credit',
        refund:
          values.outcome === 'refund'
            ? { method: values.method, reason: values.reason }
            : undefined,
      };
      await voidInvoice({
        organisationId: organisation.id,
        id,
        ...idempotency,
        body,
      }).unwrap();
      showToast(t('money.voided'));
      onClose();
    },
  });
  const { control } = form;
  const { paidTotal } = form.loadedValues;
  const outcome = useWatch({ control, name: 'outcome' });
  const outcomes = OUTCOMES.filter(
    value =>
      value !== 'refund' || invoice.allowedActions.includes('voidAndRefund'),
  );

  return (
    <FormSheet
      title={t('money.void')}
      form={form}
      submitLabel={t('money.void')}
      isDestructive
      onClose={onClose}
    >
      <AppText variant="bodyLarge">
        {t('money.voidMessage', { number, name })}
      </AppText>
      {isPositiveAmount(paidTotal) && (
        <ChipField
          control={control}
          name="outcome"
          label={t('money.voidOutcomes.question', {
            amount: formatMoney(paidTotal, organisation),
          })}
          hint={outcome ? t(`money.voidOutcomes.${outcome}.hint`) : undefined}
          options={outcomes.map(value => ({
            value,
            label: t(`money.voidOutcomes.${value}.label`),
          }))}
          isRequired
        />
      )}
      {outcome === 'refund' && (
        <>
          <ChipField
            control={control}
            name="method"
            label={t('money.refundMethod')}
            options={getPaymentMethodOptions()}
          />
          <TextField
            control={control}
            name="reason"
            label={t('money.reason')}
            isRequired
          />
        </>
      )}
    </FormSheet>
  );
}

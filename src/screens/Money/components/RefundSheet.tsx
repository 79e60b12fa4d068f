import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CheckboxField,
  FormSheet,
  TextField,
} from '../../../components/common';
import { PaymentFields } from '../../../components/Payment/PaymentFields';
import {
  getNewPaymentValues,
  getPaymentBody,
  getRefundMethod,
} from '../../../components/Payment/paymentForm';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateRefundMutation,
  type InvoiceDetail,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatMoney, getRemainder } from '../../../utils/money';

interface RefundSheetProps {
  invoice: InvoiceDetail;
  onClose(): void;
}

export function RefundSheet({ invoice, onClose }: RefundSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const [createRefund] = useCreateRefundMutation();
  const isVoid = invoice.status === 'void';
  const credit = getRemainder(0, invoice.patientBalance);
  const refundableAmount = credit.plus(invoice.paidTotal);

  const form = useApiForm({
    record: invoice,
    defaultValues: {
      ...getNewPaymentValues(
        isVoid ? refundableAmount : credit,
        organisation,
        getRefundMethod(invoice),
      ),
      reason: '',
      stillOwed: false,
      expectedCredit: credit.toFixed(),
    },
    fieldNames: { paidAt: 'date' },
    async onSubmit(
      { reason, stillOwed, expectedCredit, ...values },
      idempotency,
    ) {
      await createRefund({
        organisationId: organisation.id,
        id: invoice.id,
        ...idempotency,
        body: {
          ...getPaymentBody(values, form.loadedValues, organisation.timeZone),
          reason,
          stillOwed,
          expectedCredit,
          version: form.loadedVersion,
        },
      }).unwrap();
      showToast(t('money.refundRecorded'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('money.refund')}
      form={form}
      submitLabel={t('money.recordRefund')}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <PaymentFields
          amountHint={t(
            credit.gt(0) ? 'money.refundCreditHint' : 'money.refundHint',
            {
              amount: formatMoney(refundableAmount, organisation),
              credit: formatMoney(credit, organisation),
            },
          )}
          methodLabel={t('money.refundMethod')}
        />
      </FormProvider>
      <TextField
        control={form.control}
        name="reason"
        label={t('money.reason')}
        isRequired
      />
      {!isVoid && (
        <CheckboxField
          control={form.control}
          name="stillOwed"
          label={t('money.stillOwed')}
          hint={t('money.stillOwedHint')}
        />
      )}
    </FormSheet>
  );
}

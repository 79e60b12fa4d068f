import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet, TextField } from '../../../components/common';
import { PaymentFields } from '../../../components/Payment/PaymentFields';
import {
  getNewPaymentValues,
  getPaymentBody,
} from '../../../components/Payment/paymentForm';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreatePatientRefundMutation,
  type PatientAccount,
  type StatementEntry,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import {
  formatMoney,
  isPositiveAmount,
  sumAmounts,
} from '../../../utils/money';

interface AccountRefundSheetProps {
  account: PatientAccount;
  /** Latest first. */
  entries: StatementEntry[];
  onClose(): void;
}

/** Refunds the credit, and then the deposit. */
export function AccountRefundSheet({
  account,
  entries,
  onClose,
}: AccountRefundSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const [createPatientRefund] = useCreatePatientRefundMutation();
  const { credit, deposit } = account;
  const hasCredit = isPositiveAmount(credit);
  const source = entries.find(
    ({ type }) => type === (hasCredit ? 'payment' : 'deposit'),
  );

  const form = useApiForm({
    record: account,
    defaultValues: {
      ...getNewPaymentValues(
        hasCredit ? credit : deposit,
        organisation,
        source?.method ?? undefined,
      ),
      reason: '',
    },
    fieldNames: { paidAt: 'date' },
    async onSubmit({ reason, ...values }, idempotency) {
      await createPatientRefund({
        organisationId: organisation.id,
        id: account.patientId,
        ...idempotency,
        body: {
          ...getPaymentBody(values, form.loadedValues, organisation.timeZone),
          reason,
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
          amountHint={t('patientAccount.refundHint', {
            amount: formatMoney(sumAmounts([credit, deposit]), organisation),
          })}
          methodLabel={t('money.refundMethod')}
        />
      </FormProvider>
      <TextField
        control={form.control}
        name="reason"
        label={t('money.reason')}
        isRequired
      />
    </FormSheet>
  );
}

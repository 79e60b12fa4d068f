import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  FormSheet,
  InfoRow,
  QueryView,
  TextField,
} from '../../../components/common';
import { PaymentDetailSheet } from '../../../components/Payment/PaymentDetailSheet';
import { PaymentFields } from '../../../components/Payment/PaymentFields';
import {
  getNewPaymentValues,
  getPaymentBody,
} from '../../../components/Payment/paymentForm';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreatePatientPaymentMutation,
  useGetPatientAccountQuery,
  type PatientAccount,
  type Payment,
} from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatMoney, isPositiveAmount } from '../../../utils/money';

interface DepositSheetProps {
  patientId: string;
  onClose(): void;
}

interface DepositFormProps {
  account: PatientAccount;
  onClose(): void;
}

function DepositForm({ account, onClose }: DepositFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const [createPatientPayment] = useCreatePatientPaymentMutation();
  const [deposit, setDeposit] = useState<Payment>();

  const form = useApiForm({
    record: account,
    defaultValues: { ...getNewPaymentValues(0, organisation), note: '' },
    fieldNames: { paidAt: 'date' },
    async onSubmit({ note, ...values }, idempotency) {
      const payment = await createPatientPayment({
        organisationId: organisation.id,
        id: account.patientId,
        ...idempotency,
        body: {
          ...getPaymentBody(values, form.loadedValues, organisation.timeZone),
          note,
          isDeposit: true,
          version: form.loadedVersion,
        },
      }).unwrap();
      showToast(t('patientAccount.depositRecorded'));
      setDeposit(payment);
    },
  });

  if (deposit) {
    return (
      <PaymentDetailSheet
        paymentId={deposit.id}
        account={account}
        onClose={onClose}
      />
    );
  }
  return (
    <FormSheet
      title={t('patientAccount.takeDeposit')}
      form={form}
      submitLabel={t('patientAccount.recordDeposit')}
      onClose={onClose}
    >
      {isPositiveAmount(account.deposit) && (
        <InfoRow
          icon="lock-closed-outline"
          label={t('patientAccount.alreadyHeld')}
          value={formatMoney(account.deposit, organisation)}
        />
      )}
      <FormProvider {...form}>
        <PaymentFields
          amountHint={t('patientAccount.depositHint')}
          methodLabel={t('money.method')}
        />
      </FormProvider>
      <TextField
        control={form.control}
        name="note"
        label={t('patientAccount.depositNote')}
        maxLength={inputLimits.createPatientPayment.note.maxLength}
      />
    </FormSheet>
  );
}

export function DepositSheet({ patientId, onClose }: DepositSheetProps) {
  const { t } = useTranslation();
  const accountQuery = useGetPatientAccountQuery({
    organisationId: useOrganisation().id,
    id: patientId,
  });
  return accountQuery.currentData ? (
    <DepositForm account={accountQuery.currentData} onClose={onClose} />
  ) : (
    <BottomSheet title={t('patientAccount.takeDeposit')} onClose={onClose}>
      <QueryView query={accountQuery}>{() => null}</QueryView>
    </BottomSheet>
  );
}

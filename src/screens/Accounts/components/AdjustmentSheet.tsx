import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Columns,
  DateTimeField,
  DeleteRow,
  FormSheet,
  TextField,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateAccountAdjustmentMutation,
  useDeleteAccountAdjustmentMutation,
  useUpdateAccountAdjustmentMutation,
  type AccountAdjustment,
  type AdjustmentType,
  type PartnerAccount,
} from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatDate, getToday } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';

interface AdjustmentSheetProps {
  account: PartnerAccount;
  type: AdjustmentType;
  /** Omitted for a new one. */
  adjustment?: AccountAdjustment;
  onSaved?(date: string): void;
  onClose(): void;
}

export function AdjustmentSheet({
  account,
  type,
  adjustment,
  onSaved,
  onClose,
}: AdjustmentSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const args = {
    organisationId: useOrganisation().id,
    partnerId: account.partnerId,
  };
  const [createAdjustment] = useCreateAccountAdjustmentMutation();
  const [updateAdjustment] = useUpdateAccountAdjustmentMutation();
  const [deleteAdjustment] = useDeleteAccountAdjustmentMutation();
  const today = getToday(account.timeZone);
  const form = useApiForm({
    record: adjustment,
    defaultValues: {
      amount: adjustment?.amount ?? '',
      date: adjustment?.date ?? today,
      reason: adjustment?.reason ?? '',
    },
    async onSubmit(values, idempotency) {
      const request = adjustment
        ? updateAdjustment({
            ...args,
            id: adjustment.id,
            ...idempotency,
            body: form.getChanges(),
          })
        : createAdjustment({
            ...args,
            ...idempotency,
            body: { ...values, type },
          });
      await request.unwrap();
      showToast(t('common.saved'));
      onSaved?.(values.date);
      onClose();
    },
  });
  const { control } = form;
  return (
    <FormSheet
      title={t(`partnerAccounts.${type}.${adjustment ? 'name' : 'add'}`)}
      form={form}
      onClose={onClose}
    >
      <Columns>
        <AmountField
          control={control}
          name="amount"
          label={t('common.amount')}
          currencyFormat={account}
          isNarrow
          isRequired
        />
        <DateTimeField
          control={control}
          name="date"
          mode="date"
          label={t('common.date')}
          maximumDate={today}
          isRequired
        />
      </Columns>
      <TextField
        control={control}
        name="reason"
        label={t('money.reason')}
        hint={t(`partnerAccounts.${type}.hint`)}
        maxLength={inputLimits.createAccountAdjustment.reason.maxLength}
        isRequired
      />
      {adjustment && (
        <DeleteRow
          title={t(`partnerAccounts.${type}.delete`)}
          message={t('partnerAccounts.deletion.message', {
            amount: formatMoney(adjustment.amount, account),
            date: formatDate(adjustment.date),
          })}
          successMessage={t('partnerAccounts.deletion.done')}
          onDelete={() =>
            deleteAdjustment({ ...args, id: adjustment.id })
              .unwrap()
              .then(onClose)
          }
        />
      )}
    </FormSheet>
  );
}

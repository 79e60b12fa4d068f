import { useTranslation } from 'react-i18next';
import {
  AmountField,
  DateTimeField,
  DeleteRow,
  FormSheet,
  InfoRow,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreatePayoutMutation,
  useDeletePayoutMutation,
  useListPayoutsQuery,
  useUpdatePayoutMutation,
  type DentistCommission,
  type Payout,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatDate, formatShortDate, getToday } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

interface PayoutSheetProps {
  commission: DentistCommission;
  /** Omitted for a new payout. */
  payout?: Payout;
  onSaved(date: string): void;
  onClose(): void;
}

export function PayoutSheet({
  commission,
  payout,
  onSaved,
  onClose,
}: PayoutSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const clinic = useOrganisation();
  const args = { organisationId: clinic.id, userId: commission.dentistUserId };
  // The balance of a past month omits later payouts, so the latest one is shown with it.
  const { currentData: payouts } = useListPayoutsQuery(args, {
    skip: payout !== undefined,
  });
  const lastPayout = payouts?.items[0];
  const [createPayout] = useCreatePayoutMutation();
  const [updatePayout] = useUpdatePayoutMutation();
  const [deletePayout] = useDeletePayoutMutation();
  const today = getToday(clinic.timeZone);
  const form = useApiForm({
    record: payout,
    defaultValues: {
      amount: payout?.amount ?? '',
      date: payout?.date ?? today,
    },
    async onSubmit(values, idempotency) {
      const request = payout
        ? updatePayout({
            ...args,
            id: payout.id,
            ...idempotency,
            body: form.getChanges(),
          })
        : createPayout({ ...args, ...idempotency, body: values });
      await request.unwrap();
      showToast(t('commission.payout.saved'));
      onSaved(values.date);
      onClose();
    },
  });
  return (
    <FormSheet
      title={
        payout ? t('commission.payout.name') : t('commission.payout.record')
      }
      form={form}
      onClose={onClose}
    >
      {!payout && (
        <InfoRow
          label={t('commission.payout.owedIn', {
            month: formatDate(commission.month, 'month'),
          })}
          value={formatMoney(commission.balance, clinic)}
        />
      )}
      {lastPayout && (
        <InfoRow
          label={t('commission.payout.last')}
          value={joinDetails(
            formatMoney(lastPayout.amount, clinic),
            formatShortDate(lastPayout.date, clinic.timeZone),
          )}
        />
      )}
      <AmountField
        control={form.control}
        name="amount"
        label={t('common.amount')}
        hint={t('commission.payout.hint')}
        currencyFormat={clinic}
        isRequired
      />
      <DateTimeField
        control={form.control}
        name="date"
        mode="date"
        label={t('common.date')}
        maximumDate={today}
        isRequired
      />
      {payout && (
        <DeleteRow
          title={t('commission.payout.delete')}
          message={t('commission.payout.deleteMessage', {
            amount: formatMoney(payout.amount, clinic),
            date: formatDate(payout.date),
          })}
          successMessage={t('commission.payout.deleted')}
          onDelete={() =>
            deletePayout({ ...args, id: payout.id })
              .unwrap()
              .then(onClose)
          }
        />
      )}
    </FormSheet>
  );
}

import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  DeleteRow,
  FormSheet,
  TextField,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateWriteOffMutation,
  useDeleteWriteOffMutation,
  useUpdateWriteOffMutation,
  type InvoiceDetail,
  type WriteOff,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatMoney } from '../../../utils/money';

interface WriteOffSheetProps {
  invoice: InvoiceDetail;
  /** The write-off to correct; omitted for a new one. */
  writeOff?: WriteOff;
  onClose(): void;
}

export function WriteOffSheet({
  invoice,
  writeOff,
  onClose,
}: WriteOffSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const [createWriteOff] = useCreateWriteOffMutation();
  const [updateWriteOff] = useUpdateWriteOffMutation();
  const [deleteWriteOff] = useDeleteWriteOffMutation();
  const invoiceKey = { organisationId: organisation.id, id: invoice.id };
  const maximumAmount = new Big(invoice.amountDue).plus(writeOff?.amount ?? 0);

  const form = useApiForm({
    record: writeOff ?? invoice,
    defaultValues: {
      amount: writeOff?.amount ?? invoice.amountDue,
      reason: writeOff?.reason ?? '',
    },
    async onSubmit(values, idempotency) {
      const request = writeOff
        ? updateWriteOff({
            ...invoiceKey,
            writeOffId: writeOff.id,
            ...idempotency,
            body: form.getChanges(),
          })
        : createWriteOff({
            ...invoiceKey,
            ...idempotency,
            body: { ...values, version: form.loadedVersion },
          });
      await request.unwrap();
      showToast(writeOff ? t('common.saved') : t('money.writeOff.done'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={writeOff ? t('money.writeOff.correct') : t('money.writeOff.title')}
      form={form}
      submitLabel={
        writeOff ? t('money.saveCorrection') : t('money.writeOff.confirm')
      }
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="amount"
        label={t('common.amount')}
        hint={t('money.writeOff.hint', {
          amount: formatMoney(maximumAmount, organisation),
        })}
        currencyFormat={organisation}
        isRequired
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('money.reason')}
        isRequired
      />
      {writeOff && (
        <DeleteRow
          title={t('money.deletion.writeOff.title')}
          message={t('money.deletion.writeOff.message', {
            name: invoice.patientName,
            amount: formatMoney(writeOff.amount, organisation),
          })}
          successMessage={t('money.deletion.writeOff.done')}
          onDelete={() =>
            deleteWriteOff({ ...invoiceKey, writeOffId: writeOff.id })
              .unwrap()
              .then(onClose)
          }
        />
      )}
    </FormSheet>
  );
}

import { useTranslation } from 'react-i18next';
import {
  AmountField,
  ChipField,
  DeleteRow,
  FormSheet,
  TextField,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreatePriceListItemMutation,
  useDeletePriceListItemMutation,
  useUpdatePriceListItemMutation,
  type PriceListItem,
} from '../../../services/api/generated';
import { enumValues } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';

interface PriceListItemSheetProps {
  /** Without an `id`, the sheet adds an item. */
  item: Partial<PriceListItem>;
  onClose(): void;
}

function getFormValues({
  procedure = '',
  price = '',
  mark,
}: Partial<PriceListItem>) {
  return { procedure, price, mark: mark ?? ('' as const) };
}

function getBody(values: ReturnType<typeof getFormValues>) {
  return { ...values, mark: values.mark || null };
}

export function PriceListItemSheet({ item, onClose }: PriceListItemSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const organisationId = organisation.id;
  const [createItem] = useCreatePriceListItemMutation();
  const [updateItem] = useUpdatePriceListItemMutation();
  const [deleteItem] = useDeletePriceListItemMutation();

  const { id, procedure } = item;
  const form = useApiForm({
    record: item,
    defaultValues: getFormValues(item),
    async onSubmit(values, idempotency) {
      const request = id
        ? updateItem({
            organisationId,
            id,
            ...idempotency,
            body: form.getChanges(getBody),
          })
        : createItem({ organisationId, ...idempotency, body: getBody(values) });
      await request.unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={id ? t('plans.priceList.edit') : t('plans.priceList.add')}
      form={form}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="procedure"
        label={t('plans.procedure')}
        isRequired
      />
      <AmountField
        control={form.control}
        name="price"
        label={t('common.price')}
        hint={id && t('plans.priceList.priceHint')}
        currencyFormat={organisation}
        isRequired
      />
      <ChipField
        control={form.control}
        name="mark"
        label={t('plans.priceList.mark')}
        options={[
          { value: '', label: t('plans.priceList.noMark') },
          ...enumValues.ProcedureMark.map(value => ({
            value,
            label: t(`plans.marks.${value}`),
          })),
        ]}
      />
      {id ? (
        <DeleteRow
          title={t('plans.priceList.delete')}
          message={t('plans.priceList.deleteMessage', { procedure })}
          successMessage={t('plans.priceList.deleted')}
          onDelete={() =>
            deleteItem({ organisationId, id }).unwrap().then(onClose)
          }
        />
      ) : null}
    </FormSheet>
  );
}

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
  useCreatePriceListItemMutation,
  useDeletePriceListItemMutation,
  useUpdatePriceListItemMutation,
  type PriceListItem,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';

interface PriceListItemSheetProps {
  /** Without an `id`, the sheet adds an item. */
  item: Partial<PriceListItem>;
  onClose(): void;
}

export function PriceListItemSheet({ item, onClose }: PriceListItemSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const organisationId = organisation.id;
  const [createItem] = useCreatePriceListItemMutation();
  const [updateItem] = useUpdatePriceListItemMutation();
  const [deleteItem] = useDeletePriceListItemMutation();

  const { id, procedure = '', price = '' } = item;
  const form = useApiForm({
    record: item,
    defaultValues: { procedure, price },
    async onSubmit(body, idempotency) {
      const request = id
        ? updateItem({
            organisationId,
            id,
            ...idempotency,
            body: form.getChanges(),
          })
        : createItem({ organisationId, ...idempotency, body });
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

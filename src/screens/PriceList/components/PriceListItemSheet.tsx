import { useTranslation } from 'react-i18next';
import {
  AmountField,
  FormSheet,
  ListRow,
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
import { useAction } from '../../../shared/hooks/useAction';
import { useApiForm } from '../../../shared/hooks/useApiForm';

interface PriceListItemSheetProps {
  /** Without an `id`, the sheet adds an item. */
  item: Partial<PriceListItem>;
  onClose(): void;
}

export function PriceListItemSheet({
  item: { id, procedure = '', price = '' },
  onClose,
}: PriceListItemSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const runAction = useAction();
  const organisation = useOrganisation();
  const organisationId = organisation.id;
  const [createItem] = useCreatePriceListItemMutation();
  const [updateItem] = useUpdatePriceListItemMutation();
  const [deleteItem] = useDeletePriceListItemMutation();

  const form = useApiForm({
    defaultValues: { procedure, price },
    async onSubmit(body, idempotency) {
      const request = id
        ? updateItem({ organisationId, id, body })
        : createItem({ organisationId, ...idempotency, body });
      await request.unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });

  function handleDelete(itemId: string) {
    return runAction({
      confirmation: {
        title: t('plans.priceList.delete'),
        message: t('plans.priceList.deleteMessage', { procedure }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      run: () =>
        deleteItem({ organisationId, id: itemId }).unwrap().then(onClose),
      successMessage: t('plans.priceList.deleted'),
    });
  }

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
        <ListRow
          icon="trash-outline"
          title={t('plans.priceList.delete')}
          isDestructive
          onPress={() => handleDelete(id)}
        />
      ) : null}
    </FormSheet>
  );
}

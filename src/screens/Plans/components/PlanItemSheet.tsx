import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Banner,
  ChipField,
  DeleteRow,
  FormSheet,
} from '../../../components/common';
import { ProcedureField } from '../../../components/PriceList/ProcedureField';
import { ToothField } from '../../../components/Tooth/ToothField';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreatePlanItemMutation,
  useDeletePlanItemMutation,
  useUpdatePlanItemMutation,
  type Patient,
  type PlanItem,
  type PlanItemStatus,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatInstantDate } from '../../../utils/dates';

interface PlanItemSheetProps {
  patient: Patient;
  /** With an `id`, the item to edit. Without one, the known fields of a new item. */
  item: Partial<PlanItem>;
  onClose(): void;
}

function getFormValues(item: Partial<PlanItem>) {
  return {
    tooth: String(item.tooth ?? ''),
    procedure: item.procedure ?? '',
    price: item.price ?? '',
    status: item.status ?? 'planned',
  };
}

function getBody(values: ReturnType<typeof getFormValues>) {
  return { ...values, tooth: values.tooth ? Number(values.tooth) : null };
}

export function PlanItemSheet({ patient, item, onClose }: PlanItemSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const [createItem] = useCreatePlanItemMutation();
  const [updateItem] = useUpdatePlanItemMutation();
  const [deleteItem] = useDeletePlanItemMutation();
  const { id: itemId, doneAt, allowedActions = [] } = item;
  const patientKey = { organisationId: organisation.id, id: patient.id };
  const canPrice = !itemId || allowedActions.includes('reprice');
  const statuses: PlanItemStatus[] = allowedActions.includes('cancel')
    ? ['planned', 'done', 'cancelled']
    : ['planned', 'done'];

  const form = useApiForm({
    record: item,
    defaultValues: getFormValues(item),
    async onSubmit(values, idempotency) {
      const request = itemId
        ? updateItem({
            ...patientKey,
            itemId,
            ...idempotency,
            body: form.getChanges(getBody),
          })
        : createItem({ ...patientKey, ...idempotency, body: getBody(values) });
      await request.unwrap();
      showToast(itemId ? t('common.saved') : t('plans.itemAdded'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={itemId ? t('plans.editItem') : t('plans.addItem')}
      form={form}
      onClose={onClose}
    >
      <ToothField
        control={form.control}
        name="tooth"
        label={t('plans.tooth')}
        hint={t('plans.toothHint')}
      />
      <ProcedureField
        control={form.control}
        name="procedure"
        label={t('plans.procedure')}
        isRequired
        onPick={({ price }) => {
          if (canPrice) {
            form.setValue('price', price, { shouldValidate: true });
          }
        }}
      />
      {!canPrice ? (
        <Banner
          tone="info"
          icon="receipt-outline"
          message={t('plans.errors.plan_item_on_invoice')}
        />
      ) : (
        <AmountField
          control={form.control}
          name="price"
          label={t('common.price')}
          currencyFormat={organisation}
          isRequired
        />
      )}
      <ChipField
        control={form.control}
        name="status"
        label={t('plans.status')}
        hint={
          doneAt
            ? t('plans.doneOn', {
                date: formatInstantDate(doneAt, organisation.timeZone),
              })
            : undefined
        }
        options={statuses.map(value => ({
          value,
          label: t(`plans.statuses.${value}`),
        }))}
      />
      {itemId !== undefined && allowedActions.includes('delete') && (
        <DeleteRow
          title={t('plans.deleteItem')}
          message={t('plans.deleteItemMessage', { procedure: item.procedure })}
          successMessage={t('plans.itemDeleted')}
          onDelete={() =>
            deleteItem({ ...patientKey, itemId })
              .unwrap()
              .then(onClose)
          }
        />
      )}
    </FormSheet>
  );
}

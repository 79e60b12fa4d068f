import { useNavigation } from '@react-navigation/native';
import { FormProvider, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  AppText,
  Banner,
  DeleteRow,
  FormSheet,
  ListRow,
  MenuButton,
} from '../../../components/common';
import { ProcedureField } from '../../../components/PriceList/ProcedureField';
import { hasSurfaces } from '../../../components/Tooth/surfaces';
import { SurfacesField } from '../../../components/Tooth/SurfacesField';
import { ToothField } from '../../../components/Tooth/ToothField';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useDeletePlanItemMutation,
  useUpdatePlanItemMutation,
  type PlanItem,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatMoney, isPositiveAmount } from '../../../utils/money';
import { AssignmentFields } from './AssignmentFields';

interface PlanItemSheetProps {
  item: PlanItem;
  /** Whether the clinic has sent a case to a lab. If not, Send to a lab is in the header's menu. */
  hasLabCases: boolean;
  onClose(): void;
}

function getFormValues(item: PlanItem) {
  return {
    tooth: String(item.tooth ?? ''),
    surfaces: item.surfaces,
    procedure: item.procedure,
    price: item.price,
    status: item.status,
    phase: String(item.phase),
    dentistUserId: item.dentistUserId ?? '',
  };
}

function getBody(values: ReturnType<typeof getFormValues>) {
  return {
    ...values,
    tooth: values.tooth ? Number(values.tooth) : null,
    surfaces: values.tooth ? values.surfaces : [],
    phase: Number(values.phase),
    dentistUserId: values.dentistUserId || null,
  };
}

export function PlanItemSheet({
  item,
  hasLabCases,
  onClose,
}: PlanItemSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const [updateItem] = useUpdatePlanItemMutation();
  const [deleteItem] = useDeletePlanItemMutation();
  const { id: itemId, patientId, discount, allowedActions } = item;
  const itemKey = { organisationId: organisation.id, id: patientId, itemId };
  const canPrice = allowedActions.includes('reprice');
  const canSendToLab = allowedActions.includes('sendToLab');

  const form = useApiForm({
    record: item,
    defaultValues: getFormValues(item),
    async onSubmit({ dentistUserId }, idempotency) {
      const body = form.getChanges(getBody);
      // Without dentistUserId, the server infers who did the item.
      if (body.status === 'done' && dentistUserId) {
        body.dentistUserId = dentistUserId;
      }
      await updateItem({ ...itemKey, ...idempotency, body }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  const tooth = useWatch({ control: form.control, name: 'tooth' });
  const { isDirty } = useFormState({ control: form.control });

  /** A sheet with changes stays open below the case form. */
  function openCaseForm() {
    if (!isDirty) {
      onClose();
    }
    navigation.navigate('CaseForm', { patientId, planItemId: itemId });
  }

  const labAction = {
    icon: 'flask-outline',
    title: t('plans.sendToLab'),
    onPress: openCaseForm,
  } as const;

  return (
    <FormSheet
      title={t('plans.editItem')}
      headerActions={
        <MenuButton
          title={item.procedure}
          items={[canSendToLab && !hasLabCases && labAction]}
        />
      }
      form={form}
      onClose={onClose}
    >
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
      <ToothField
        control={form.control}
        name="tooth"
        label={t('plans.tooth')}
      />
      {canPrice && (
        <AmountField
          control={form.control}
          name="price"
          label={t('common.price')}
          currencyFormat={organisation}
          isRequired
        />
      )}
      {!canPrice && (
        <Banner
          tone="info"
          icon="receipt-outline"
          message={t('plans.errors.plan_item_on_invoice')}
        />
      )}
      {canPrice && isPositiveAmount(discount) && (
        <AppText variant="caption" color="success">
          {t('plans.discountHint', {
            discount: formatMoney(discount, organisation),
          })}
        </AppText>
      )}
      {tooth !== '' &&
        (item.mark === null ||
          hasSurfaces(item.mark) ||
          item.surfaces.length > 0) && (
          <SurfacesField
            control={form.control}
            name="surfaces"
            label={t('plans.surfaces')}
          />
        )}
      <FormProvider {...form}>
        <AssignmentFields item={item} />
      </FormProvider>
      {canSendToLab && hasLabCases && <ListRow {...labAction} hasChevron />}
      {allowedActions.includes('delete') && (
        <DeleteRow
          title={t('plans.deleteItem')}
          message={t(
            item.labCase && item.labCase.status !== 'delivered'
              ? 'plans.deleteItemWithCaseMessage'
              : 'plans.deleteItemMessage',
            { procedure: item.procedure },
          )}
          successMessage={t('plans.itemDeleted')}
          onDelete={() => deleteItem(itemKey).unwrap().then(onClose)}
        />
      )}
    </FormSheet>
  );
}

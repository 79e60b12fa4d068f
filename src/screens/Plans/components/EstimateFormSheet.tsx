import Big from 'big.js';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  CheckboxRow,
  FieldFrame,
  FormSheet,
  InfoRow,
  SegmentedControl,
} from '../../../components/common';
import { describeEstimateLine } from '../../../components/Estimate/estimateText';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useCreateEstimateMutation,
  useUpdateEstimateMutation,
  type Estimate,
  type Patient,
  type PlanItem,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import {
  formatMoney,
  getRemainder,
  isPositiveAmount,
  PERCENT_FORMAT,
  readAmountOrZero,
  sumAmounts,
  type CurrencyFormat,
} from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

interface EstimateFormSheetProps {
  patient: Patient;
  /** The plan items that an estimate can hold. */
  items: PlanItem[];
  /** The estimate to edit. */
  estimate?: Estimate;
  onSaved(estimate: Estimate): void;
  onClose(): void;
}

interface EstimateValues {
  planItemIds: string[];
  discountType: 'amount' | 'percent';
  discount: string;
}

function getFormValues(items: PlanItem[], estimate?: Estimate): EstimateValues {
  if (!estimate) {
    return {
      planItemIds: items
        .filter(
          item => item.status === 'planned' && !isPositiveAmount(item.discount),
        )
        .map(item => item.id),
      discountType: 'percent',
      discount: '',
    };
  }
  return {
    planItemIds: estimate.lines.flatMap(line => line.planItemId ?? []),
    discountType: estimate.discountPercent === null ? 'amount' : 'percent',
    discount: isPositiveAmount(estimate.discount)
      ? (estimate.discountPercent ?? estimate.discount)
      : '',
  };
}

/** The total shown while typing. The server calculates the one that is saved. */
function calculateTotal(
  items: PlanItem[],
  { discountType, discount }: Omit<EstimateValues, 'planItemIds'>,
  currencyFormat: CurrencyFormat,
): Big {
  const subtotal = sumAmounts(items.map(item => item.price));
  return getRemainder(
    subtotal,
    discountType === 'percent'
      ? subtotal
          .times(readAmountOrZero(discount, PERCENT_FORMAT))
          .div(100)
          .round(currencyFormat.fractionDigits, Big.roundHalfUp)
      : readAmountOrZero(discount, currencyFormat),
  );
}

export function EstimateFormSheet({
  patient,
  items,
  estimate,
  onSaved,
  onClose,
}: EstimateFormSheetProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const [createEstimate] = useCreateEstimateMutation();
  const [updateEstimate] = useUpdateEstimateMutation();
  // A chosen item leaves `items` when a colleague invoices, cancels or deletes it.
  const filterItems = (ids: string[]) =>
    items.filter(item => ids.includes(item.id));

  const form = useApiForm({
    record: estimate,
    defaultValues: getFormValues(items, estimate),
    fieldNames: { discountPercent: 'discount' },
    async onSubmit(values, idempotency) {
      const args = {
        organisationId: organisation.id,
        id: patient.id,
        ...idempotency,
      };
      const body = {
        planItemIds: filterItems(values.planItemIds).map(item => item.id),
        ...(values.discountType === 'percent' && values.discount
          ? { discountPercent: values.discount }
          : { discount: values.discount || '0' }),
      };
      const request = estimate
        ? updateEstimate({
            ...args,
            estimateId: estimate.id,
            body: { ...body, version: form.loadedVersion },
          })
        : createEstimate({ ...args, body });
      onSaved(await request.unwrap());
      onClose();
    },
  });
  const { control } = form;
  const { field, fieldState } = useController({
    control,
    name: 'planItemIds',
    rules: {
      validate: ids => filterItems(ids).length > 0 || t('estimates.noItems'),
    },
  });
  const [discountType, discount] = useWatch({
    control,
    name: ['discountType', 'discount'],
  });
  const total = calculateTotal(
    filterItems(field.value),
    { discountType, discount },
    organisation,
  );

  return (
    <FormSheet
      title={estimate ? t('estimates.edit') : t('estimates.add')}
      form={form}
      onClose={onClose}
    >
      <FieldFrame
        fieldRef={field.ref}
        label={t('estimates.items')}
        errorMessage={fieldState.error?.message}
      >
        {items.map(item => (
          <CheckboxRow
            key={item.id}
            label={item.procedure}
            description={joinDetails(
              describeEstimateLine(item, items),
              formatMoney(item.price, organisation),
              item.status === 'done' && t('plans.statuses.done'),
            )}
            value={field.value.includes(item.id)}
            onChange={isChosen =>
              field.onChange(
                isChosen
                  ? [...field.value, item.id]
                  : field.value.filter(id => id !== item.id),
              )
            }
          />
        ))}
      </FieldFrame>
      <SegmentedControl
        isTinted
        options={[
          { value: 'percent', label: t('checkout.percentage') },
          { value: 'amount', label: t('common.amount') },
        ]}
        value={discountType}
        onChange={type =>
          form.setValue('discountType', type, { shouldDirty: true })
        }
      />
      <AmountField
        control={control}
        name="discount"
        label={t('money.discount')}
        currencyFormat={
          discountType === 'percent' ? PERCENT_FORMAT : organisation
        }
      />
      <InfoRow
        label={t('money.total')}
        value={formatMoney(total, organisation)}
      />
    </FormSheet>
  );
}

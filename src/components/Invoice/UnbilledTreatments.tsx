import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import {
  useListPlanItemsQuery,
  type Appointment,
  type PlanItem,
} from '../../services/api/generated';
import { formatMoney } from '../../utils/money';
import { CheckboxRow, Divider, FieldFrame, InlineQueryView } from '../common';
import { getInvoiceLine, isBillable } from '../Plan/planBilling';
import { getLineValues, type InvoiceContentValues } from './invoiceForm';

type Line = InvoiceContentValues['lines'][number];

/** Adds the patient's done plan items to the `lines` of the enclosing FormProvider, so that they are not billed again. */
export function UnbilledTreatments({
  appointment,
}: {
  appointment: Appointment;
}) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { control, setValue, clearErrors } =
    useFormContext<InvoiceContentValues>();
  const lines = useWatch({ control, name: 'lines' });
  const planQuery = useListPlanItemsQuery({
    organisationId: organisation.id,
    id: appointment.patientId,
  });

  // The form starts with a line for the appointment's reason, which would charge the same work twice or stay unpriced.
  function isReplacedBy(
    item: PlanItem,
    { planItemId, description, unitPrice }: Line,
  ): boolean {
    return (
      planItemId === null &&
      description === appointment.reason &&
      (unitPrice === '' ||
        description.toLowerCase() === item.procedure.toLowerCase())
    );
  }

  function toggleItem(item: PlanItem, isSelected: boolean) {
    const nextLines = isSelected
      ? [
          ...lines.filter(line => !isReplacedBy(item, line)),
          getLineValues(getInvoiceLine(item)),
        ]
      : lines.filter(line => line.planItemId !== item.id);
    setValue(
      'lines',
      nextLines.length > 0
        ? nextLines
        : [getLineValues({ description: appointment.reason })],
      { shouldDirty: true },
    );
    clearErrors('lines');
  }

  function renderItems(items: PlanItem[]) {
    return (
      items.length > 0 && (
        <>
          <FieldFrame label={t('money.unbilledTreatments')}>
            {items.map(item => (
              <CheckboxRow
                key={item.id}
                label={getInvoiceLine(item).description}
                description={formatMoney(item.price, organisation)}
                value={lines.some(line => line.planItemId === item.id)}
                onChange={isSelected => toggleItem(item, isSelected)}
              />
            ))}
          </FieldFrame>
          <Divider />
        </>
      )
    );
  }

  return (
    <InlineQueryView query={planQuery} errorMessage={t('plans.unavailable')}>
      {({ items }) =>
        renderItems(
          items.filter(item => item.status === 'done' && isBillable(item)),
        )
      }
    </InlineQueryView>
  );
}

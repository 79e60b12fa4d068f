import { Fragment } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import { inputLimits } from '../../services/api/generatedConstraints';
import { formatAmount, formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { AmountField, Button, ConflictNote, Divider, InfoRow } from '../common';
import {
  calculateRunningTotal,
  getLineValues,
  type InvoiceContentValues,
} from './invoiceForm';
import { InvoiceLineFields } from './InvoiceLineFields';

/** The lines, discount and running total. It needs a FormProvider whose values include them. */
export function InvoiceContentFields() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { control } = useFormContext<InvoiceContentValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const [lines, discount] = useWatch({ control, name: ['lines', 'discount'] });

  return (
    <>
      <ConflictNote
        name="lines"
        formatValue={(savedLines: InvoiceContentValues['lines']) =>
          savedLines
            .map(({ description, qty, unitPrice }) =>
              joinDetails(
                description,
                `${qty} × ${formatAmount(unitPrice, organisation)}`,
              ),
            )
            .join('\n')
        }
      />
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <InvoiceLineFields
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        </Fragment>
      ))}
      <Button
        variant="text"
        icon="add"
        label={t('money.addLine')}
        isDisabled={fields.length >= inputLimits.createInvoice.lines.maxItems}
        onPress={() => append(getLineValues({}))}
      />
      <AmountField
        control={control}
        name="discount"
        label={t('money.discount')}
        currencyFormat={organisation}
      />
      <InfoRow
        label={t('money.total')}
        value={formatMoney(
          calculateRunningTotal({ lines, discount }, organisation),
          organisation,
        )}
      />
    </>
  );
}

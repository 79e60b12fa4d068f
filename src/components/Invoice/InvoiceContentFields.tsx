import { Fragment } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../contexts/SessionContext';
import { inputLimits } from '../../services/api/generatedConstraints';
import { layout, spacing } from '../../styles';
import { formatMoney } from '../../utils/money';
import {
  AmountField,
  Button,
  Divider,
  IconButton,
  InfoRow,
  IntegerField,
} from '../common';
import { ProcedureField } from '../PriceList/ProcedureField';
import {
  calculateRunningTotal,
  getLineValues,
  type InvoiceContentValues,
} from './invoiceForm';

/** The lines, discount and running total. It needs a FormProvider whose values include them. */
export function InvoiceContentFields() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { control, setValue } = useFormContext<InvoiceContentValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const [lines, discount] = useWatch({ control, name: ['lines', 'discount'] });

  return (
    <>
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <ProcedureField
            control={control}
            name={`lines.${index}.description`}
            label={t('money.description')}
            isRequired
            onPick={item =>
              setValue(`lines.${index}.unitPrice`, item.price, {
                shouldValidate: true,
              })
            }
          />
          <View style={styles.amounts}>
            <View style={styles.quantity}>
              <IntegerField
                control={control}
                name={`lines.${index}.qty`}
                label={t('common.quantity')}
                min={inputLimits.createInvoice.lines.items.qty.minimum}
                max={inputLimits.createInvoice.lines.items.qty.maximum}
                isRequired
              />
            </View>
            <View style={layout.fill}>
              <AmountField
                control={control}
                name={`lines.${index}.unitPrice`}
                label={t('common.price')}
                currencyFormat={organisation}
                isNarrow
                isRequired
              />
            </View>
            {fields.length > 1 && (
              <View style={styles.removeButton}>
                <IconButton
                  icon="trash-outline"
                  color="danger"
                  label={t('money.removeLine')}
                  onPress={() => remove(index)}
                />
              </View>
            )}
          </View>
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

const styles = StyleSheet.create({
  amounts: { flexDirection: 'row', gap: spacing.sm },
  quantity: { width: '30%' },
  removeButton: { marginTop: 28 },
});

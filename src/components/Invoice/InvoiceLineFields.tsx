import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../contexts/SessionContext';
import { inputLimits } from '../../services/api/generatedConstraints';
import { layout, spacing } from '../../styles';
import { AmountField, IconButton, IntegerField } from '../common';
import { ProcedureField } from '../PriceList/ProcedureField';
import type { InvoiceContentValues } from './invoiceForm';

interface InvoiceLineFieldsProps {
  index: number;
  onRemove?(): void;
}

/** The fields of one of `lines`. It needs a FormProvider whose values include them. */
export function InvoiceLineFields({ index, onRemove }: InvoiceLineFieldsProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { control, setValue } = useFormContext<InvoiceContentValues>();
  return (
    <>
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
        {onRemove && (
          <View style={styles.removeButton}>
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('money.removeLine')}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  amounts: { flexDirection: 'row', gap: spacing.sm },
  quantity: { width: '30%' },
  removeButton: { marginTop: 28 },
});

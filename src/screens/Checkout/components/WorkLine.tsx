import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/common';
import { calculateRunningTotal } from '../../../components/Invoice/invoiceForm';
import { InvoiceLineFields } from '../../../components/Invoice/InvoiceLineFields';
import { useOrganisation } from '../../../contexts/SessionContext';
import { sizes, spacing } from '../../../styles';
import { formatAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { ChargeRow } from './ChargeRow';
import type { CheckoutLine, CheckoutValues } from './checkoutForm';

interface WorkLineProps {
  index: number;
  line: CheckoutLine;
  /** The visit's dentist. A plan item's line omits it, because another dentist may have done the item. */
  dentistName: string | null | undefined;
  isFreeOfCharge: boolean;
}

export function WorkLine({
  index,
  line,
  dentistName,
  isFreeOfCharge,
}: WorkLineProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { setValue, clearErrors } = useFormContext<CheckoutValues>();
  const { description, isSelected, isExpanded } = line;
  const isCharged = isSelected && !isFreeOfCharge;
  const amount =
    line.unitPrice &&
    formatAmount(
      calculateRunningTotal({ lines: [line], discount: '' }, organisation),
      organisation,
    );

  function selectLine(value: boolean) {
    setValue(`lines.${index}.isSelected`, value, { shouldDirty: true });
    clearErrors(`lines.${index}`);
  }

  return (
    <View style={styles.line}>
      <ChargeRow
        title={description || t('checkout.newLine')}
        subtitle={
          line.isInvoiced
            ? t('checkout.alreadyInvoiced')
            : joinDetails(line.planItemId === null && dentistName)
        }
        value={isSelected ? undefined : amount}
        isSelected={isSelected}
        action={
          isCharged && (
            <Touchable
              aria-label={t('checkout.changePrice', { description, amount })}
              style={styles.price}
              onPress={() =>
                setValue(`lines.${index}.isExpanded`, true, {
                  shouldDirty: true,
                })
              }
            >
              {!isExpanded && <Icon name="create-outline" size={18} />}
              <AppText variant="label">{amount}</AppText>
            </Touchable>
          )
        }
        onChange={selectLine}
      />
      {isCharged && isExpanded && (
        <View style={styles.fields}>
          <InvoiceLineFields index={index} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.xs },
  fields: { gap: spacing.sm, paddingBottom: spacing.sm },
  price: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});

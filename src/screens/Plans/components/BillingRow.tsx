import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Touchable } from '../../../components/common';
import { isBillable } from '../../../components/Plan/planBilling';
import { formatTeeth } from '../../../components/Tooth/teeth';
import type { PlanItem } from '../../../services/api/generated';
import { layout, sizes, spacing } from '../../../styles';
import { joinDetails } from '../../../utils/text';

interface BillingRowProps extends PropsWithChildren {
  item: PlanItem;
  isSelected: boolean;
  onToggle(): void;
}

/** Puts a checkbox before a plan item that can be invoiced, and a link before one that has been. */
export function BillingRow({
  item,
  isSelected,
  onToggle,
  children,
}: BillingRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { procedure, tooth, invoiceId } = item;

  return (
    <View style={styles.row}>
      <View style={styles.control}>
        {invoiceId !== null && (
          <IconButton
            icon="receipt-outline"
            color="textSecondary"
            label={t('plans.openInvoice', { procedure })}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}
          />
        )}
        {isBillable(item) && (
          <Touchable
            role="checkbox"
            aria-checked={isSelected}
            aria-label={joinDetails(
              procedure,
              tooth !== null && formatTeeth([tooth]),
            )}
            style={styles.control}
            onPress={onToggle}
          >
            <Icon
              name={isSelected ? 'checkbox' : 'square-outline'}
              size={24}
              color="primary"
            />
          </Touchable>
        )}
      </View>
      <View style={layout.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginStart: -spacing.sm },
  control: {
    width: sizes.touchTarget,
    // The height of a DenseRow, which a link can follow.
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

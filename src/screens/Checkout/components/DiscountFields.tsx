import Big from 'big.js';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AmountField,
  Button,
  Row,
  SegmentedControl,
  StatusBadge,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { spacing } from '../../../styles';
import { formatMoney, PERCENT_FORMAT } from '../../../utils/money';
import type { CheckoutValues } from './checkoutForm';

interface DiscountFieldsProps {
  values: CheckoutValues;
  discount: Big;
}

/** Links that add a discount or waive the charge, and then the discount's fields. */
export function DiscountFields({
  values: { discountType, isFreeOfCharge },
  discount,
}: DiscountFieldsProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { control, setValue, clearErrors } = useFormContext<CheckoutValues>();
  const isPercent = discountType === 'percent';

  function selectType(type: CheckoutValues['discountType']) {
    setValue('discountType', type, { shouldDirty: true });
  }

  function toggleCharge() {
    setValue('isFreeOfCharge', !isFreeOfCharge, { shouldDirty: true });
    clearErrors(['lines', 'discount']);
  }

  if (isFreeOfCharge) {
    return (
      <Row style={styles.links}>
        <StatusBadge tone="success" label={t('checkout.noCharge')} />
        <Button
          variant="text"
          label={t('checkout.charge')}
          onPress={toggleCharge}
        />
      </Row>
    );
  }
  if (!discountType) {
    return (
      <Row style={[styles.links, styles.alignedLinks]}>
        <Button
          variant="text"
          label={t('checkout.addDiscount')}
          onPress={() => selectType('amount')}
        />
        <Button
          variant="text"
          label={t('checkout.noCharge')}
          onPress={toggleCharge}
        />
      </Row>
    );
  }
  return (
    <View style={styles.fields}>
      <SegmentedControl
        isTinted
        options={[
          { value: 'amount', label: t('common.amount') },
          { value: 'percent', label: t('checkout.percentage') },
        ]}
        value={discountType}
        onChange={selectType}
      />
      <AmountField
        control={control}
        name="discount"
        label={t('money.discount')}
        hint={
          isPercent && discount.gt(0)
            ? t('checkout.discountAmount', {
                amount: formatMoney(discount, organisation),
              })
            : undefined
        }
        currencyFormat={isPercent ? PERCENT_FORMAT : organisation}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'space-between' },
  alignedLinks: { marginHorizontal: -spacing.xs },
  fields: { gap: spacing.sm, paddingVertical: spacing.sm },
});

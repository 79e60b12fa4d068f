import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radii, sizes } from '../../styles';
import { normalizeDigits } from '../../utils/digits';
import { IconButton } from '../common';
import { MAX_ORDER_QTY } from '../Product/limits';

interface QuantityControlProps {
  /** The product's name, for screen readers. */
  name: string;
  /** At 0, only the button that adds the product shows. */
  qty: number;
  onChange(qty: number): void;
}

function QuantityInput({ name, qty, onChange }: QuantityControlProps) {
  const { t } = useTranslation();
  // Clearing the field to type another number must not remove the line.
  const [clearedQty, setClearedQty] = useState<number>();

  function changeText(text: string) {
    const typedQty = Number(normalizeDigits(text).replace(/\D/g, ''));
    setClearedQty(typedQty === 0 ? qty : undefined);
    if (typedQty > 0) {
      onChange(Math.min(typedQty, MAX_ORDER_QTY));
    }
  }

  return (
    <TextInput
      aria-label={t('orders.cart.qtyOf', { name })}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      value={clearedQty === qty ? '' : String(qty)}
      style={styles.input}
      onChangeText={changeText}
      onBlur={() => setClearedQty(undefined)}
    />
  );
}

export function QuantityControl(props: QuantityControlProps) {
  const { t } = useTranslation();
  const { name, qty, onChange } = props;
  return (
    <View style={styles.control}>
      {qty > 0 && (
        <>
          <IconButton
            icon={qty === 1 ? 'trash-outline' : 'remove'}
            label={t(
              qty === 1 ? 'orders.cart.remove' : 'orders.cart.decrease',
              { name },
            )}
            onPress={() => onChange(qty - 1)}
          />
          <QuantityInput {...props} />
        </>
      )}
      <IconButton
        icon="add"
        label={t('orders.cart.add', { name })}
        isDisabled={qty >= MAX_ORDER_QTY}
        onPress={() => onChange(qty + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceTint,
  },
  input: {
    width: sizes.touchTarget,
    padding: 0,
    fontFamily: fonts.bold,
    fontSize: 16,
    color: colors.text,
    textAlign: 'center',
  },
});

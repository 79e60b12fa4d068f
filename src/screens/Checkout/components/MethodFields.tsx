import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AmountField,
  Button,
  ChipGroup,
  Row,
} from '../../../components/common';
import { getPaymentMethodOptions } from '../../../components/Payment/paymentMethods';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { PaymentMethod } from '../../../services/api/generated';
import { formatAmount } from '../../../utils/money';
import type { CheckoutValues } from './checkoutForm';
import type { CheckoutTotals } from './checkoutTotals';

interface MethodFieldsProps {
  values: CheckoutValues;
  totals: CheckoutTotals;
}

/** What is paid now, by one method or by two. */
export function MethodFields({
  values: { method, secondMethod },
  totals,
}: MethodFieldsProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { control, setValue, resetField } = useFormContext<CheckoutValues>();
  const methodOptions = getPaymentMethodOptions();

  function selectSecondMethod(value: CheckoutValues['secondMethod']) {
    setValue('secondMethod', value, { shouldDirty: true });
  }

  function selectMethod(value: PaymentMethod) {
    setValue('method', value, { shouldDirty: true });
    if (value === secondMethod) {
      selectSecondMethod(method);
    }
  }

  function removeSecondMethod() {
    resetField('secondAmount');
    selectSecondMethod('');
  }

  return (
    <>
      <AmountField
        control={control}
        name="amount"
        label={t('money.paidNow')}
        placeholder={formatAmount(totals.firstAmount, organisation)}
        currencyFormat={organisation}
      />
      <Row style={styles.methods}>
        <ChipGroup
          options={methodOptions}
          value={method}
          onChange={selectMethod}
        />
        {!secondMethod && (
          <Button
            variant="text"
            label={t('checkout.split')}
            onPress={() =>
              selectSecondMethod(method === 'card' ? 'cash' : 'card')
            }
          />
        )}
      </Row>
      {secondMethod !== '' && (
        <>
          <AmountField
            control={control}
            name="secondAmount"
            label={t('checkout.secondAmount')}
            placeholder={formatAmount(totals.secondAmount, organisation)}
            currencyFormat={organisation}
          />
          <Row style={styles.methods}>
            <ChipGroup
              options={methodOptions.filter(option => option.value !== method)}
              value={secondMethod}
              onChange={selectSecondMethod}
            />
            <Button
              variant="text"
              label={t('common.remove')}
              onPress={removeSecondMethod}
            />
          </Row>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  methods: { flexWrap: 'wrap', justifyContent: 'space-between' },
});

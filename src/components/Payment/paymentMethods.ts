import type { PaymentMethod } from '../../services/api/generated';
import { enumValues } from '../../services/api/generatedConstraints';
import { i18n } from '../../utils/language/i18n';
import type { IconName, Option } from '../common';

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  card: 'card-outline',
  transfer: 'swap-horizontal-outline',
};

export function getPaymentMethodOptions(): Option<PaymentMethod>[] {
  return enumValues.PaymentMethod.map(method => ({
    value: method,
    label: i18n.t(`money.methods.${method}`),
  }));
}

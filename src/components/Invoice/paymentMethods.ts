import type { TFunction } from 'i18next';
import type { PaymentMethod } from '../../services/api/generated';
import type { IconName, Option } from '../common';

const PAYMENT_METHODS: PaymentMethod[] = ['cash', 'card', 'transfer'];

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  card: 'card-outline',
  transfer: 'swap-horizontal-outline',
};

export function getPaymentMethodOptions(t: TFunction): Option<PaymentMethod>[] {
  return PAYMENT_METHODS.map(method => ({
    value: method,
    label: t(`money.methods.${method}`),
  }));
}

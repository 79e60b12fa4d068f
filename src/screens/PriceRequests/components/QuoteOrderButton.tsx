import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import type { PriceRequest } from '../../../services/api/generated';

/** Opens the order that a store's accepted quote became. */
export function QuoteOrderButton({
  request: { orderId },
}: {
  request: PriceRequest;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (orderId === null) {
    return null;
  }
  return (
    <Button
      variant="outline"
      label={t('orders.cart.viewOrder')}
      onPress={() => navigation.navigate('OrderDetail', { orderId })}
    />
  );
}

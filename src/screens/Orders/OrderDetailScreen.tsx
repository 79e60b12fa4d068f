import { useTranslation } from 'react-i18next';
import { QueryView, Screen, ScrollContent } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetOrderQuery } from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { OrderActionBar } from './components/OrderActionBar';
import { OrderContactCard } from './components/OrderContactCard';
import { OrderLines } from './components/OrderLines';
import { OrderMenu } from './components/OrderMenu';
import { OrderProgress } from './components/OrderProgress';

export function OrderDetailScreen({ route }: RootScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const orderQuery = useGetOrderQuery({
    organisationId: useOrganisation().id,
    id: route.params.orderId,
  });
  const loadedOrder = getAccessibleData(orderQuery);

  return (
    <Screen
      title={
        loadedOrder
          ? t('orders.number', { number: loadedOrder.number })
          : t('orders.title')
      }
      actions={loadedOrder && <OrderMenu order={loadedOrder} />}
    >
      <QueryView query={orderQuery}>
        {order => (
          <>
            <ScrollContent onRefresh={orderQuery.refetch}>
              <OrderProgress order={order} />
              <OrderLines order={order} />
              <OrderContactCard order={order} />
            </ScrollContent>
            <OrderActionBar order={order} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

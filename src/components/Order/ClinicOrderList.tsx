import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import { api } from '../../services/api/generated';
import { usePagedQuery } from '../../services/api/usePagedQuery';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { FloatingButton, PagedList } from '../common';
import { PartnerSheet } from '../Partner/PartnerSheet';
import { OpenCarts } from './OpenCarts';
import { OrderCard } from './OrderCard';
import { RepeatOrderButton } from './RepeatOrderButton';
import { useCarts } from './useCart';

export function ClinicOrderList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storeSheet = useDisclosure();
  const carts = useCarts();
  const orders = usePagedQuery(api.endpoints.listOrders, {
    organisationId: useOrganisation().id,
  });
  const newOrderAction = { label: t('orders.new'), onPress: storeSheet.open };

  return (
    <>
      <PagedList
        query={orders}
        header={carts.length > 0 ? <OpenCarts carts={carts} /> : undefined}
        renderItem={order => (
          <OrderCard order={order}>
            {order.status === 'delivered' && (
              <RepeatOrderButton order={order} variant="outline" />
            )}
          </OrderCard>
        )}
        emptyState={{
          icon: 'cart-outline',
          message: t('orders.empty.clinic'),
          action: newOrderAction,
        }}
      />
      {Boolean(orders.items?.length) && <FloatingButton {...newOrderAction} />}
      {storeSheet.isOpen && (
        <PartnerSheet
          type="store"
          onSelect={({ id }) =>
            navigation.navigate('Catalogue', { storeId: id })
          }
          onClose={storeSheet.close}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/common';
import { OrderRow } from '../../../components/Order/OrderRow';
import {
  canRepeatOrder,
  RepeatOrderButton,
} from '../../../components/Order/RepeatOrderButton';
import { useCarts } from '../../../components/Order/useCart';
import { PartnerSheet } from '../../../components/Partner/PartnerSheet';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useListOrdersPages } from '../../../services/api/generatedPages';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { OpenCarts } from './OpenCarts';

export function ClinicOrderList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storeSheet = useDisclosure();
  const carts = useCarts();
  const orders = useListOrdersPages({
    organisationId: useOrganisation().id,
  });
  const newOrderAction = { label: t('orders.new'), onPress: storeSheet.open };

  return (
    <>
      <PagedList
        query={orders}
        header={carts.length > 0 ? <OpenCarts carts={carts} /> : undefined}
        isDense
        renderItem={order => (
          <OrderRow
            order={order}
            action={
              order.status === 'delivered' &&
              canRepeatOrder(order) && (
                <RepeatOrderButton order={order} isIconOnly />
              )
            }
          />
        )}
        mainAction={newOrderAction}
        emptyState={{
          icon: 'cart-outline',
          message: t('orders.empty.clinic'),
        }}
      />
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

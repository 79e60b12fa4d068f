import type { NotificationDefinition } from '../../components/Notification/notificationDefinition';
import { CartScreen } from '../../screens/Catalogue/CartScreen';
import { CatalogueScreen } from '../../screens/Catalogue/CatalogueScreen';
import type { GroupBuyFormParams } from '../../screens/GroupBuys/components/useGroupBuyForm';
import { GroupBuyDetailScreen } from '../../screens/GroupBuys/GroupBuyDetailScreen';
import { GroupBuyFormScreen } from '../../screens/GroupBuys/GroupBuyFormScreen';
import { OrderDetailScreen } from '../../screens/Orders/OrderDetailScreen';
import { ProductFormScreen } from '../../screens/Products/ProductFormScreen';
import type { Product } from '../../services/api/generated';
import type { CartStore } from '../../shared/redux/cartsSlice';
import { Stack } from '../Stack';
import type { Area } from './area';

export type StoreRoutes = {
  /** Edits `product`, or creates a product when it is omitted. */
  ProductForm: { product?: Product };
  Catalogue: { storeId: string };
  /** `omittedNames` are the deleted products of a repeated order. */
  Cart: { store: CartStore; omittedNames?: string[] };
  OrderDetail: { orderId: string };
  GroupBuyDetail: { groupBuyId: string };
  GroupBuyForm: GroupBuyFormParams;
};

const ORDER_CODES = [
  'order_new',
  'order_confirmed',
  'order_shipped',
  'order_delivered',
  'order_cancelled',
] as const;

const GROUP_BUY_CODES = [
  'group_buy_joined',
  'group_buy_reached',
  'group_buy_closed',
  'group_buy_orders_created',
  'group_buy_failed',
] as const;

const notifications: Record<string, NotificationDefinition> = {};

for (const code of ORDER_CODES) {
  notifications[code] = {
    icon: 'cart-outline',
    titleKey: `orders.notifications.${code}.title`,
    bodyKey: `orders.notifications.${code}.body`,
    getRoute: ({ recordId }) => ({
      name: 'OrderDetail',
      params: { orderId: recordId },
    }),
  };
}

for (const code of GROUP_BUY_CODES) {
  notifications[code] = {
    icon: 'people-outline',
    titleKey: `groupBuys.notifications.${code}.title`,
    bodyKey: `groupBuys.notifications.${code}.body`,
    getRoute: ({ recordId }) => ({
      name: 'GroupBuyDetail',
      params: { groupBuyId: recordId },
    }),
  };
}

export const storeArea: Area = {
  screens: (
    <>
      <Stack.Screen name="ProductForm" component={ProductFormScreen} />
      <Stack.Screen name="Catalogue" component={CatalogueScreen} />
      <Stack.Screen name="Cart" component={CartScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="GroupBuyDetail" component={GroupBuyDetailScreen} />
      <Stack.Screen name="GroupBuyForm" component={GroupBuyFormScreen} />
    </>
  ),
  notifications,
};

import { groupBuyNotifications } from '../../components/GroupBuy/groupBuyNotifications';
import { orderNotifications } from '../../components/Order/orderNotifications';
import { CartScreen } from '../../screens/Catalogue/CartScreen';
import { CatalogueScreen } from '../../screens/Catalogue/CatalogueScreen';
import { GroupBuyDetailScreen } from '../../screens/GroupBuys/GroupBuyDetailScreen';
import { GroupBuyFormScreen } from '../../screens/GroupBuys/GroupBuyFormScreen';
import { GroupBuysScreen } from '../../screens/GroupBuys/GroupBuysScreen';
import { NewOrdersBadge } from '../../screens/Orders/components/NewOrdersBadge';
import { CustomerOrderScreen } from '../../screens/Orders/CustomerOrderScreen';
import { OrderDetailScreen } from '../../screens/Orders/OrderDetailScreen';
import { OrdersScreen } from '../../screens/Orders/OrdersScreen';
import { ProductFormScreen } from '../../screens/Products/ProductFormScreen';
import { ProductsScreen } from '../../screens/Products/ProductsScreen';
import { Stack } from '../Stack';
import type { Area } from './area';

export type StoreRoutes = {
  /** Edits `productId`, or creates a product when it is omitted. */
  ProductForm: { productId?: string };
  Catalogue: { storeId: string };
  /** `omittedNames` are the deleted products of a repeated order. */
  Cart: { storeId: string; omittedNames?: string[] };
  OrderDetail: { orderId: string };
  CustomerOrder: undefined;
  GroupBuyDetail: { groupBuyId: string };
  /** Edits `groupBuyId`, or creates a group buy that starts with `productId`. */
  GroupBuyForm: { groupBuyId?: string; productId?: string };
};

export const storeArea = {
  tabs: {
    Orders: {
      component: OrdersScreen,
      icon: 'receipt-outline',
      selectedIcon: 'receipt',
      Badge: NewOrdersBadge,
    },
    Products: {
      component: ProductsScreen,
      icon: 'cube-outline',
      selectedIcon: 'cube',
    },
    GroupBuys: {
      component: GroupBuysScreen,
      icon: 'people-outline',
      selectedIcon: 'people',
    },
  },
  screens: (
    <>
      <Stack.Screen name="ProductForm" component={ProductFormScreen} />
      <Stack.Screen name="Catalogue" component={CatalogueScreen} />
      <Stack.Screen name="Cart" component={CartScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="CustomerOrder" component={CustomerOrderScreen} />
      <Stack.Screen name="GroupBuyDetail" component={GroupBuyDetailScreen} />
      <Stack.Screen name="GroupBuyForm" component={GroupBuyFormScreen} />
    </>
  ),
  notifications: { ...orderNotifications, ...groupBuyNotifications },
} satisfies Area;

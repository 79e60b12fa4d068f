import { GroupBuysScreen } from '../../screens/GroupBuys/GroupBuysScreen';
import { NewOrdersBadge } from '../../screens/Orders/components/NewOrdersBadge';
import { OrdersScreen } from '../../screens/Orders/OrdersScreen';
import { ProductsScreen } from '../../screens/Products/ProductsScreen';
import { priceRequestsTab } from './providerTabs';
import type { Tab } from './tab';

export const storeTabs: Tab[] = [
  {
    name: 'Orders',
    component: OrdersScreen,
    icon: 'receipt-outline',
    selectedIcon: 'receipt',
    Badge: NewOrdersBadge,
  },
  {
    name: 'Products',
    component: ProductsScreen,
    icon: 'cube-outline',
    selectedIcon: 'cube',
  },
  {
    name: 'GroupBuys',
    component: GroupBuysScreen,
    icon: 'people-outline',
    selectedIcon: 'people',
  },
  priceRequestsTab,
];

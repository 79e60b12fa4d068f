import { CasesBoardScreen } from '../../screens/Cases/CasesBoardScreen';
import { OpenRequestBadge } from '../../screens/PriceRequests/components/OpenRequestBadge';
import { PriceRequestsScreen } from '../../screens/PriceRequests/PriceRequestsScreen';
import type { Tab } from './tab';

const casesTab: Tab = {
  name: 'Cases',
  component: CasesBoardScreen,
  icon: 'file-tray-stacked-outline',
  selectedIcon: 'file-tray-stacked',
};

export const priceRequestsTab: Tab = {
  name: 'PriceRequests',
  component: PriceRequestsScreen,
  icon: 'pricetag-outline',
  selectedIcon: 'pricetag',
  Badge: OpenRequestBadge,
};

export const providerTabs: Tab[] = [casesTab, priceRequestsTab];

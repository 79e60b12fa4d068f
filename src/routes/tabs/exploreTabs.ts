import { ExploreScreen } from '../../screens/Explore/ExploreScreen';
import { PublicPageScreen } from '../../screens/PublicPage/PublicPageScreen';
import type { Tab } from './tab';

export const exploreTabs: Tab[] = [
  {
    name: 'Explore',
    component: ExploreScreen,
    icon: 'compass-outline',
    selectedIcon: 'compass',
  },
];

export const publicPageTabs: Tab[] = [
  {
    name: 'PublicPage',
    component: PublicPageScreen,
    icon: 'globe-outline',
    selectedIcon: 'globe',
  },
];

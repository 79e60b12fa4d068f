import { MoreScreen } from '../../screens/More/MoreScreen';
import type { Tab } from '../areas/area';
import { academyArea } from '../areas/academy';
import { accountsArea } from '../areas/accounts';
import { casesArea } from '../areas/cases';
import { exploreArea } from '../areas/explore';
import { moneyArea } from '../areas/money';
import { patientViewArea } from '../areas/patientView';
import { recordsArea } from '../areas/records';
import { scheduleArea } from '../areas/schedule';
import { storeArea } from '../areas/store';
import type { TabName } from '../types';

export const TABS: Record<TabName, Tab> = {
  ...academyArea.tabs,
  ...accountsArea.tabs,
  ...casesArea.tabs,
  ...exploreArea.tabs,
  ...moneyArea.tabs,
  ...patientViewArea.tabs,
  ...recordsArea.tabs,
  ...scheduleArea.tabs,
  ...storeArea.tabs,
  // MoreScreen imports every area for its entries, so no area can declare this tab.
  More: {
    component: MoreScreen,
    icon: 'grid-outline',
    selectedIcon: 'grid',
  },
};

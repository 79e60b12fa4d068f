import { BookAgainScreen } from '../../screens/BookAgain/BookAgainScreen';
import { FamilyScreen } from '../../screens/Family/FamilyScreen';
import { MyVisitScreen } from '../../screens/MyVisit/MyVisitScreen';
import type { Tab } from './tab';

export const patientViewTabs: Tab[] = [
  {
    name: 'MyVisit',
    component: MyVisitScreen,
    icon: 'home-outline',
    selectedIcon: 'home',
  },
  {
    name: 'BookAgain',
    component: BookAgainScreen,
    icon: 'calendar-outline',
    selectedIcon: 'calendar',
  },
  {
    name: 'Family',
    component: FamilyScreen,
    icon: 'people-outline',
    selectedIcon: 'people',
  },
];

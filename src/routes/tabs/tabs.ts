import type { ComponentType } from 'react';
import type { IconName } from '../../components/common';
import { CoursesScreen } from '../../screens/Academy/CoursesScreen';
import { EnrolmentsScreen } from '../../screens/Academy/EnrolmentsScreen';
import { BookAgainScreen } from '../../screens/BookAgain/BookAgainScreen';
import { CasesBoardScreen } from '../../screens/Cases/CasesBoardScreen';
import { ExploreScreen } from '../../screens/Explore/ExploreScreen';
import { FamilyScreen } from '../../screens/Family/FamilyScreen';
import { GroupBuysScreen } from '../../screens/GroupBuys/GroupBuysScreen';
import { MoneyScreen } from '../../screens/Money/MoneyScreen';
import { MoreScreen } from '../../screens/More/MoreScreen';
import { MyVisitScreen } from '../../screens/MyVisit/MyVisitScreen';
import { NewOrdersBadge } from '../../screens/Orders/components/NewOrdersBadge';
import { OrdersScreen } from '../../screens/Orders/OrdersScreen';
import { PatientsScreen } from '../../screens/Patients/PatientsScreen';
import { OpenRequestBadge } from '../../screens/PriceRequests/components/OpenRequestBadge';
import { PriceRequestsScreen } from '../../screens/PriceRequests/PriceRequestsScreen';
import { ProductsScreen } from '../../screens/Products/ProductsScreen';
import { PublicPageScreen } from '../../screens/PublicPage/PublicPageScreen';
import { MyBookingsScreen } from '../../screens/Schedule/MyBookingsScreen';
import { ScheduleScreen } from '../../screens/Schedule/ScheduleScreen';
import { TodayTabBadge } from '../../screens/Today/components/TodayTabBadge';
import { TodayScreen } from '../../screens/Today/TodayScreen';
import type { TabName } from '../types';

export interface Tab {
  component: ComponentType;
  icon: IconName;
  selectedIcon: IconName;
  /** Drawn on the corner of the icon. */
  Badge?: ComponentType;
}

export const TABS: Record<TabName, Tab> = {
  Today: {
    component: TodayScreen,
    icon: 'home-outline',
    selectedIcon: 'home',
    Badge: TodayTabBadge,
  },
  MyBookings: {
    component: MyBookingsScreen,
    icon: 'time-outline',
    selectedIcon: 'time',
  },
  Schedule: {
    component: ScheduleScreen,
    icon: 'calendar-outline',
    selectedIcon: 'calendar',
  },
  Patients: {
    component: PatientsScreen,
    icon: 'people-outline',
    selectedIcon: 'people',
  },
  Money: {
    component: MoneyScreen,
    icon: 'wallet-outline',
    selectedIcon: 'wallet',
  },
  PublicPage: {
    component: PublicPageScreen,
    icon: 'globe-outline',
    selectedIcon: 'globe',
  },
  Cases: {
    component: CasesBoardScreen,
    icon: 'file-tray-stacked-outline',
    selectedIcon: 'file-tray-stacked',
  },
  PriceRequests: {
    component: PriceRequestsScreen,
    icon: 'pricetag-outline',
    selectedIcon: 'pricetag',
    Badge: OpenRequestBadge,
  },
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
  Courses: {
    component: CoursesScreen,
    icon: 'school-outline',
    selectedIcon: 'school',
  },
  Enrolments: {
    component: EnrolmentsScreen,
    icon: 'people-outline',
    selectedIcon: 'people',
  },
  MyVisit: {
    component: MyVisitScreen,
    icon: 'home-outline',
    selectedIcon: 'home',
  },
  BookAgain: {
    component: BookAgainScreen,
    icon: 'calendar-outline',
    selectedIcon: 'calendar',
  },
  Family: {
    component: FamilyScreen,
    icon: 'people-outline',
    selectedIcon: 'people',
  },
  Explore: {
    component: ExploreScreen,
    icon: 'compass-outline',
    selectedIcon: 'compass',
  },
  More: {
    component: MoreScreen,
    icon: 'grid-outline',
    selectedIcon: 'grid',
  },
};

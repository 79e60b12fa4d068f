import { MoneyScreen } from '../../screens/Money/MoneyScreen';
import { PatientsScreen } from '../../screens/Patients/PatientsScreen';
import { MyBookingsScreen } from '../../screens/Schedule/MyBookingsScreen';
import { ScheduleScreen } from '../../screens/Schedule/ScheduleScreen';
import { TodayTabBadge } from '../../screens/Today/components/TodayTabBadge';
import { TodayScreen } from '../../screens/Today/TodayScreen';
import type { Role } from '../../services/api/generated';
import type { Tab } from './tab';

const todayTab: Tab = {
  name: 'Today',
  component: TodayScreen,
  icon: 'home-outline',
  selectedIcon: 'home',
  Badge: TodayTabBadge,
};

const myBookingsTab: Tab = {
  name: 'MyBookings',
  component: MyBookingsScreen,
  icon: 'time-outline',
  selectedIcon: 'time',
};

const scheduleTab: Tab = {
  name: 'Schedule',
  component: ScheduleScreen,
  icon: 'calendar-outline',
  selectedIcon: 'calendar',
};

const patientsTab: Tab = {
  name: 'Patients',
  component: PatientsScreen,
  icon: 'people-outline',
  selectedIcon: 'people',
};

const moneyTab: Tab = {
  name: 'Money',
  component: MoneyScreen,
  icon: 'wallet-outline',
  selectedIcon: 'wallet',
};

export const clinicTabs: Record<Role, Tab[]> = {
  owner: [todayTab, scheduleTab, patientsTab, moneyTab],
  frontdesk: [todayTab, scheduleTab, patientsTab, moneyTab],
  dentist: [myBookingsTab, scheduleTab, patientsTab],
  staff: [scheduleTab, patientsTab],
};

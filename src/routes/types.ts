import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SentCode } from '../screens/SignIn/components/DestinationForm';
import type { AcademyRoutes } from './areas/academy';
import type { AccountRoutes } from './areas/accounts';
import type { CaseRoutes } from './areas/cases';
import type { ExploreRoutes } from './areas/explore';
import type { MoneyRoutes, MoneyTabParams } from './areas/money';
import type { NotificationRoutes } from './areas/notifications';
import type { OrganisationRoutes } from './areas/organisations';
import type { PatientViewRoutes } from './areas/patientView';
import type { RecordRoutes } from './areas/records';
import type { ScheduleRoutes } from './areas/schedule';
import type { SettingsRoutes } from './areas/settings';
import type { StoreRoutes } from './areas/store';
import type { TransferRoutes } from './areas/transfer';

export type TabName =
  | 'Today'
  | 'MyBookings'
  | 'Schedule'
  | 'Patients'
  | 'Money'
  | 'PublicPage'
  | 'Earnings'
  | 'Accounts'
  | 'Cases'
  | 'PriceRequests'
  | 'Orders'
  | 'Products'
  | 'GroupBuys'
  | 'Courses'
  | 'Enrolments'
  | 'MyVisit'
  | 'BookAgain'
  | 'Family'
  | 'Explore'
  | 'More';

export type TabParamList = Record<Exclude<TabName, 'Money'>, undefined> & {
  Money: MoneyTabParams;
};

type EntryRoutes = {
  SignIn: undefined;
  Code: SentCode;
  Name: undefined;
  RoleSetup: undefined;
  Home: NavigatorScreenParams<TabParamList> | undefined;
};

export type RootStackParamList = EntryRoutes &
  NotificationRoutes &
  PatientViewRoutes &
  CaseRoutes &
  StoreRoutes &
  ExploreRoutes &
  AcademyRoutes &
  MoneyRoutes &
  AccountRoutes &
  TransferRoutes &
  OrganisationRoutes &
  RecordRoutes &
  ScheduleRoutes &
  SettingsRoutes;

type RootRouteName = keyof RootStackParamList;

export type RootScreenProps<Name extends RootRouteName> =
  NativeStackScreenProps<RootStackParamList, Name>;

/** A screen of the root stack with its parameters. */
export type RootRoute = {
  [Name in RootRouteName]: { name: Name; params: RootStackParamList[Name] };
}[RootRouteName];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

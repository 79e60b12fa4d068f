import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SentCode } from '../screens/SignIn/components/DestinationForm';
import type { MoneyRoutes } from './areas/money';
import type { OrganisationRoutes } from './areas/organisations';
import type { RecordRoutes } from './areas/records';
import type { ScheduleRoutes } from './areas/schedule';
import type { SettingsRoutes } from './areas/settings';

export type TabName =
  'Today' | 'MyBookings' | 'Schedule' | 'Patients' | 'Money' | 'More';

export type TabParamList = Record<TabName, undefined>;

type EntryRoutes = {
  SignIn: undefined;
  Code: SentCode;
  Name: undefined;
  RoleSetup: undefined;
  Home: NavigatorScreenParams<TabParamList> | undefined;
};

export type RootStackParamList = EntryRoutes &
  MoneyRoutes &
  OrganisationRoutes &
  RecordRoutes &
  ScheduleRoutes &
  SettingsRoutes;

export type RootRouteName = keyof RootStackParamList;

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

import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { Stack } from '../Stack';
import type { Area } from './area';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsArea: Area = {
  screens: <Stack.Screen name="Settings" component={SettingsScreen} />,
};

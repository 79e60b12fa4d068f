import { deletionNotifications } from '../../components/Organisation/deletionNotifications';
import { ChangeDestinationScreen } from '../../screens/Settings/ChangeDestinationScreen';
import type { DestinationKind } from '../../screens/Settings/components/DestinationRow';
import { DeleteAccountScreen } from '../../screens/Settings/DeleteAccountScreen';
import { DeleteOrganisationScreen } from '../../screens/Settings/DeleteOrganisationScreen';
import { DevicesScreen } from '../../screens/Settings/DevicesScreen';
import { PrivacyScreen } from '../../screens/Settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { Stack } from '../Stack';
import type { Area } from './area';

export type SettingsRoutes = {
  Settings: undefined;
  ChangeDestination: { kind: DestinationKind };
  Devices: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  DeleteOrganisation: undefined;
};

export const settingsArea = {
  screens: (
    <>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen
        name="ChangeDestination"
        component={ChangeDestinationScreen}
      />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen
        name="DeleteOrganisation"
        component={DeleteOrganisationScreen}
      />
    </>
  ),
  moreEntries: [
    {
      group: 'settings',
      titleKey: 'settings.title',
      icon: 'settings-outline',
      route: { name: 'Settings', params: undefined },
      isVisible: () => true,
    },
  ],
  notifications: deletionNotifications,
} satisfies Area;

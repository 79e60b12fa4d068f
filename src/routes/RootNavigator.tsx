import { CodeScreen } from '../screens/SignIn/CodeScreen';
import { NameScreen } from '../screens/SignIn/NameScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { RoleSetupScreen } from '../screens/Organisation/RoleSetupScreen';
import { useAppSelector } from '../shared/redux/hooks';
import {
  PATIENT_WORKSPACE_ID,
  selectAccount,
  selectWorkspaceId,
} from '../shared/redux/sessionSlice';
import { areas } from './areas';
import { Stack } from './Stack';
import { HomeTabs } from './tabs/HomeTabs';

export function RootNavigator() {
  const account = useAppSelector(selectAccount);
  const workspaceId = useAppSelector(selectWorkspaceId);

  function renderScreens() {
    if (!account) {
      return (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </>
      );
    }
    if (account.displayName === '') {
      return <Stack.Screen name="Name" component={NameScreen} />;
    }
    const hasWorkspace =
      account.memberships.length > 0 || workspaceId === PATIENT_WORKSPACE_ID;
    return (
      <>
        {hasWorkspace ? (
          <Stack.Screen name="Home" component={HomeTabs} />
        ) : (
          <Stack.Screen name="RoleSetup" component={RoleSetupScreen} />
        )}
        {areas.map((area, index) => (
          <Stack.Group key={index}>{area.screens}</Stack.Group>
        ))}
      </>
    );
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {renderScreens()}
    </Stack.Navigator>
  );
}

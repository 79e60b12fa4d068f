import { PortalHost, PortalProvider } from '@gorhom/portal';
import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { DownloadProvider } from '../components/File/DownloadProvider';
import { FooterNote } from '../components/Workspace/FooterNote';
import { DialogProvider } from '../contexts/DialogProvider';
import { NotificationProvider } from '../contexts/NotificationProvider';
import { SheetStackProvider } from '../contexts/SheetStackContext';
import { colors } from '../styles';
import { getLayoutDirection } from '../utils/language/i18n';
import { notificationDefinitions } from './notificationDefinitions';
import { RootNavigator } from './RootNavigator';
import { ScreenLayer } from './ScreenLayer';
import type { RootRoute } from './types';

const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.background,
    border: colors.border,
  },
};

interface WorkspaceNavigationProps {
  /** A screen to open as soon as the navigator is ready. */
  pendingRoute: RootRoute | undefined;
  onPendingRouteOpened(): void;
}

export function WorkspaceNavigation({
  pendingRoute,
  onPendingRouteOpened,
}: WorkspaceNavigationProps) {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && pendingRoute) {
      const { name, params } = pendingRoute;
      // The tabs are already at the bottom of the stack.
      navigationRef.dispatch(
        name === 'Home'
          ? StackActions.popTo(name, params)
          : StackActions.push(name, params),
      );
      onPendingRouteOpened();
    }
  }, [isReady, pendingRoute, navigationRef, onPendingRouteOpened]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={getLayoutDirection()}
      onReady={() => setIsReady(true)}
    >
      <PortalProvider shouldAddRootHost={false}>
        <SheetStackProvider>
          <DialogProvider>
            <NotificationProvider definitions={notificationDefinitions}>
              <DownloadProvider>
                <ScreenLayer>
                  <RootNavigator />
                  <FooterNote />
                </ScreenLayer>
                <PortalHost name="root" />
              </DownloadProvider>
            </NotificationProvider>
          </DialogProvider>
        </SheetStackProvider>
      </PortalProvider>
    </NavigationContainer>
  );
}

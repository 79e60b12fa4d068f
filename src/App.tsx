import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { DeviceContext } from './contexts/DeviceContext';
import { PressCooldownProvider } from './contexts/PressCooldownContext';
import { ReducedMotionProvider } from './contexts/ReducedMotionContext';
import { ToastProvider } from './contexts/ToastProvider';
import { Routes } from './routes/Routes';
import { CrashScreen } from './screens/Crash/CrashScreen';
import { LockGate } from './screens/Lock/LockGate';
import type { DeviceServices } from './services/device/DeviceServices';
import { restoreLanguage } from './shared/redux/languageThunks';
import { createAppStore } from './shared/redux/store';

export function App({ device }: { device: DeviceServices }) {
  const [{ store, persistor }] = useState(() => createAppStore(device));
  return (
    <DeviceContext value={device}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar barStyle="dark-content" />
          <PressCooldownProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <Provider store={store}>
                <PersistGate
                  persistor={persistor}
                  onBeforeLift={() => store.dispatch(restoreLanguage())}
                >
                  <LockGate>
                    <ToastProvider>
                      <ReducedMotionProvider>
                        <Routes />
                      </ReducedMotionProvider>
                    </ToastProvider>
                  </LockGate>
                </PersistGate>
              </Provider>
            </ErrorBoundary>
          </PressCooldownProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
}

import 'react-native-get-random-values';
import 'intl-pluralrules';
import { useEffect } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { notificationDefinitions } from './src/routes/notificationDefinitions';
import { createNativeDevice } from './src/services/device/native';
import {
  registerHeadlessTask,
  startBackgroundFetch,
} from './src/services/device/native/backgroundFetch';
import { fetchNotificationsInBackground } from './src/services/notifications/backgroundDelivery';

const nativeDevice = createNativeDevice();

function fetchNotifications() {
  return fetchNotificationsInBackground(nativeDevice, notificationDefinitions);
}

function Root() {
  useEffect(() => {
    startBackgroundFetch(fetchNotifications);
  }, []);
  return <App device={nativeDevice} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(fetchNotifications);

import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { nativeDevice } from './src/services/device/native';

function Root() {
  return <App device={nativeDevice} />;
}

AppRegistry.registerComponent(appName, () => Root);

import { createRoot } from 'react-dom/client';
import { View } from 'react-native';
import { App } from '../src/App';
import { layout } from '../src/styles';
import { previewDevice } from './device';
import { getStoredDirection } from './device/lifecycle';
import { ignoreClicksAfterDrag } from './ignoreClicksAfterDrag';

ignoreClicksAfterDrag();

// react-native-web takes the layout direction from a `dir` prop, which React Native's types lack.
const directionProps = { dir: getStoredDirection() };

createRoot(document.getElementById('root') as HTMLElement).render(
  <View {...directionProps} style={layout.fill}>
    <App device={previewDevice} />
  </View>,
);

import { View } from 'react-native';

export function createFakeWebViewServices() {
  // A test reads the `url` prop, and fires `load`, `error` or `openLink`.
  return { WebView: View };
}

import { Linking } from 'react-native';
import Share from 'react-native-share';
import type { Links } from '../links';

export const links: Links = {
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
};

import type { Links } from '../../src/services/device/links';

/** Says what the phone would hand to another app. */
export const links: Links = {
  openUrl: async url => window.alert(`Open: ${url}`),
  openSystemSettings: async () => window.alert('Open: system settings'),
  shareText: async message => window.alert(`Share: ${message}`),
};

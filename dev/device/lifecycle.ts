import type {
  LayoutDirection,
  Lifecycle,
} from '../../src/services/device/lifecycle';

const DIRECTION_KEY = 'layoutDirection';

export function getStoredDirection(): LayoutDirection {
  return localStorage.getItem(DIRECTION_KEY) === 'rtl' ? 'rtl' : 'ltr';
}

export const lifecycle: Lifecycle = {
  getUptimeMs: () => performance.now(),
  restart: () => window.location.reload(),
  async setLayoutDirection(direction) {
    if (direction !== getStoredDirection()) {
      localStorage.setItem(DIRECTION_KEY, direction);
      window.location.reload();
    }
  },
};

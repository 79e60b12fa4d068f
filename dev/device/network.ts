import type { Network } from '../../src/services/device/network';

export const network: Network = {
  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener('online', () => listener(true), {
      signal: subscription.signal,
    });
    window.addEventListener('offline', () => listener(false), {
      signal: subscription.signal,
    });
    return () => subscription.abort();
  },
};

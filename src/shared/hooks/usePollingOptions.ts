import { useIsFocused } from '@react-navigation/native';

const POLLING_INTERVAL_MS = 30_000;

/** Query options for a screen that stays open all day, such as Today at the front desk. */
export function usePollingOptions(): { pollingInterval: number } {
  return { pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0 };
}

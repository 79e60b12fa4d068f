export type LayoutDirection = 'ltr' | 'rtl';

export interface Lifecycle {
  /** A clock that runs on while the phone sleeps, and that the user cannot set. */
  getUptimeMs(): number;
  restart(): void;
  /** Restarts the app when `direction` is not the current one, but never twice in a row. */
  setLayoutDirection(direction: LayoutDirection): Promise<void>;
}

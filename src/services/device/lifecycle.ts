export type LayoutDirection = 'ltr' | 'rtl';

export interface Lifecycle {
  restart(): void;
  /** Restarts the app when `direction` is not the current one. */
  setLayoutDirection(direction: LayoutDirection): void;
}

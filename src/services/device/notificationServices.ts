import type { DevicePlatform } from '../api/generated';

interface SystemNotification {
  id: string;
  title: string;
  body: string;
}

/** The notifications that the system shows outside the app. */
export interface SystemNotifications {
  hasPermission(): Promise<boolean>;
  /** Resolves to false without a prompt once the user has refused for good. */
  requestPermission(): Promise<boolean>;
  /** Does nothing without the permission. */
  showNotification(notification: SystemNotification): Promise<void>;
  removeAllNotifications(): Promise<void>;
  /** Sets the number on the app's icon. */
  setBadgeCount(count: number): Promise<void>;
  /** Also reports the press that launched the app. Returns the function that unsubscribes. */
  addPressListener(listener: (id: string) => void): () => void;
}

export interface NotificationServices {
  /** How this phone appears among the user's signed-in devices. */
  identity: { platform: DevicePlatform; name: string };
  systemNotifications: SystemNotifications;
}

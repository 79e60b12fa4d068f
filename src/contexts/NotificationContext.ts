import { createContext } from 'react';
import type { NotificationDefinitions } from '../components/Notification/notificationDefinition';
import type { UserNotification } from '../services/api/generated';
import { useRequiredContext } from './useRequiredContext';

interface NotificationState {
  definitions: NotificationDefinitions;
  unreadCount: number;
  /** Marks the notification as read, and opens its record in its workspace. */
  openNotification(notification: UserNotification): void;
}

export const NotificationContext = createContext<NotificationState | undefined>(
  undefined,
);

export function useNotifications(): NotificationState {
  return useRequiredContext(NotificationContext, 'NotificationContext');
}

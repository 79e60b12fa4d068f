import { useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { getDefinition } from '../components/Notification/describeNotification';
import { NotificationBanner } from '../components/Notification/NotificationBanner';
import type { NotificationDefinitions } from '../components/Notification/notificationDefinition';
import { useNotificationOpener } from '../components/Notification/useNotificationOpener';
import { refreshChangedData } from '../services/api/cacheTags';
import type { UserNotification } from '../services/api/generated';
import {
  isUnread,
  showSystemNotifications,
} from '../services/notifications/backgroundDelivery';
import { usePushMessages } from '../services/notifications/usePushMessages';
import { useAppDispatch } from '../shared/redux/hooks';
import { useDevice } from './DeviceContext';
import { NotificationContext } from './NotificationContext';

// The rest of a backlog is left to the bell and the inbox.
const MAX_QUEUED_BANNER_COUNT = 3;

interface NotificationProviderProps extends PropsWithChildren {
  definitions: NotificationDefinitions;
}

/** Receives notifications, refreshes the screens, and shows the banner above its children. */
export function NotificationProvider({
  definitions,
  children,
}: NotificationProviderProps) {
  const dispatch = useAppDispatch();
  const device = useDevice();
  const openNotification = useNotificationOpener(definitions);
  const [unreadCount, setUnreadCount] = useState(0);
  const [[banner], setBannerQueue] = useState<UserNotification[]>([]);

  /** A newer banner replaces a plain one, but waits behind one whose buttons the user may be about to press. */
  function enqueueBanners(notifications: UserNotification[]) {
    setBannerQueue(queue =>
      [...queue, ...notifications]
        .filter(
          (notification, index, { length }) =>
            index === length - 1 ||
            getDefinition(definitions, notification).BannerActions,
        )
        .slice(0, MAX_QUEUED_BANNER_COUNT),
    );
  }

  function closeBanner({ id }: UserNotification) {
    setBannerQueue(queue =>
      queue.filter(notification => notification.id !== id),
    );
  }

  function showUnreadCount(count: number) {
    setUnreadCount(count);
    device.systemNotifications.setBadgeCount(count);
    if (count === 0) {
      device.systemNotifications.removeAllNotifications();
    }
  }

  usePushMessages(batch => {
    const unreadItems = batch.items.filter(isUnread);
    // The server counts before it reads the items, so the count can lag behind them.
    showUnreadCount(Math.max(batch.unreadCount, unreadItems.length));
    dispatch(refreshChangedData(batch));
    if (AppState.currentState === 'background') {
      showSystemNotifications(device, definitions, unreadItems);
    } else if (unreadItems.length > 0) {
      enqueueBanners(unreadItems);
    }
  });

  return (
    <NotificationContext value={{ definitions, unreadCount, openNotification }}>
      {children}
      {banner && (
        <NotificationBanner
          key={banner.id}
          notification={banner}
          onClose={() => closeBanner(banner)}
        />
      )}
    </NotificationContext>
  );
}

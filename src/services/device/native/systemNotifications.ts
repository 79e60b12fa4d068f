import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { colors } from '../../../styles';
import { i18n } from '../../../utils/language/i18n';
import type { SystemNotifications } from '../notificationServices';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function hasPermission(): Promise<boolean> {
  return isAuthorized(await notifee.getNotificationSettings());
}

/** Starts listening at once, and keeps a press until the app subscribes. */
function listenForPresses(): SystemNotifications['addPressListener'] {
  let pressListener: ((id: string) => void) | undefined;
  let pendingId: string | undefined;
  // The press that launches the app is reported both as an event and as the initial notification.
  const reportedIds = new Set<string>();

  function reportPress(id: string | undefined) {
    if (id === undefined || reportedIds.has(id)) {
      return;
    }
    if (pressListener) {
      reportedIds.add(id);
      pressListener(id);
    } else {
      pendingId = id;
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      reportPress(detail.notification?.id);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    pressListener = listener;
    reportPress(pendingId);
    notifee
      .getInitialNotification()
      .then(initial => reportPress(initial?.notification.id));
    return () => {
      pressListener = undefined;
    };
  };
}

/** Registers the library's event handlers, including its headless task on Android. */
export function createSystemNotifications(): SystemNotifications {
  return {
    hasPermission,
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    async showNotification(notification) {
      if (!(await hasPermission())) {
        return;
      }
      // Creating an existing channel only updates its name to the current language.
      const channelId = await notifee.createChannel({
        id: 'updates',
        name: i18n.t('notifications.channelName'),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        ...notification,
        android: {
          channelId,
          smallIcon: 'ic_notification',
          color: colors.accent,
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      });
    },
    removeAllNotifications: () => notifee.cancelDisplayedNotifications(),
    setBadgeCount: count => notifee.setBadgeCount(count),
    addPressListener: listenForPresses(),
  };
}

import type { NotificationServices } from '../../src/services/device/notificationServices';

const shownNotifications: Notification[] = [];
const pressListeners = new Set<(id: string) => void>();

/** The browser's own notifications, which appear while the tab is hidden. */
export const notificationServices: NotificationServices = {
  identity: { platform: 'android', name: 'Browser preview' },
  systemNotifications: {
    hasPermission: async () => Notification.permission === 'granted',
    requestPermission: async () =>
      (await Notification.requestPermission()) === 'granted',
    async showNotification({ id, title, body }) {
      const notification = new Notification(title, { body, tag: id });
      notification.onclick = () => {
        window.focus();
        pressListeners.forEach(listener => listener(id));
      };
      shownNotifications.push(notification);
    },
    async removeAllNotifications() {
      shownNotifications
        .splice(0)
        .forEach(notification => notification.close());
    },
    async setBadgeCount(count) {
      document.title = count > 0 ? `(${count}) Cuspline` : 'Cuspline';
    },
    addPressListener(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  },
};

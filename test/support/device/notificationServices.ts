export function createFakeNotificationServices() {
  const pressListeners = new Set();
  return {
    identity: { platform: 'android', name: 'Google Pixel 9' },
    systemNotifications: {
      hasPermission: jest.fn().mockResolvedValue(true),
      requestPermission: jest.fn().mockResolvedValue(true),
      showNotification: jest.fn().mockResolvedValue(undefined),
      removeAllNotifications: jest.fn().mockResolvedValue(undefined),
      setBadgeCount: jest.fn().mockResolvedValue(undefined),
      addPressListener(listener) {
        pressListeners.add(listener);
        return () => pressListeners.delete(listener);
      },
      pressNotification(id) {
        pressListeners.forEach(listener => listener(id));
      },
    },
  };
}

// Runs react-native-notify-kit, with its validation, over a fake of its native module.
const AUTHORIZED_STATUS = 1;
const PRESS_EVENT_TYPE = 1;

const notification = { id: 'notification-1', title: 'Title', body: 'Body' };
const pressEvent = { type: PRESS_EVENT_TYPE, detail: { notification } };

/** Loads the modules again, because the library reads the platform when it loads. */
function launchApp(platform) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;
  const nativeModule = {
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getInitialNotification: async () => null,
    getNotificationSettings: async () => ({
      authorizationStatus: AUTHORIZED_STATUS,
    }),
    createChannel: jest.fn().mockResolvedValue(undefined),
    displayNotification: jest.fn().mockResolvedValue(undefined),
  };
  NativeModules.NotifeeApiModule = nativeModule;
  const {
    createSystemNotifications,
  } = require('../../../src/services/device/native/systemNotifications');
  return {
    AppRegistry,
    DeviceEventEmitter,
    nativeModule,
    systemNotifications: createSystemNotifications(),
  };
}

it.each([
  ['android', { channelId: 'updates', smallIcon: 'ic_notification' }],
  ['ios', { sound: 'default' }],
])(
  'passes a valid notification to the %s module',
  async (platform, expectedOptions) => {
    const { nativeModule, systemNotifications } = launchApp(platform);

    await systemNotifications.showNotification(notification);

    expect(nativeModule.displayNotification.mock.lastCall).toMatchObject([
      { ...notification, [platform]: expectedOptions },
    ]);
  },
);

it.each([
  ['android', 'app.notifee.notification-event'],
  ['ios', 'app.notifee.notification-event'],
  ['ios', 'app.notifee.notification-event-background'],
])('on %s reports a press from %s', (platform, eventName) => {
  const { DeviceEventEmitter, systemNotifications } = launchApp(platform);
  const listener = jest.fn();
  systemNotifications.addPressListener(listener);

  DeviceEventEmitter.emit(eventName, pressEvent);

  expect(listener.mock.calls).toEqual([[notification.id]]);
});

it("keeps a press from Android's headless task until the app subscribes", () => {
  const { AppRegistry, systemNotifications } = launchApp('android');
  const listener = jest.fn();
  AppRegistry.startHeadlessTask(
    1,
    'app.notifee.notification-event',
    pressEvent,
  );

  systemNotifications.addPressListener(listener);

  expect(listener.mock.calls).toEqual([[notification.id]]);
});

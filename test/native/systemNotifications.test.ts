import notifee, {
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import { createSystemNotifications } from '../../src/services/device/native/systemNotifications';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const notification = { id: 'notification-1', title: 'Title', body: 'Body' };
const pressEvent = { type: EventType.PRESS, detail: { notification } };

let systemNotifications;

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  systemNotifications = createSystemNotifications();
});

function emitBackgroundEvent(event) {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent(event);
}

it.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('reports the status %s as %s', async (statusName, expected) => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await systemNotifications.requestPermission()).toBe(expected);
});

it('shows a notification on its Android channel', async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });

  await systemNotifications.showNotification(notification);

  expect(notifee.displayNotification.mock.lastCall).toMatchObject([
    { ...notification, android: { channelId: 'updates' } },
  ]);
});

it('shows nothing without the permission', async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  await systemNotifications.showNotification(notification);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('keeps a press until the app subscribes', async () => {
  const listener = jest.fn();
  await emitBackgroundEvent(pressEvent);

  systemNotifications.addPressListener(listener);

  expect(listener.mock.calls).toEqual([[notification.id]]);
});

it('reports the press that launched the app once', async () => {
  const listener = jest.fn();
  notifee.getInitialNotification.mockResolvedValue({ notification });
  systemNotifications.addPressListener(listener);

  await emitBackgroundEvent(pressEvent);

  expect(listener.mock.calls).toEqual([[notification.id]]);
});

it('ignores a dismissal', async () => {
  const listener = jest.fn();
  systemNotifications.addPressListener(listener);

  await emitBackgroundEvent({ ...pressEvent, type: EventType.DISMISSED });

  expect(listener).not.toHaveBeenCalled();
});

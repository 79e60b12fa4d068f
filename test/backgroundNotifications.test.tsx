import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { notificationDefinitions } from '../src/routes/notificationDefinitions';
import { fetchNotificationsInBackground } from '../src/services/notifications/backgroundDelivery';
import { updateRegistration } from '../src/services/notifications/registrationStorage';
import { i18n } from '../src/utils/language/i18n';
import { notification } from './support/fixtures/notifications';
import { setPendingBatch } from './support/longPoll';
import { device, renderSignedInApp, server } from './support/renderApp';

const systemNotification = {
  id: notification.id,
  title: 'A patient cancelled',
  body: 'Open Cuspline to see the details.',
};

beforeEach(() => {
  AppState.currentState = 'background';
  setPendingBatch();
});

afterEach(() => {
  AppState.currentState = 'active';
});

function storeRegistration(language = 'en') {
  return updateRegistration(device.storage, () => ({
    deviceId: 'device-1',
    cursor: '0',
    language,
  }));
}

function runBackgroundFetch() {
  return fetchNotificationsInBackground(device, notificationDefinitions);
}

function listShownNotifications() {
  return device.systemNotifications.showNotification.mock.calls.flat();
}

it("the long poll shows a system notification without the patient's name", async () => {
  await renderSignedInApp();

  await waitFor(() =>
    expect(listShownNotifications()).toEqual([systemNotification]),
  );
});

it('overlapping fetches show a notification once', async () => {
  await storeRegistration();

  await Promise.all([runBackgroundFetch(), runBackgroundFetch()]);

  expect(listShownNotifications()).toEqual([systemNotification]);
});

it("a fetch uses the app's language", async () => {
  await storeRegistration('ar');

  await runBackgroundFetch();

  expect(listShownNotifications()).toMatchObject([
    { title: 'ألغى مريض موعده' },
  ]);
});

it('a fetch skips notifications that were read on another device', async () => {
  setPendingBatch({
    items: [{ ...notification, readAt: notification.createdAt }],
  });
  await storeRegistration();

  await runBackgroundFetch();

  expect(listShownNotifications()).toEqual([]);
});

it('a fetch sends no request while signed out', async () => {
  await runBackgroundFetch();

  expect(server.requests).toEqual([]);
});

it.each(['en', 'ar'])(
  'has no parameter in any %s title, which the lock screen shows',
  language => {
    const titles = Object.values(notificationDefinitions).map(({ titleKey }) =>
      i18n.getResource(language, 'translation', titleKey),
    );

    expect(titles.filter(title => title.includes('{{'))).toEqual([]);
  },
);

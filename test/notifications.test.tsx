import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { notificationDefinitions } from '../src/routes/notificationDefinitions';
import { fetchNotificationsInBackground } from '../src/services/notifications/backgroundDelivery';
import { updateRegistration } from '../src/services/notifications/registrationStorage';
import { i18n } from '../src/utils/language/i18n';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { notification } from './support/fixtures/notifications';
import {
  device,
  pressButton,
  renderApp,
  renderSignedInApp,
  server,
} from './support/renderApp';

const TITLE = 'A patient cancelled';

afterEach(() => {
  AppState.currentState = 'active';
});

/** Answers the polls from cursor 0, and leaves the later ones waiting. */
function setPendingBatch(fields = {}, isDue = Promise.resolve()) {
  const batch = {
    items: [notification],
    nextCursor: '1',
    unreadCount: 1,
    changes: [],
    needsRefetch: false,
    nextChangeCursor: 'change-cursor-1',
    ...fields,
  };
  server.setResponse('pollNotifications', ({ query }) =>
    query.cursor === '0'
      ? isDue.then(() => batch)
      : new Promise(() => undefined),
  );
}

function waitForRequestCount(operationId, expectedCount) {
  return waitFor(() =>
    expect(server.getRequests(operationId)).toHaveLength(expectedCount),
  );
}

describe('the open app', () => {
  it("shows a banner with the time in the clinic's zone", async () => {
    setPendingBatch();

    await renderSignedInApp();

    expect(
      await screen.findByText(/^Omar Saleh will not come on Tue 2 Feb, 10:00/),
    ).toBeVisible();
  });

  it('hides the banner after six seconds', async () => {
    setPendingBatch();
    await renderSignedInApp();
    await screen.findByText(TITLE);

    await act(async () => jest.advanceTimersByTime(6000));

    await waitFor(() => expect(screen.queryByText(TITLE)).toBeNull(), {
      timeout: 1000,
    });
  });

  it.each([
    [
      'a change to its data',
      { items: [], changes: [{ resource: 'appointments', ids: null }] },
    ],
    ['a long absence', { items: [], needsRefetch: true }],
  ])('refreshes the screen after %s', async (_, fields) => {
    let deliverBatch;
    setPendingBatch(fields, new Promise(resolve => (deliverBatch = resolve)));
    await renderSignedInApp();
    await screen.findByText('Mona Hassan');
    const previousCount = server.getRequests('getToday').length;

    deliverBatch();

    await waitFor(() =>
      expect(server.getRequests('getToday').length).toBeGreaterThan(
        previousCount,
      ),
    );
  });

  it("opens a banner's record in its own organisation", async () => {
    setPendingBatch({
      items: [{ ...notification, organisationId: 'clinic-2' }],
    });
    await renderSignedInApp({
      account: buildAccount(
        buildMembership('owner'),
        buildMembership('owner', { id: 'clinic-2' }),
      ),
    });

    await pressButton(new RegExp(TITLE));

    await waitFor(() =>
      expect(server.getRequests('getAppointmentOverview')[0]?.path).toBe(
        '/organisations/clinic-2/appointments/appointment-1/overview',
      ),
    );
  });

  it('opens an invitation, where it can be accepted', async () => {
    server.setResponse('markNotificationRead', {
      ...notification,
      code: 'invitation_received',
      organisationId: null,
    });
    server.setResponse('listMyInvitations', {
      items: [
        {
          id: 'invitation-1',
          organisationId: 'clinic-2',
          organisationName: 'Maadi Dental',
          organisationType: 'clinic',
          destination: '+201001234567',
          role: 'dentist',
          expiresAt: '2027-02-08T07:00:00.000Z',
        },
      ],
      nextCursor: null,
    });
    await renderSignedInApp();
    await screen.findByText('Mona Hassan');

    device.systemNotifications.pressNotification(notification.id);

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeVisible();
  });

  it('opens the record of a pressed system notification', async () => {
    await renderSignedInApp();
    await screen.findByText('Mona Hassan');

    device.systemNotifications.pressNotification(notification.id);

    expect(
      await screen.findByRole('heading', { name: 'Mona Hassan' }),
    ).toBeVisible();
  });

  it('shows the update prompt for an unknown code', async () => {
    server.skipValidation('pollNotifications');
    setPendingBatch({ items: [{ ...notification, code: 'added_later' }] });

    await renderSignedInApp();

    expect(await screen.findByText(/^Update Cuspline/)).toBeVisible();
  });

  it('continues from its cursor after a restart', async () => {
    setPendingBatch();
    const { unmount } = await renderSignedInApp();
    await waitForRequestCount('pollNotifications', 2);
    unmount();

    renderApp();

    await waitForRequestCount('pollNotifications', 3);
    expect(server.getRequests('pollNotifications')[2].query.cursor).toBe('1');
  });

  it('polls again after a dropped connection', async () => {
    setPendingBatch();
    server.setFailure('pollNotifications', 'disconnect');
    await renderSignedInApp();
    await waitFor(() =>
      expect(server.getRequests('pollNotifications')).not.toEqual([]),
    );

    server.clearFailure('pollNotifications');

    expect(await screen.findByText(TITLE)).toBeVisible();
  });

  it('clears the system notifications when the session is revoked', async () => {
    server.setFailure('pollNotifications', {
      status: 401,
      code: 'unauthorized',
    });

    await renderSignedInApp();

    await waitFor(() =>
      expect(
        device.systemNotifications.removeAllNotifications,
      ).toHaveBeenCalled(),
    );
  });
});

describe('with the permission denied', () => {
  beforeEach(() => {
    device.systemNotifications.hasPermission.mockResolvedValue(false);
    device.systemNotifications.requestPermission.mockResolvedValue(false);
  });

  it('still shows the unread count on the bell', async () => {
    setPendingBatch({ items: [], unreadCount: 3 });

    await renderSignedInApp();

    expect(
      await screen.findByLabelText('Notifications, 3 unread'),
    ).toBeVisible();
  });

  it('opens the system settings from the inbox', async () => {
    await renderSignedInApp();
    await pressButton('Notifications');

    await pressButton('Turn on');

    await waitFor(() =>
      expect(device.links.openSystemSettings).toHaveBeenCalled(),
    );
  });
});

describe('in the background', () => {
  const systemNotification = {
    id: notification.id,
    title: TITLE,
    body: 'Open Cuspline to see the details.',
  };

  beforeEach(() => {
    AppState.currentState = 'background';
    setPendingBatch();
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

import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { notification } from './support/fixtures/notifications';
import { setPendingBatch } from './support/longPoll';
import {
  device,
  pressButton,
  renderSignedInApp,
  server,
} from './support/renderApp';

const TITLE = 'A patient cancelled';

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

    await waitFor(
      () => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen(),
      {
        timeout: 1000,
      },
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

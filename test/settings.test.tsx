import { screen, waitFor } from '@testing-library/react-native';
import { version } from '../package.json';
import {
  buildAccount,
  buildMembership,
  clinic,
} from './support/fixtures/accounts';
import {
  device,
  fillField,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

async function openSettings(role = 'owner') {
  await renderSignedInApp({ account: buildAccount(buildMembership(role)) });
  await selectTab('More');
  await pressButton('Settings');
}

async function openAccountDeletion(previewFields = {}) {
  server.setResponse('previewAccountDeletion', {
    completesAt: '2027-03-03T07:00:00.000Z',
    blockingOrganisations: [],
    includedOrganisations: [],
    ...previewFields,
  });
  await openSettings();
  await pressButton('Delete account');
}

it("shows the app's version", async () => {
  await openSettings();

  expect(await screen.findByText(`Cuspline version ${version}`)).toBeVisible();
});

it('does not offer the front desk to delete the organisation', async () => {
  await openSettings('frontdesk');
  await screen.findByText('Delete account');

  expect(screen.queryByText('Delete organisation')).toBeNull();
});

describe('denied notifications', () => {
  beforeEach(() => {
    device.systemNotifications.hasPermission.mockResolvedValue(false);
    device.systemNotifications.requestPermission.mockResolvedValue(false);
  });

  it('lead to the system settings', async () => {
    await openSettings();

    await pressButton(/Off\. Tap to allow them/);

    await waitFor(() =>
      expect(device.links.openSystemSettings).toHaveBeenCalled(),
    );
  });

  it("show as on once the system's prompt grants them", async () => {
    await openSettings();
    device.systemNotifications.requestPermission.mockResolvedValue(true);

    await pressButton(/Off\. Tap to allow them/);

    expect(await screen.findByText(/^On\. Choose sounds/)).toBeVisible();
  });
});

describe('adding an email address', () => {
  it('explains when the server cannot send email', async () => {
    server.setResponse('listChannels', { channels: ['phone'] });
    await openSettings();

    await pressButton(/^Email address/);

    expect(
      await screen.findByText('Codes cannot be sent by email at the moment.'),
    ).toBeVisible();
  });

  it('explains when another account has the address', async () => {
    server.setResponse('sendCode', { destination: 'karim@example.com' });
    server.setFailure('changeDestination', {
      status: 409,
      code: 'destination_taken',
    });
    await openSettings();
    await pressButton(/^Email address/);
    await fillField('Email address', 'karim@example.com');
    await pressButton('Send code');

    await fillField('6-digit code', '123456');

    expect(
      await screen.findByText(/^Another Cuspline account already uses this/),
    ).toBeVisible();
  });
});

describe('deleting the account', () => {
  it('is disabled for the only owner of a team', async () => {
    await openAccountDeletion({
      blockingOrganisations: [{ ...clinic, hasOtherMembers: true }],
    });

    expect(
      await screen.findByRole('button', { name: 'Delete my account' }),
    ).toBeDisabled();
  });

  it('confirms the date and the organisation that goes with it', async () => {
    await openAccountDeletion({ includedOrganisations: [clinic] });

    await pressButton('Delete my account');

    expect(
      await screen.findByText(
        /erased on 3 Mar 2027 together with Nile Smile Clinic/,
      ),
    ).toBeVisible();
  });

  it('keeps the session when the server refuses', async () => {
    server.setFailure('requestAccountDeletion', {
      status: 409,
      code: 'last_owner',
    });
    await openAccountDeletion();
    await pressButton('Delete my account');

    await pressButton('Delete');

    await screen.findByText('Make someone else an owner first.');
    expect(await device.tokenStorage.readSecret()).toBe('token-1');
  });
});

it('shows a sole owner with bookings the counts of what deleting the clinic cancels', async () => {
  server.setResponse('previewOrganisationDeletion', {
    completesAt: '2027-03-03T07:00:00.000Z',
    cancellations: [{ kind: 'appointments', count: 14 }],
  });
  await openAccountDeletion({
    blockingOrganisations: [{ ...clinic, hasOtherMembers: false }],
  });
  await screen.findByText(/^It has bookings or open work/);

  await pressButton('Delete organisation');

  expect(await screen.findByText('Future appointments')).toBeVisible();
  expect(screen.getByText('14')).toBeVisible();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildAccount,
  buildMembership,
  clinic,
} from './support/fixtures/accounts';
import {
  fillField,
  pressButton,
  renderSignedInApp,
  server,
} from './support/renderApp';

describe('creating an organisation', () => {
  beforeEach(async () => {
    server.setResponse('createOrganisation', clinic);
    await renderSignedInApp({ account: buildAccount() });
    await pressButton(/^Dental lab/);
  });

  async function submitForm() {
    await fillField('Name', 'Delta Dental Lab');
    await fillField('City', 'Cairo');
    await fillField('Address', '5 Tahrir Street');
    await pressButton('Create');
    await waitFor(() =>
      expect(server.getRequests('createOrganisation')).toHaveLength(1),
    );
    return server.getRequests('createOrganisation')[0].body;
  }

  it('takes the time zone and currency from the chosen country', async () => {
    await pressButton('Country: Egypt');
    await fillField('Search', 'kuw');
    await pressButton('Kuwait');

    expect(await submitForm()).toMatchObject({
      type: 'lab',
      timeZone: 'Asia/Kuwait',
      currency: 'KWD',
    });
  });

  it('sends the pin that was placed on the map', async () => {
    fireEvent.press(await screen.findByLabelText('Map pin'), {
      lat: 30.05,
      lng: 31.23,
    });

    expect(await submitForm()).toMatchObject({ lat: 30.05, lng: 31.23 });
  });

  it('offers the system settings when location is denied', async () => {
    await pressButton('Use my location');

    expect(await screen.findByText('Open settings')).toBeVisible();
  });
});

it('hides Money from a dentist', async () => {
  await renderSignedInApp({
    account: buildAccount(buildMembership('dentist')),
  });

  await screen.findByLabelText('Schedule');
  expect(screen.queryByLabelText('Money')).toBeNull();
});

it('hides booking from clinic staff', async () => {
  await renderSignedInApp({ account: buildAccount(buildMembership('staff')) });

  await screen.findByText('Mona Hassan');
  expect(screen.queryByLabelText(/^Book/)).toBeNull();
});

it('tells a new user when their invitations could not be loaded', async () => {
  server.setFailure('listMyInvitations', {
    status: 500,
    code: 'internal_error',
  });

  await renderSignedInApp({ account: buildAccount() });

  expect(
    await screen.findByText('Invitations could not be loaded.'),
  ).toBeVisible();
});

import { act, screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  renderApp,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

async function requestCode() {
  renderApp();
  await fillField('Mobile number', '٠١٠٠ ١٢٣ ٤٥٦٧');
  await pressButton('Send code');
}

it('offers only the configured channels', async () => {
  server.setResponse('listChannels', { channels: ['email'] });

  renderApp();

  expect(await screen.findByLabelText('Email address')).toBeVisible();
  expect(screen.queryByText('WhatsApp')).toBeNull();
});

it('sends a national number in Arabic-Indic digits as E.164', async () => {
  await requestCode();

  await screen.findByText('Enter your code');
  expect(server.getRequests('sendCode')[0].body).toMatchObject({
    channel: 'phone',
    destination: '+201001234567',
  });
});

it('shows a failed delivery', async () => {
  server.setFailure('sendCode', { status: 502, code: 'delivery_failed' });

  await requestCode();

  expect(await screen.findByText(/^We could not send the code/)).toBeVisible();
});

it.each(['١٢٣٤٥٦', '۱۲۳۴۵۶', '123 456'])(
  'submits the code %s as 123456',
  async code => {
    await requestCode();

    await fillField('6-digit code', code);

    await screen.findByText('How will you use Cuspline?');
    expect(server.getRequests('verifyCode')[0].body.code).toBe('123456');
  },
);

it('shows no time of last update when the connection drops', async () => {
  server.setFailure('sendCode', 'disconnect');

  await requestCode();

  await screen.findByText('Retry');
  expect(screen.queryByText(/^Last updated/)).toBeNull();
});

it('clears a wrong code', async () => {
  server.setFailure('verifyCode', {
    status: 422,
    code: 'validation_failed',
    errors: [{ field: 'code', code: 'wrong_code' }],
  });
  await requestCode();

  await fillField('6-digit code', '000000');

  await screen.findByText('That code is wrong or has expired.');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('counts down a lockout', async () => {
  server.setFailure('verifyCode', {
    status: 429,
    code: 'sign_in_locked',
    params: { retryAfterSeconds: 900 },
  });
  await requestCode();
  await fillField('6-digit code', '000000');
  await screen.findByText(/^Too many tries/);

  await act(() => jest.advanceTimersByTimeAsync(70_000));

  expect(screen.getByText(/Try again in 13:\d\d$/)).toBeVisible();
});

it('revokes the token on sign-out', async () => {
  await renderSignedInApp();
  await selectTab('More');
  await pressButton('Settings');
  await pressButton('Sign out');
  await screen.findByText(/^You will need a new code/);

  await pressButton('Sign out');

  await screen.findByText('Send code');
  expect(server.getRequests('signOut')[0].headers.authorization).toBe(
    'Bearer token-1',
  );
});

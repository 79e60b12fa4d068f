import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from './support/fixtures/accounts';
import {
  device,
  fillField,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

describe('a failed read', () => {
  it('shows an error after the 15-second timeout', async () => {
    server.setFailure('getToday', 'timeout');
    await renderSignedInApp();
    await waitFor(() => expect(server.getRequests('getToday')).toHaveLength(1));

    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(
      await screen.findByText('The server took too long to answer.'),
    ).toBeVisible();
  });

  it('loads the screen on Retry', async () => {
    server.setFailure('getToday', { status: 503 });
    await renderSignedInApp();
    await screen.findByText('Retry');
    server.clearFailure('getToday');

    await pressButton('Retry');

    expect(await screen.findByText('Mona Hassan')).toBeVisible();
  });

  it('returns to Sign-in and deletes the token on 401', async () => {
    server.setFailure('getToday', { status: 401, code: 'unauthorized' });

    await renderSignedInApp();

    expect(await screen.findByText('Send code')).toBeVisible();
    expect(await device.tokenStorage.readSecret()).toBeNull();
  });

  it('shows "Not allowed" on 403', async () => {
    server.setFailure('getToday', { status: 403, code: 'forbidden' });

    await renderSignedInApp();

    expect(await screen.findByText('Not allowed')).toBeVisible();
  });

  it('leaves the organisation when a 403 follows a removal', async () => {
    await renderSignedInApp();
    await screen.findByText('Mona Hassan');
    server.setResponse('getAccount', buildAccount());
    server.setFailure('listInvoices', { status: 403, code: 'not_a_member' });

    await selectTab('Money');

    expect(await screen.findByText('How will you use Cuspline?')).toBeVisible();
  });
});

describe('a failed save', () => {
  async function savePatient(failure) {
    server.setFailure('createPatient', failure);
    await renderSignedInApp();
    await selectTab('Patients');
    await pressButton('New patient');
    await fillField('Full name', 'Omar Saleh');
    await pressButton('Add patient');
  }

  it('shows a 422 on its field', async () => {
    await savePatient({
      status: 422,
      code: 'validation_failed',
      errors: [{ field: 'name', code: 'too_long' }],
    });

    expect(await screen.findByText('This is too long.')).toBeVisible();
    expect(screen.queryByText('Only the name is required.')).toBeNull();
  });

  it('shows the message of a 409', async () => {
    await savePatient({ status: 409, code: 'conflict' });

    expect(
      await screen.findByText(/^Someone changed this at the same time/),
    ).toBeVisible();
  });

  it('falls back to the message of the HTTP status for an unknown code', async () => {
    server.skipValidation('createPatient');

    await savePatient({ status: 409, code: 'code_of_a_later_release' });

    expect(
      await screen.findByText(/^Someone changed this at the same time/),
    ).toBeVisible();
  });

  it('falls back to the general field message for an unknown field code', async () => {
    server.skipValidation('createPatient');

    await savePatient({
      status: 422,
      code: 'validation_failed',
      errors: [{ field: 'name', code: 'code_of_a_later_release' }],
    });

    expect(await screen.findByText('Check this value.')).toBeVisible();
  });

  it('shows the retry delay of a 429', async () => {
    await savePatient({
      status: 429,
      code: 'rate_limited',
      params: { retryAfterSeconds: 90 },
    });

    expect(
      await screen.findByText('Too many tries. Wait 2 min and try again.'),
    ).toBeVisible();
  });

  it('reports that an earlier save succeeded', async () => {
    await savePatient({ status: 422, code: 'idempotency_key_reused' });

    expect(
      await screen.findByText(/^Your first save went through/),
    ).toBeVisible();
  });

  it("keeps the form's content when the connection drops", async () => {
    await savePatient('disconnect');

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Omar Saleh');
    expect(screen.queryByText('Patient added')).toBeNull();
  });

  it('is online again as soon as Retry succeeds', async () => {
    await savePatient('disconnect');
    await screen.findByRole('button', { name: 'Retry' });
    server.clearFailure('createPatient');

    await pressButton('Retry');

    await screen.findByText('Patient added');
    expect(
      screen.queryByText('No connection', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('repeats the Idempotency-Key on Retry', async () => {
    await savePatient('disconnect');

    await pressButton('Retry');

    await waitFor(() =>
      expect(server.getRequests('createPatient')).toHaveLength(2),
    );
    const [firstKey, secondKey] = server
      .getRequests('createPatient')
      .map(request => request.headers['idempotency-key']);
    expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
  });
});

it('offers a restart when a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  server.skipValidation('getToday');
  server.setResponse('getToday', {});
  await renderSignedInApp();

  await pressButton('Restart Cuspline');

  expect(device.lifecycle.restart).toHaveBeenCalled();
});

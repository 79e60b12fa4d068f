import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import {
  device,
  dispatchEvent,
  fillField,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
  START_TIME,
} from './support/renderApp';

const account = {
  ...buildAccount(buildMembership('owner')),
  lockEnabled: true,
};

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((_eventName, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

function setAppState(state) {
  return act(async () =>
    [...appStateListeners].forEach(listener => listener(state)),
  );
}

async function moveToBackground(minutes) {
  await setAppState('background');
  act(() => jest.advanceTimersByTime(minutes * 60_000));
}

/** Passes the prompt at launch, and fails every later one. */
async function renderUnlockedApp() {
  device.biometrics.authenticateUser
    .mockResolvedValue(false)
    .mockResolvedValueOnce(true);
  await renderSignedInApp({ account });
  await screen.findByText('Mona Hassan');
}

describe('at launch', () => {
  beforeEach(async () => {
    device.biometrics.authenticateUser.mockResolvedValue(false);
    await renderSignedInApp({ account });
  });

  it('shows no content before the unlock', async () => {
    expect(
      await screen.findByText('Mona Hassan', { includeHiddenElements: true }),
    ).not.toBeVisible();
  });

  it('offers signing in with a code', async () => {
    await pressButton('Sign in again with a code');

    expect(await screen.findByText('Send code')).toBeVisible();
  });
});

describe('after time in the background', () => {
  beforeEach(renderUnlockedApp);

  it('acceptance 10: prompts after 6 minutes', async () => {
    await moveToBackground(6);

    await setAppState('active');

    expect(screen.getByText('Cuspline is locked')).toBeVisible();
    expect(device.biometrics.authenticateUser).toHaveBeenCalledTimes(2);
  });

  it('stays unlocked after 4 minutes', async () => {
    await moveToBackground(4);

    await setAppState('active');

    expect(screen.getByText('Mona Hassan')).toBeVisible();
  });

  it('locks although the clock was set back', async () => {
    await moveToBackground(6);
    jest.setSystemTime(Date.parse(START_TIME) + 60_000);

    await setAppState('active');

    expect(screen.getByText('Cuspline is locked')).toBeVisible();
  });

  it('hides the content in the app switcher', async () => {
    await setAppState('inactive');

    expect(screen.queryByText('Mona Hassan')).toBeNull();
  });
});

describe('a half-filled sheet', () => {
  beforeEach(async () => {
    await renderUnlockedApp();
    await selectTab('Patients');
    await pressButton('New patient');
    await fillField('Full name', 'Omar Sal');
    await moveToBackground(6);
    await setAppState('active');
  });

  it('is hidden while locked', () => {
    expect(screen.queryByLabelText('Full name')).toBeNull();
  });

  it('keeps its content after the unlock', async () => {
    device.biometrics.authenticateUser.mockResolvedValue(true);

    await pressButton('Unlock');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue(
      'Omar Sal',
    );
  });
});

describe('the setting', () => {
  async function openSettings() {
    await renderSignedInApp();
    await selectTab('More');
    await pressButton('Settings');
  }

  it('is disabled with an explanation when no fingerprint is enrolled', async () => {
    device.biometrics.isEnrolled.mockResolvedValue(false);

    await openSettings();

    expect(
      await screen.findByText(/^This phone has no fingerprint/),
    ).toBeVisible();
    expect(screen.getByLabelText('Fingerprint lock')).toHaveProp(
      'disabled',
      true,
    );
  });

  it('saves the lock on the account', async () => {
    server.setResponse('updateAccount', account);
    await openSettings();

    await dispatchEvent(
      await screen.findByLabelText('Fingerprint lock'),
      'valueChange',
      true,
    );

    await waitFor(() =>
      expect(server.getRequests('updateAccount')).toMatchObject([
        { body: { lockEnabled: true } },
      ]),
    );
  });
});

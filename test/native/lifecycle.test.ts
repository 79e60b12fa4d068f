import { I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';
import { createLifecycle } from '../../src/services/device/native/lifecycle';
import { createFakeStorage } from '../support/device/storage';

jest.mock('react-native-restart', () => ({ restart: jest.fn() }));
jest.mock('../../src/services/device/native/specs/NativeUptime', () => ({
  getUptimeMs: () => 3_600_000,
}));

let storage;

beforeEach(() => {
  jest.clearAllMocks();
  storage = createFakeStorage();
});

/** Every launch starts left to right, as if the system had lost the stored direction. */
function launchApp(direction) {
  return createLifecycle(storage).setLayoutDirection(direction);
}

it('reads the uptime from the native clock that counts sleep', () => {
  expect(createLifecycle(storage).getUptimeMs()).toBe(3_600_000);
});

it('forces right to left and restarts', async () => {
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  await launchApp('rtl');

  expect(forceRtl).toHaveBeenCalledWith(true);
  expect(RNRestart.restart).toHaveBeenCalled();
});

it('does not restart when the direction is unchanged', async () => {
  await launchApp('ltr');

  expect(RNRestart.restart).not.toHaveBeenCalled();
});

describe('after a restart that did not apply the direction', () => {
  beforeEach(async () => {
    await launchApp('rtl');
    RNRestart.restart.mockClear();
    await launchApp('rtl');
  });

  it('does not restart in a loop', () => {
    expect(RNRestart.restart).not.toHaveBeenCalled();
  });

  it('retries at the next launch', async () => {
    await launchApp('rtl');

    expect(RNRestart.restart).toHaveBeenCalledTimes(1);
  });
});

import ReactNativeBiometrics from 'react-native-biometrics';
import { biometrics } from '../../src/services/device/native/biometrics';

jest.mock('react-native-biometrics', () => jest.fn());

const LABELS = {
  prompt: 'Unlock',
  cancel: 'Cancel',
  usePasscode: 'Use passcode',
};

it('allows the passcode in the prompt', async () => {
  ReactNativeBiometrics.mockReturnValue({
    simplePrompt: async () => ({ success: true }),
  });

  await biometrics.authenticateUser(LABELS);

  expect(ReactNativeBiometrics).toHaveBeenLastCalledWith({
    allowDeviceCredentials: true,
  });
});

it.each([
  ['a cancelled prompt', async () => ({ success: false })],
  ['a sensor error', () => Promise.reject(new Error('lockout'))],
])('reports %s as not authenticated', async (_description, simplePrompt) => {
  ReactNativeBiometrics.mockReturnValue({ simplePrompt });

  expect(await biometrics.authenticateUser(LABELS)).toBe(false);
});

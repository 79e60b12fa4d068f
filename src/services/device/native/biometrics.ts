import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from '../biometrics';

export const biometrics: Biometrics = {
  async isEnrolled() {
    // With allowDeviceCredentials, a passcode alone would count as a sensor.
    const { available } = await new ReactNativeBiometrics().isSensorAvailable();
    return available;
  },
  async authenticateUser({ prompt, cancel, usePasscode }) {
    try {
      const { success } = await new ReactNativeBiometrics({
        allowDeviceCredentials: true,
      }).simplePrompt({
        promptMessage: prompt,
        cancelButtonText: cancel,
        fallbackPromptMessage: usePasscode,
      });
      return success;
    } catch {
      // The library rejects when the sensor is missing, broken or locked out.
      return false;
    }
  },
};

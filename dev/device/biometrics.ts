import type { Biometrics } from '../../src/services/device/biometrics';

/** OK stands for a recognised fingerprint. */
export const biometrics: Biometrics = {
  isEnrolled: async () => true,
  authenticateUser: async ({ prompt }) => window.confirm(prompt),
};

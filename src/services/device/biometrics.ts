export interface Biometrics {
  /** Whether a fingerprint or a face is enrolled on this phone. */
  isEnrolled(): Promise<boolean>;
  /** Falls back to the phone's passcode. Resolves to false when the user cancels or the check fails. */
  authenticateUser(labels: {
    prompt: string;
    cancel: string;
    usePasscode: string;
  }): Promise<boolean>;
}

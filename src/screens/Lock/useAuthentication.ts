import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';

/** Returns a function that shows the system's fingerprint prompt. */
export function useAuthentication(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  return () =>
    biometrics.authenticateUser({
      prompt: t('lock.prompt'),
      cancel: t('lock.cancel'),
      usePasscode: t('lock.usePasscode'),
    });
}

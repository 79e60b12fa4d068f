import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/common';
import { useDevice } from '../../../contexts/DeviceContext';
import { useAccount } from '../../../contexts/SessionContext';
import { useUpdateAccountMutation } from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useSystemSetting } from '../../../shared/hooks/useSystemSetting';
import { useAuthentication } from '../../Lock/useAuthentication';

export function LockRow() {
  const { t } = useTranslation();
  const runAction = useAction();
  const { lockEnabled } = useAccount();
  const authenticateUser = useAuthentication();
  const [updateAccount] = useUpdateAccountMutation();
  const isEnrolled = useSystemSetting(useDevice().biometrics.isEnrolled);

  async function setLockEnabled(isEnabled: boolean) {
    // Turning the lock on first proves that the sensor works for this user.
    if (!isEnabled || (await authenticateUser())) {
      await runAction({
        run: () => updateAccount({ body: { lockEnabled: isEnabled } }).unwrap(),
        successMessage: t('common.saved'),
      });
    }
  }

  return (
    <SwitchRow
      icon="finger-print"
      title={t('lock.setting')}
      subtitle={
        isEnrolled === false ? t('lock.notEnrolled') : t('lock.settingHint')
      }
      value={lockEnabled}
      // A lock that was turned on from another phone can always be turned off.
      isDisabled={!isEnrolled && !lockEnabled}
      onChange={setLockEnabled}
    />
  );
}

import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  InfoRow,
  ListRow,
  StatusBadge,
} from '../../../components/common';
import { useDevice } from '../../../contexts/DeviceContext';
import {
  useSignOutDeviceMutation,
  type Device,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { formatInstantDate, formatInstantDateTime } from '../../../utils/dates';
import { useSignOut } from './useSignOut';

export function DeviceCard({ device }: { device: Device }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const { timeZone } = useDevice().region;
  const confirmSignOut = useSignOut();
  const [signOutDevice] = useSignOutDeviceMutation();
  const { id, platform, isCurrent } = device;
  const name =
    device.name || t(`settings.devices.platforms.${platform ?? 'unknown'}`);

  function confirmRemoteSignOut() {
    return runAction({
      confirmation: {
        title: t('settings.signOut'),
        message: t('settings.devices.signOutMessage', { name }),
        confirmLabel: t('settings.signOut'),
        isDestructive: true,
      },
      run: () => signOutDevice({ id }).unwrap(),
      successMessage: t('settings.devices.signedOut', { name }),
    });
  }

  return (
    <Card>
      <ListRow
        leading={<Avatar icon="phone-portrait-outline" />}
        title={name}
        trailing={
          isCurrent && (
            <StatusBadge tone="success" label={t('settings.devices.current')} />
          )
        }
      />
      <InfoRow
        label={t('settings.devices.signedIn')}
        value={formatInstantDate(device.signedInAt, timeZone)}
      />
      <InfoRow
        label={t('settings.devices.lastOpened')}
        value={formatInstantDateTime(device.lastOpenedAt, timeZone)}
      />
      <Button
        variant="outline"
        label={t('settings.signOut')}
        onPress={isCurrent ? confirmSignOut : confirmRemoteSignOut}
      />
    </Card>
  );
}

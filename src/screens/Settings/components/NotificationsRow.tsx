import { useTranslation } from 'react-i18next';
import { Icon, ListRow } from '../../../components/common';
import { useNotificationPermission } from '../../../components/Notification/useNotificationPermission';
import { useDevice } from '../../../contexts/DeviceContext';

export function NotificationsRow() {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { isGranted, enableNotifications } = useNotificationPermission();
  const isDenied = isGranted === false;

  return (
    <ListRow
      icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
      title={t('notifications.title')}
      subtitle={t(`settings.notifications.${isDenied ? 'denied' : 'granted'}`)}
      trailing={<Icon name="open-outline" color="textSecondary" />}
      onPress={
        isDenied ? enableNotifications : () => links.openSystemSettings()
      }
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNotifications } from '../../contexts/NotificationContext';
import { sizes, spacing } from '../../styles';
import { CountBadge, Icon, Touchable } from '../common';
import { useFirstPermissionRequest } from './useNotificationPermission';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unreadCount } = useNotifications();
  // The bell first appears when sign-in and set-up are over, and notifications can start.
  useFirstPermissionRequest();
  return (
    <Touchable
      aria-label={
        unreadCount > 0
          ? t('notifications.bellUnread', { unreadCount })
          : t('notifications.title')
      }
      style={styles.bell}
      onPress={() => navigation.navigate('Inbox')}
    >
      <View>
        <Icon name="notifications-outline" size={24} color="text" />
        <CountBadge count={unreadCount} isOverlay />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bell: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginEnd: spacing.xs,
  },
});

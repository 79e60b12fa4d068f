import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  IconButton,
  PagedList,
  Screen,
  Toolbar,
  Touchable,
} from '../../components/common';
import { NotificationSummary } from '../../components/Notification/NotificationSummary';
import { useNotificationPermission } from '../../components/Notification/useNotificationPermission';
import { useNotifications } from '../../contexts/NotificationContext';
import {
  useMarkAllNotificationsReadMutation,
  type UserNotification,
} from '../../services/api/generated';
import { useListInboxPages } from '../../services/api/generatedPages';
import { useAction } from '../../shared/hooks/useAction';
import { colors, radii, spacing } from '../../styles';

export function InboxScreen() {
  const { t } = useTranslation();
  const runAction = useAction();
  const { unreadCount, openNotification } = useNotifications();
  const { isGranted, enableNotifications } = useNotificationPermission();
  const [markAllRead] = useMarkAllNotificationsReadMutation();
  const inboxQuery = useListInboxPages({});

  function renderNotification(notification: UserNotification) {
    return (
      <Touchable
        style={styles.row}
        onPress={() => openNotification(notification)}
      >
        <NotificationSummary notification={notification} />
        {notification.readAt === null && (
          <View
            role="img"
            aria-label={t('notifications.unread')}
            style={styles.unreadDot}
          />
        )}
      </Touchable>
    );
  }

  const markAllButton = unreadCount > 0 && (
    <IconButton
      icon="checkmark-done"
      label={t('notifications.markAllRead')}
      onPress={() =>
        runAction({
          run: () => markAllRead({}).unwrap(),
          successMessage: t('notifications.allRead'),
        })
      }
    />
  );
  return (
    <Screen title={t('notifications.title')} actions={markAllButton}>
      {isGranted === false && (
        <Toolbar>
          <Banner
            tone="warning"
            icon="notifications-off-outline"
            message={t('notifications.permissionDenied')}
            action={{
              label: t('notifications.turnOn'),
              onPress: enableNotifications,
            }}
          />
        </Toolbar>
      )}
      <PagedList
        query={inboxQuery}
        isDense
        renderItem={renderNotification}
        emptyState={{
          icon: 'notifications-outline',
          message: t('notifications.empty'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, paddingEnd: spacing.lg },
  unreadDot: {
    position: 'absolute',
    top: spacing.md,
    end: 0,
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});

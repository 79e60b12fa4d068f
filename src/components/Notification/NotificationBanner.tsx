import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNotifications } from '../../contexts/NotificationContext';
import {
  useMarkNotificationReadMutation,
  type UserNotification,
} from '../../services/api/generated';
import { useSlideIn } from '../../shared/hooks/useSlideIn';
import { colors, layout, radii, shadows, spacing } from '../../styles';
import { IconButton, Touchable } from '../common';
import { getDefinition } from './describeNotification';
import { NotificationSummary } from './NotificationSummary';

const PLAIN_DURATION_MS = 6000;
const ACTIONS_DURATION_MS = 30_000;
const SLIDE_DISTANCE = 160;

interface NotificationBannerProps {
  notification: UserNotification;
  onClose(): void;
}

export function NotificationBanner({
  notification,
  onClose,
}: NotificationBannerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { definitions, openNotification } = useNotifications();
  const [markRead] = useMarkNotificationReadMutation();
  const translateY = useSlideIn(-SLIDE_DISTANCE);
  const { titleKey, BannerActions } = getDefinition(definitions, notification);
  const title = t(titleKey);
  const durationMs = BannerActions ? ACTIONS_DURATION_MS : PLAIN_DURATION_MS;
  const handleTimeout = useEffectEvent(onClose);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    const timer = setTimeout(() => handleTimeout(), durationMs);
    return () => clearTimeout(timer);
  }, [title, durationMs]);

  function handlePress() {
    onClose();
    openNotification(notification);
  }

  function handleDone() {
    onClose();
    markRead({ id: notification.id });
  }

  return (
    <Animated.View
      style={[
        styles.banner,
        { top: insets.top + spacing.sm, transform: [{ translateY }] },
      ]}
    >
      <View style={styles.heading}>
        <Touchable style={[layout.fill, styles.summary]} onPress={handlePress}>
          <NotificationSummary notification={notification} maxLineCount={3} />
        </Touchable>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('notifications.dismiss')}
          onPress={onClose}
        />
      </View>
      {BannerActions && (
        <View style={styles.actions}>
          <BannerActions notification={notification} onDone={handleDone} />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    start: spacing.sm,
    end: spacing.sm,
    borderStartWidth: 4,
    borderStartColor: colors.accent,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  summary: { paddingStart: spacing.md, paddingVertical: spacing.md },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});

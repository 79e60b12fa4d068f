import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVoiceOverAnnouncement } from '../../shared/hooks/useVoiceOverAnnouncement';
import { getToneStyle, sizes, spacing, tones, type Tone } from '../../styles';
import { ActionTouchable } from './ActionTouchable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface BannerProps {
  tone: Tone;
  message: string;
  /** A second, lighter line. */
  detail?: string;
  /** Truncates the message and the detail, for a banner whose action shows all of it. */
  maxLineCount?: number;
  icon?: IconName;
  action?: { label: string; onPress(): unknown };
  /** Adds a close button. */
  onDismiss?(): void;
}

export function Banner({
  tone,
  message,
  detail,
  maxLineCount,
  icon,
  action,
  onDismiss,
}: BannerProps) {
  const { t } = useTranslation();
  const color = tones[tone].text;
  // Only the first message is announced, because a countdown changes it every second.
  const [firstMessage] = useState(message);
  const isProblem = tone === 'danger' || tone === 'warning';
  useVoiceOverAnnouncement(isProblem ? firstMessage : undefined);
  return (
    <Row aria-live="polite" style={[styles.banner, getToneStyle(tone)]}>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.message}>
        <AppText
          role="alert"
          variant="label"
          color={color}
          numberOfLines={maxLineCount}
        >
          {message}
        </AppText>
        {detail ? (
          <AppText variant="badge" color={color} numberOfLines={maxLineCount}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && (
        <ActionTouchable style={styles.action} onPress={action.onPress}>
          <AppText variant="value" color={color} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </ActionTouchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          color={color}
          label={t('common.close')}
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '45%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});

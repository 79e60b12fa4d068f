import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNotifications } from '../../contexts/NotificationContext';
import { useAccount } from '../../contexts/SessionContext';
import type { UserNotification } from '../../services/api/generated';
import { useNow } from '../../shared/hooks/useNow';
import { layout, spacing } from '../../styles';
import { formatRelativeTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText, Avatar, Row } from '../common';
import { formatBody, getDefinition } from './describeNotification';

interface NotificationSummaryProps {
  notification: UserNotification;
  /** Truncates the body. */
  maxLineCount?: number;
}

export function NotificationSummary({
  notification,
  maxLineCount,
}: NotificationSummaryProps) {
  const { t } = useTranslation();
  const definition = getDefinition(
    useNotifications().definitions,
    notification,
  );
  const membership = useAccount().memberships.find(
    ({ orgId }) => orgId === notification.organisationId,
  );
  // The phone's clock can be behind the server's.
  const now = Math.max(useNow(), Date.parse(notification.createdAt));
  return (
    <Row style={styles.summary}>
      <Avatar icon={definition.icon} size={36} />
      <View style={layout.fill}>
        <AppText variant={notification.readAt ? 'label' : 'value'}>
          {t(definition.titleKey)}
        </AppText>
        <AppText
          variant="caption"
          color={notification.readAt ? 'textSecondary' : 'text'}
          numberOfLines={maxLineCount}
        >
          {formatBody(definition, notification)}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {joinDetails(
            formatRelativeTime(notification.createdAt, now),
            membership?.organisation.name,
          )}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', gap: spacing.md },
});

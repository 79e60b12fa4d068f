import type { UserNotification } from '../../services/api/generated';
import { formatInstantDateTime } from '../../utils/dates';
import { i18n } from '../../utils/language/i18n';
import { isolateForeignText } from '../../utils/text';
import type {
  NotificationDefinition,
  NotificationDefinitions,
} from './notificationDefinition';

// A newer server can send a code that this version of the app does not have.
const UNKNOWN_CODE_DEFINITION: NotificationDefinition = {
  icon: 'notifications-outline',
  titleKey: 'notifications.unknown.title',
  bodyKey: 'notifications.unknown.body',
  getRoute: () => ({ name: 'Home', params: undefined }),
};

export function getDefinition(
  definitions: NotificationDefinitions,
  { code }: UserNotification,
): NotificationDefinition {
  return definitions[code] ?? UNKNOWN_CODE_DEFINITION;
}

function formatDateTime({
  start,
  timeZone,
}: UserNotification['params']): string | undefined {
  return typeof start === 'string' && typeof timeZone === 'string'
    ? formatInstantDateTime(start, timeZone)
    : undefined;
}

export function formatBody(
  { bodyKey, formatParams }: NotificationDefinition,
  { params }: UserNotification,
): string {
  const isolatedParams = Object.entries(params).map(([name, value]) => [
    name,
    typeof value === 'string' ? isolateForeignText(value) : value,
  ]);
  const values: Record<string, unknown> = {
    ...Object.fromEntries(isolatedParams),
    dateTime: formatDateTime(params),
    ...formatParams?.(params),
  };
  return i18n.t(bodyKey, values);
}

import type { ParseKeys } from 'i18next';
import { AppState } from 'react-native';
import { i18n } from '../../utils/language/i18n';
import type { NotificationCode, UserNotification } from '../api/generated';
import { createHttpClient } from '../axios/httpClient';
import type { DeviceServices } from '../device/DeviceServices';
import { PushGateway } from './PushGateway';
import { readRegistration, updateRegistration } from './registrationStorage';

/** The part of each notification definition that a system notification shows. */
type TitleDefinitions = Partial<
  Record<NotificationCode, { titleKey: ParseKeys }>
>;

export function isUnread({ readAt }: UserNotification): boolean {
  return readAt === null;
}

/** Shows only each title, because the body can hold a patient's name or clinical text. */
export async function showSystemNotifications(
  { systemNotifications }: DeviceServices,
  definitions: TitleDefinitions,
  notifications: UserNotification[],
): Promise<void> {
  for (const notification of notifications) {
    await systemNotifications.showNotification({
      id: notification.id,
      title: i18n.t(
        definitions[notification.code]?.titleKey ??
          'notifications.unknown.title',
      ),
      body: i18n.t('notifications.openForDetails'),
    });
  }
}

/** Clears the system notifications and badge of an ended session, and its registration, which stops background requests. */
export async function clearDeliveryState({
  storage,
  systemNotifications,
}: DeviceServices): Promise<void> {
  await updateRegistration(storage, () => null);
  await systemNotifications.removeAllNotifications();
  await systemNotifications.setBadgeCount(0);
}

/** The task of the system's background fetch. */
export async function fetchNotificationsInBackground(
  device: DeviceServices,
  definitions: TitleDefinitions,
): Promise<void> {
  const registration = await readRegistration(device.storage);
  // Android also runs the task while the app is open, when the long poll delivers.
  if (!registration || AppState.currentState === 'active') {
    return;
  }
  await i18n.changeLanguage(registration.language);
  const httpClient = createHttpClient(device, () => clearDeliveryState(device));
  const batch = await new PushGateway(httpClient, device).fetchBatch({});
  await showSystemNotifications(
    device,
    definitions,
    batch.items.filter(isUnread),
  );
  await device.systemNotifications.setBadgeCount(batch.unreadCount);
}

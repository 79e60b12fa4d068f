import type {
  NotificationDefinition,
  NotificationDefinitions,
} from '../Notification/notificationDefinition';

const CODES = [
  'group_buy_joined',
  'group_buy_reached',
  'group_buy_closed',
  'group_buy_orders_created',
  'group_buy_failed',
] as const;

function defineNotification(
  code: (typeof CODES)[number],
): NotificationDefinition {
  return {
    icon: 'people-outline',
    titleKey: `groupBuys.notifications.${code}.title`,
    bodyKey: `groupBuys.notifications.${code}.body`,
    getRoute: ({ recordId }) => ({
      name: 'GroupBuyDetail',
      params: { groupBuyId: recordId },
    }),
  };
}

export const groupBuyNotifications: NotificationDefinitions =
  Object.fromEntries(CODES.map(code => [code, defineNotification(code)]));

import type {
  NotificationDefinition,
  NotificationDefinitions,
} from '../Notification/notificationDefinition';

const CODES = [
  'order_new',
  'order_confirmed',
  'order_shipped',
  'order_delivered',
  'order_cancelled',
] as const;

function defineNotification(
  code: (typeof CODES)[number],
): NotificationDefinition {
  return {
    icon: 'cart-outline',
    titleKey: `orders.notifications.${code}.title`,
    bodyKey: `orders.notifications.${code}.body`,
    getRoute: ({ recordId }) => ({
      name: 'OrderDetail',
      params: { orderId: recordId },
    }),
  };
}

export const orderNotifications: NotificationDefinitions = Object.fromEntries(
  CODES.map(code => [code, defineNotification(code)]),
);

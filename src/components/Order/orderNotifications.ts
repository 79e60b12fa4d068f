import type { englishMessages } from '../../utils/language/english';
import type {
  NotificationDefinition,
  NotificationDefinitions,
} from '../Notification/notificationDefinition';

type Code = keyof typeof englishMessages.orders.notifications;

function defineNotification(code: Code): NotificationDefinition {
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

export const orderNotifications = {
  order_new: defineNotification('order_new'),
  order_confirmed: defineNotification('order_confirmed'),
  order_shipped: defineNotification('order_shipped'),
  order_delivered: defineNotification('order_delivered'),
  order_cancelled: defineNotification('order_cancelled'),
} satisfies NotificationDefinitions;

import type { englishMessages } from '../../utils/language/english';
import type {
  NotificationDefinition,
  NotificationDefinitions,
} from '../Notification/notificationDefinition';

type Code = keyof typeof englishMessages.groupBuys.notifications;

function defineNotification(code: Code): NotificationDefinition {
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

export const groupBuyNotifications = {
  group_buy_joined: defineNotification('group_buy_joined'),
  group_buy_reached: defineNotification('group_buy_reached'),
  group_buy_closed: defineNotification('group_buy_closed'),
  group_buy_orders_created: defineNotification('group_buy_orders_created'),
  group_buy_failed: defineNotification('group_buy_failed'),
} satisfies NotificationDefinitions;

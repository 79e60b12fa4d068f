import type { RootRoute } from '../../routes/types';
import type {
  PriceRequestOutcome,
  UserNotification,
} from '../../services/api/generated';
import type { NotificationDefinition } from '../Notification/notificationDefinition';

type Activity =
  | 'received'
  | 'edited'
  | 'withdrawn'
  | 'quoted'
  | 'revised'
  | PriceRequestOutcome;

function getRequestRoute({ recordId }: UserNotification): RootRoute {
  return { name: 'PriceRequestDetail', params: { requestId: recordId } };
}

function getComparisonRoute({ params }: UserNotification): RootRoute {
  return {
    name: 'PriceComparison',
    params: { comparisonId: String(params.comparisonId) },
  };
}

function getListRoute(): RootRoute {
  return { name: 'Home', params: { screen: 'PriceRequests' } };
}

function defineNotification(
  activity: Activity,
  getRoute: NotificationDefinition['getRoute'],
): NotificationDefinition {
  return {
    icon: 'pricetag-outline',
    titleKey: `priceRequests.notifications.${activity}.title`,
    bodyKey: `priceRequests.notifications.${activity}.body`,
    getRoute,
  };
}

export const priceRequestNotifications = {
  price_request_received: defineNotification('received', getRequestRoute),
  price_request_edited: defineNotification('edited', getRequestRoute),
  price_request_accepted: defineNotification('accepted', getRequestRoute),
  price_request_declined: defineNotification('declined', getRequestRoute),
  price_request_withdrawn: defineNotification('withdrawn', getListRoute),
  price_request_quoted: defineNotification('quoted', getComparisonRoute),
  price_request_revised: defineNotification('revised', getComparisonRoute),
};

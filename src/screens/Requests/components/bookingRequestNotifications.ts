import type { NotificationDefinitions } from '../../../components/Notification/notificationDefinition';
import type { RootRoute } from '../../../routes/types';
import type { UserNotification } from '../../../services/api/generated';
import { RequestBannerActions } from './RequestBannerActions';

const MY_REQUESTS_ROUTE: RootRoute = { name: 'MyRequests', params: undefined };

function getRequestRoute({ recordId }: UserNotification): RootRoute {
  return { name: 'Request', params: { id: recordId } };
}

export const bookingRequestNotifications = {
  booking_request_received: {
    icon: 'mail-unread-outline',
    titleKey: 'requests.notifications.received',
    bodyKey: 'requests.notifications.receivedBody',
    getRoute: getRequestRoute,
    BannerActions: RequestBannerActions,
  },
  booking_request_changed: {
    icon: 'mail-unread-outline',
    titleKey: 'requests.notifications.changed',
    bodyKey: 'requests.notifications.changedBody',
    getRoute: getRequestRoute,
    BannerActions: RequestBannerActions,
  },
  booking_request_cancelled: {
    icon: 'mail-open-outline',
    titleKey: 'requests.notifications.cancelled',
    bodyKey: 'requests.notifications.cancelledBody',
    getRoute: getRequestRoute,
  },
  booking_request_accepted: {
    icon: 'checkmark-circle-outline',
    titleKey: 'patientView.notifications.accepted',
    bodyKey: 'patientView.notifications.acceptedBody',
    getRoute: ({ recordId }) => ({
      name: 'MyAppointment',
      params: { id: recordId },
    }),
  },
  booking_request_declined: {
    icon: 'close-circle-outline',
    titleKey: 'patientView.notifications.declined',
    bodyKey: 'patientView.notifications.declinedBody',
    getRoute: () => MY_REQUESTS_ROUTE,
  },
  booking_request_expired: {
    icon: 'hourglass-outline',
    titleKey: 'patientView.notifications.expired',
    bodyKey: 'patientView.notifications.expiredBody',
    getRoute: () => MY_REQUESTS_ROUTE,
  },
} satisfies NotificationDefinitions;

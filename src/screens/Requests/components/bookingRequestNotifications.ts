import type { IconName } from '../../../components/common';
import type {
  NotificationDefinition,
  NotificationDefinitions,
} from '../../../components/Notification/notificationDefinition';
import type { RootRoute } from '../../../routes/types';
import { i18n } from '../../../utils/language/i18n';
import { RequestBannerActions } from './RequestBannerActions';

const MY_VISIT_ROUTE: RootRoute = {
  name: 'Home',
  params: { screen: 'MyVisit' },
};

/** Formats the parameter `nameParam` of a family's request as "Laila Hassan and 2 more". */
function createFamilyFormatter(
  nameParam: 'patientName' | 'personName',
): NotificationDefinition['formatParams'] {
  return ({ [nameParam]: name, companionCount }) =>
    companionCount
      ? {
          [nameParam]: i18n.t('requests.nameAndCompanions', {
            name,
            count: Number(companionCount),
          }),
        }
      : {};
}

function defineClinicNotification(
  event: 'received' | 'changed' | 'cancelled' | 'moveReceived',
): NotificationDefinition {
  const needsAnswer = event !== 'cancelled';
  return {
    icon: needsAnswer ? 'mail-unread-outline' : 'mail-open-outline',
    titleKey: `requests.notifications.${event}`,
    bodyKey: `requests.notifications.${event}Body`,
    formatParams: createFamilyFormatter('patientName'),
    getRoute: ({ recordId }) => ({ name: 'Request', params: { id: recordId } }),
    BannerActions: needsAnswer ? RequestBannerActions : undefined,
  };
}

function defineClosureNotification(
  event: 'declined' | 'expired' | 'unlinked' | 'moveDeclined' | 'moveExpired',
  icon: IconName,
): NotificationDefinition {
  return {
    icon,
    titleKey: `patientView.notifications.${event}`,
    bodyKey: `patientView.notifications.${event}Body`,
    formatParams: createFamilyFormatter('personName'),
    getRoute: () => ({ name: 'MyRequests', params: undefined }),
  };
}

function defineVisitNotification(
  event: 'accepted' | 'booked' | 'notesChanged',
  icon: IconName,
): NotificationDefinition {
  return {
    icon,
    titleKey: `patientView.notifications.${event}`,
    bodyKey: `patientView.notifications.${event}Body`,
    formatParams: createFamilyFormatter('personName'),
    getRoute: ({ recordId, params }) =>
      params.companionCount
        ? MY_VISIT_ROUTE
        : { name: 'MyAppointment', params: { id: recordId } },
  };
}

export const bookingRequestNotifications = {
  booking_request_received: defineClinicNotification('received'),
  booking_request_changed: defineClinicNotification('changed'),
  booking_request_cancelled: defineClinicNotification('cancelled'),
  booking_request_dependant_removed: {
    icon: 'mail-open-outline',
    titleKey: 'requests.notifications.cancelled',
    bodyKey: 'requests.notifications.dependantRemovedBody',
    getRoute: () => ({ name: 'Requests', params: undefined }),
  },
  move_request_received: defineClinicNotification('moveReceived'),
  booking_request_declined: defineClosureNotification(
    'declined',
    'close-circle-outline',
  ),
  booking_request_expired: defineClosureNotification(
    'expired',
    'hourglass-outline',
  ),
  booking_request_unlinked: defineClosureNotification(
    'unlinked',
    'close-circle-outline',
  ),
  move_request_declined: defineClosureNotification(
    'moveDeclined',
    'close-circle-outline',
  ),
  move_request_expired: defineClosureNotification(
    'moveExpired',
    'hourglass-outline',
  ),
  booking_request_accepted: defineVisitNotification(
    'accepted',
    'checkmark-circle-outline',
  ),
  appointment_booked: defineVisitNotification('booked', 'calendar-outline'),
  appointment_notes_changed: defineVisitNotification(
    'notesChanged',
    'document-text-outline',
  ),
  appointment_record_deleted: {
    icon: 'close-circle-outline',
    titleKey: 'patientView.notifications.recordDeleted',
    bodyKey: 'patientView.notifications.recordDeletedBody',
    formatParams: ({ laterVisitCount }) => ({
      laterVisits: laterVisitCount
        ? ` ${i18n.t('patientView.notifications.laterVisits', { laterVisitCount })}`
        : '',
    }),
    getRoute: () => MY_VISIT_ROUTE,
  },
} satisfies NotificationDefinitions;

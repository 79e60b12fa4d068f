import type { IconName } from '../common';
import type {
  NotificationDefinition,
  NotificationDefinitions,
} from '../Notification/notificationDefinition';

function defineViewerNotification(
  event: 'moved' | 'cancelled' | 'restored' | 'reminder',
  icon: IconName,
): NotificationDefinition {
  return {
    icon,
    titleKey: `schedule.notifications.${event}.title`,
    bodyKey: `schedule.notifications.${event}.body`,
    getRoute: ({ recordId }) => ({
      name: 'MyAppointment',
      params: { id: recordId },
    }),
  };
}

const cancellation = defineViewerNotification(
  'cancelled',
  'close-circle-outline',
);

export const appointmentNotifications = {
  appointment_moved: defineViewerNotification(
    'moved',
    'swap-horizontal-outline',
  ),
  appointment_restored: defineViewerNotification(
    'restored',
    'calendar-outline',
  ),
  appointment_reminder: defineViewerNotification('reminder', 'alarm-outline'),
  appointment_cancelled: cancellation,
  appointment_deleted: {
    ...cancellation,
    getRoute: () => ({ name: 'Home', params: { screen: 'MyVisit' } }),
  },
  appointment_cancelled_by_patient: {
    icon: 'close-circle-outline',
    titleKey: 'schedule.notifications.cancelledByPatient.title',
    bodyKey: 'schedule.notifications.cancelledByPatient.body',
    getRoute: ({ recordId }) => ({
      name: 'Appointment',
      params: { appointmentId: recordId },
    }),
  },
} satisfies NotificationDefinitions;

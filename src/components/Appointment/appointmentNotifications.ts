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

function defineDentistNotification(
  event: 'arrived' | 'booked' | 'moved' | 'cancelled' | 'removed',
  icon: IconName,
): NotificationDefinition {
  return {
    icon,
    titleKey: `schedule.dentistNotifications.${event}.title`,
    bodyKey: `schedule.dentistNotifications.${event}.body`,
    getRoute: ({ recordId }) => ({
      name: 'Appointment',
      params: { appointmentId: recordId },
    }),
  };
}

const cancellation = defineViewerNotification(
  'cancelled',
  'close-circle-outline',
);

const removal: NotificationDefinition = {
  ...defineDentistNotification('removed', 'remove-circle-outline'),
  getRoute: () => ({ name: 'Home', params: { screen: 'Schedule' } }),
};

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
  appointment_series_cancelled: {
    ...cancellation,
    bodyKey: 'schedule.series.cancelledNotice',
  },
  patient_arrived: defineDentistNotification('arrived', 'enter-outline'),
  dentist_visit_booked: defineDentistNotification('booked', 'calendar-outline'),
  dentist_visit_moved: defineDentistNotification(
    'moved',
    'swap-horizontal-outline',
  ),
  dentist_visit_cancelled: defineDentistNotification(
    'cancelled',
    'close-circle-outline',
  ),
  dentist_visit_removed: removal,
  dentist_visit_erased: {
    ...removal,
    bodyKey: 'schedule.dentistNotifications.erased.body',
  },
} satisfies NotificationDefinitions;

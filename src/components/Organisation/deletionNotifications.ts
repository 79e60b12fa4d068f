import type { englishMessages } from '../../utils/language/english';
import type { NotificationDefinition } from '../Notification/notificationDefinition';

type Code = keyof typeof englishMessages.deletion.notifications;

/** Leads to the home screen by default, because the record is hidden with its organisation. */
function defineNotification(
  code: Code,
  overrides?: Partial<NotificationDefinition>,
): NotificationDefinition {
  return {
    icon: 'close-circle-outline',
    titleKey: `deletion.notifications.${code}.title`,
    bodyKey: `deletion.notifications.${code}.body`,
    opensInAnyWorkspace: true,
    getRoute: () => ({ name: 'Home', params: undefined }),
    ...overrides,
  };
}

export const deletionNotifications: Record<Code, NotificationDefinition> = {
  organisation_deleted: defineNotification('organisation_deleted'),
  organisation_restored: defineNotification('organisation_restored', {
    icon: 'business-outline',
  }),
  member_leaving: defineNotification('member_leaving', {
    icon: 'person-remove-outline',
    getRoute: () => ({ name: 'Team', params: undefined }),
  }),
  member_staying: defineNotification('member_staying', {
    icon: 'person-outline',
    getRoute: () => ({ name: 'Team', params: undefined }),
  }),
  linked_account_leaving: defineNotification('linked_account_leaving', {
    icon: 'person-remove-outline',
    getRoute: ({ params }) => ({
      name: 'PatientDetail',
      params: { patientId: String(params.patientId) },
    }),
  }),
  booking_request_cancelled_by_clinic: defineNotification(
    'booking_request_cancelled_by_clinic',
  ),
  case_cancelled: defineNotification('case_cancelled', {
    getRoute: ({ recordId }) => ({
      name: 'CaseDetail',
      params: { caseId: recordId },
    }),
  }),
  price_request_cancelled: defineNotification('price_request_cancelled'),
  group_buy_cancelled: defineNotification('group_buy_cancelled'),
  group_buy_left: defineNotification('group_buy_left'),
};

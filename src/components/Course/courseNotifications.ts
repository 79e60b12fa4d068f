import type { EnrolmentStatus } from '../../services/api/generated';
import type { englishMessages } from '../../utils/language/english';
import type { IconName } from '../common';
import type { NotificationDefinition } from '../Notification/notificationDefinition';

type Code = keyof typeof englishMessages.academy.notifications;

function defineParticipantNotification(
  code: Code,
  icon: IconName,
): NotificationDefinition {
  return {
    icon,
    titleKey: `academy.notifications.${code}.title`,
    bodyKey: `academy.notifications.${code}.body`,
    opensInAnyWorkspace: true,
    getRoute: ({ recordId }) => ({
      name: 'CourseDetail',
      params: { courseId: recordId },
    }),
  };
}

function defineAcademyNotification(
  code: Code,
  icon: IconName,
  enrolmentStatus: EnrolmentStatus,
): NotificationDefinition {
  return {
    icon,
    titleKey: `academy.notifications.${code}.title`,
    bodyKey: `academy.notifications.${code}.body`,
    getRoute: ({ recordId }) => ({
      name: 'CourseManagement',
      params: { courseId: recordId, enrolmentStatus },
    }),
  };
}

export const courseNotifications: Record<Code, NotificationDefinition> = {
  course_rescheduled: defineParticipantNotification(
    'course_rescheduled',
    'calendar-outline',
  ),
  course_relocated: defineParticipantNotification(
    'course_relocated',
    'location-outline',
  ),
  course_deleted: {
    ...defineParticipantNotification('course_deleted', 'close-circle-outline'),
    getRoute: () => ({ name: 'MyCourses', params: undefined }),
  },
  enrolment_promoted: defineParticipantNotification(
    'enrolment_promoted',
    'school-outline',
  ),
  enrolment_cancelled_by_academy: defineParticipantNotification(
    'enrolment_cancelled_by_academy',
    'close-circle-outline',
  ),
  enrolment_created: defineAcademyNotification(
    'enrolment_created',
    'person-add-outline',
    'enrolled',
  ),
  enrolment_guest_promoted: defineAcademyNotification(
    'enrolment_guest_promoted',
    'call-outline',
    'enrolled',
  ),
  enrolment_waitlisted: defineAcademyNotification(
    'enrolment_waitlisted',
    'hourglass-outline',
    'waitlisted',
  ),
  enrolment_cancelled: defineAcademyNotification(
    'enrolment_cancelled',
    'person-remove-outline',
    'cancelled',
  ),
};

import type { UserNotification } from '../../services/api/generated';
import type { englishMessages } from '../../utils/language/english';
import { joinDetails } from '../../utils/text';
import type { IconName } from '../common';
import type {
  NotificationDefinition,
  NotificationDefinitions,
} from '../Notification/notificationDefinition';
import { formatCaseNumber } from './caseText';

function formatParams({ number, patientName }: UserNotification['params']) {
  return {
    reference: joinDetails(
      formatCaseNumber(Number(number)),
      patientName?.toString(),
    ),
  };
}

function defineCaseNotification(
  activity: keyof typeof englishMessages.cases.notifications,
  icon: IconName,
): NotificationDefinition {
  return {
    icon,
    titleKey: `cases.notifications.${activity}.title`,
    bodyKey: `cases.notifications.${activity}.body`,
    formatParams,
    getRoute: ({ recordId }) => ({
      name: 'CaseDetail',
      params: { caseId: recordId },
    }),
  };
}

export const caseNotifications = {
  case_received: defineCaseNotification('received', 'file-tray-outline'),
  case_in_work: defineCaseNotification('in_work', 'construct-outline'),
  case_ready: defineCaseNotification('ready', 'cube-outline'),
  case_delivered: defineCaseNotification('delivered', 'checkmark-done-outline'),
  case_edited: defineCaseNotification('edited', 'create-outline'),
  case_priced: defineCaseNotification('priced', 'pricetag-outline'),
  case_results_added: defineCaseNotification('results_added', 'images-outline'),
  case_commented: defineCaseNotification('commented', 'chatbubble-outline'),
  case_result_removed: defineCaseNotification(
    'result_removed',
    'images-outline',
  ),
  case_comment_edited: defineCaseNotification(
    'comment_edited',
    'chatbubble-outline',
  ),
  case_comment_deleted: defineCaseNotification(
    'comment_deleted',
    'chatbubble-outline',
  ),
  case_cancelled_by_clinic: defineCaseNotification(
    'cancelled_by_clinic',
    'close-circle-outline',
  ),
  case_withdrawn: {
    ...defineCaseNotification('withdrawn', 'close-circle-outline'),
    getRoute: () => ({ name: 'Home', params: { screen: 'Cases' } }),
  },
} satisfies NotificationDefinitions;

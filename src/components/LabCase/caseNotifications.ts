import type {
  LabCaseEventType,
  UserNotification,
} from '../../services/api/generated';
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
  activity: LabCaseEventType | 'commented' | 'withdrawn',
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
  case_withdrawn: {
    ...defineCaseNotification('withdrawn', 'close-circle-outline'),
    getRoute: () => ({ name: 'Home', params: { screen: 'Cases' } }),
  },
} satisfies NotificationDefinitions;

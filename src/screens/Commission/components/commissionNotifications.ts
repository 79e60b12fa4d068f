import type { IconName } from '../../../components/common';
import { formatDatedAmountParams } from '../../../components/Notification/amountParams';
import type {
  NotificationDefinition,
  NotificationDefinitions,
} from '../../../components/Notification/notificationDefinition';
import { formatDate, getMonth } from '../../../utils/dates';
import { formatPercent } from './commissionText';

function definePayoutNotification(
  event: 'recorded' | 'corrected' | 'deleted',
  icon: IconName,
): NotificationDefinition {
  return {
    icon,
    titleKey: `commission.notifications.${event}.title`,
    bodyKey: `commission.notifications.${event}.body`,
    formatParams: formatDatedAmountParams,
    getRoute: ({ recordId, params }) => ({
      name: 'ClinicEarnings',
      params: { clinicId: recordId, month: getMonth(String(params.date)) },
    }),
    opensInAnyWorkspace: true,
  };
}

export const commissionNotifications = {
  payout_recorded: definePayoutNotification('recorded', 'cash-outline'),
  payout_corrected: definePayoutNotification('corrected', 'create-outline'),
  payout_deleted: definePayoutNotification('deleted', 'trash-outline'),
  commission_terms_set: {
    icon: 'pie-chart-outline',
    titleKey: 'commission.notifications.termsSet.title',
    bodyKey: 'commission.notifications.termsSet.body',
    formatParams: ({ percent, startMonth }) => ({
      percent: formatPercent(String(percent)),
      startMonth: formatDate(String(startMonth), 'month'),
    }),
    getRoute: ({ recordId }) => ({
      name: 'ClinicEarnings',
      params: { clinicId: recordId },
    }),
    opensInAnyWorkspace: true,
  },
} satisfies NotificationDefinitions;

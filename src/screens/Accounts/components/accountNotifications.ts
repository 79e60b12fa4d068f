import type { IconName } from '../../../components/common';
import { formatDatedAmountParams } from '../../../components/Notification/amountParams';
import type {
  NotificationDefinition,
  NotificationDefinitions,
} from '../../../components/Notification/notificationDefinition';
import type { NotificationCode } from '../../../services/api/generated';
import { getMonth } from '../../../utils/dates';

type AccountCode = Extract<
  NotificationCode,
  `account_${'payment' | 'charge' | 'credit' | 'adjustment'}_${string}`
>;

function defineAccountNotification(
  code: AccountCode,
  icon: IconName,
): NotificationDefinition {
  return {
    icon,
    titleKey: `partnerAccounts.notifications.${code}.title`,
    bodyKey: `partnerAccounts.notifications.${code}.body`,
    formatParams: formatDatedAmountParams,
    getRoute: ({ recordId, params }) => ({
      name: 'AccountStatement',
      params: { partnerId: recordId, month: getMonth(String(params.date)) },
    }),
  };
}

export const accountNotifications = {
  account_payment_recorded: defineAccountNotification(
    'account_payment_recorded',
    'cash-outline',
  ),
  account_payment_confirmed: defineAccountNotification(
    'account_payment_confirmed',
    'checkmark-done-outline',
  ),
  account_payment_disputed: defineAccountNotification(
    'account_payment_disputed',
    'alert-circle-outline',
  ),
  account_payment_corrected: defineAccountNotification(
    'account_payment_corrected',
    'create-outline',
  ),
  account_payment_deleted: defineAccountNotification(
    'account_payment_deleted',
    'trash-outline',
  ),
  account_charge_added: defineAccountNotification(
    'account_charge_added',
    'add-circle-outline',
  ),
  account_credit_added: defineAccountNotification(
    'account_credit_added',
    'remove-circle-outline',
  ),
  account_adjustment_corrected: defineAccountNotification(
    'account_adjustment_corrected',
    'create-outline',
  ),
  account_adjustment_deleted: defineAccountNotification(
    'account_adjustment_deleted',
    'trash-outline',
  ),
} satisfies NotificationDefinitions;

import type { Invoice, InvoiceStatus } from '../../services/api/generated';
import type { Tone } from '../../styles';
import { countDaysBetween, formatShortDate, getToday } from '../../utils/dates';
import { i18n } from '../../utils/language/i18n';
import { joinDetails } from '../../utils/text';

type InvoiceState = Pick<Invoice, 'status' | 'isRefunded'>;

const INVOICE_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'neutral',
  issued: 'info',
  partly_paid: 'warning',
  paid: 'success',
  void: 'danger',
};

export function getInvoiceTone({ status, isRefunded }: InvoiceState): Tone {
  return isRefunded && status === 'paid' ? 'neutral' : INVOICE_TONES[status];
}

/** Example: `Partly paid`, `Refunded` or `Void · Refunded`. */
export function formatInvoiceStatus({
  status,
  isRefunded,
}: InvoiceState): string {
  return joinDetails(
    (!isRefunded || status === 'void') && i18n.t(`money.statuses.${status}`),
    isRefunded && i18n.t('money.refunded'),
  );
}

/** Example: `9 days overdue`. Returns undefined until the day after `dueDate`. */
export function formatOverdue(
  dueDate: string,
  timeZone: string,
): string | undefined {
  const count = countDaysBetween(dueDate, getToday(timeZone));
  return count > 0 ? i18n.t('instalments.daysOverdue', { count }) : undefined;
}

/** Example: `Due today` or `Due 10 Feb`. Returns undefined once `dueDate` has passed. */
export function formatUpcomingDueDate(
  dueDate: string,
  timeZone: string,
): string | undefined {
  const today = getToday(timeZone);
  if (dueDate < today) {
    return undefined;
  }
  return dueDate === today
    ? i18n.t('instalments.dueToday')
    : i18n.t('instalments.dueOn', { date: formatShortDate(dueDate, timeZone) });
}

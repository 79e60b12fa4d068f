import { useOrganisation, usePermission } from '../../contexts/SessionContext';
import type { Payment } from '../../services/api/generated';
import { getLocalDate, getToday } from '../../utils/dates';
import { isRefund } from './paymentForm';

/** An owner corrects anything. The front desk corrects only the day's payments, before its cash is counted. */
export function useCanCorrectPayment(): (payment: Payment) => boolean {
  const { timeZone } = useOrganisation();
  const isOwner = usePermission('organisation.administer');
  return payment =>
    isOwner ||
    (!isRefund(payment) &&
      [payment.paidAt, payment.recordedAt].every(
        instant => getLocalDate(instant, timeZone) === getToday(timeZone),
      ));
}

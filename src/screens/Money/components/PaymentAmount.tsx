import { AppText } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Payment } from '../../../services/api/generated';
import { formatMoney } from '../../../utils/money';
import { isRefund } from './paymentForm';

export function PaymentAmount({ payment }: { payment: Payment }) {
  const organisation = useOrganisation();
  return (
    <AppText variant="value" color={isRefund(payment) ? 'danger' : 'text'}>
      {formatMoney(payment.amount, organisation)}
    </AppText>
  );
}

import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { Payment } from '../../services/api/generated';
import { formatInstantDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { DeleteRow } from '../common';
import { isRefund } from './paymentForm';

interface DeletePaymentRowProps {
  /** A payment or a refund. */
  payment: Payment;
  onDelete(): Promise<unknown>;
}

export function DeletePaymentRow({ payment, onDelete }: DeletePaymentRowProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const kind = isRefund(payment) ? 'refund' : 'payment';
  return (
    <DeleteRow
      title={t(`money.deletion.${kind}.title`)}
      message={t(`money.deletion.${kind}.message`, {
        amount: formatMoney(new Big(payment.amount).abs(), organisation),
        date: formatInstantDate(payment.paidAt, organisation.timeZone),
      })}
      successMessage={t(`money.deletion.${kind}.done`)}
      onDelete={onDelete}
    />
  );
}

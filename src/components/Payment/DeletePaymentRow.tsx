import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import {
  useDeletePaymentMutation,
  useDeleteRefundMutation,
  type Payment,
} from '../../services/api/generated';
import { formatInstantDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { DeleteRow } from '../common';
import { isRefund } from './paymentForm';

interface DeletePaymentRowProps {
  /** A payment or a refund. */
  payment: Payment;
  invoiceId: string;
  onDeleted(): void;
}

export function DeletePaymentRow({
  payment,
  invoiceId,
  onDeleted,
}: DeletePaymentRowProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const [deletePayment] = useDeletePaymentMutation();
  const [deleteRefund] = useDeleteRefundMutation();
  const kind = isRefund(payment) ? 'refund' : 'payment';
  const deleteRecord = kind === 'refund' ? deleteRefund : deletePayment;
  const paymentKey = {
    organisationId: organisation.id,
    id: invoiceId,
    paymentId: payment.id,
  };
  return (
    <DeleteRow
      title={t(`money.deletion.${kind}.title`)}
      message={t(`money.deletion.${kind}.message`, {
        amount: formatMoney(new Big(payment.amount).abs(), organisation),
        date: formatInstantDate(payment.paidAt, organisation.timeZone),
      })}
      successMessage={t(`money.deletion.${kind}.done`)}
      onDelete={() => deleteRecord(paymentKey).unwrap().then(onDeleted)}
    />
  );
}

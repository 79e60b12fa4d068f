import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionTitle } from '../../../components/common';
import { isRefund } from '../../../components/Payment/paymentForm';
import { PAYMENT_METHOD_ICONS } from '../../../components/Payment/paymentMethods';
import {
  formatPaymentKind,
  formatPaymentTime,
} from '../../../components/Payment/paymentText';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import type { InvoiceDetail, Payment } from '../../../services/api/generated';
import {
  formatInstantDate,
  getLocalDate,
  getToday,
} from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { PaymentSheet } from './PaymentSheet';
import { RefundSheet } from './RefundSheet';

function isPaymentOfToday(payment: Payment, timeZone: string): boolean {
  return (
    !isRefund(payment) &&
    [payment.paidAt, payment.recordedAt].every(
      instant => getLocalDate(instant, timeZone) === getToday(timeZone),
    )
  );
}

export function PaymentList({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { timeZone } = organisation;
  const isOwner = usePermission('organisation.administer');
  const [selectedPayment, setSelectedPayment] = useState<Payment>();

  function closeSheet() {
    setSelectedPayment(undefined);
  }

  return (
    <>
      <SectionTitle title={t('money.payments')} />
      <ListCard>
        {invoice.payments.map(payment => {
          const canCorrect = isOwner || isPaymentOfToday(payment, timeZone);
          const date = joinDetails(
            formatInstantDate(payment.paidAt, timeZone),
            formatPaymentTime(payment, timeZone),
          );
          return (
            <ListRow
              key={payment.id}
              icon={PAYMENT_METHOD_ICONS[payment.method]}
              title={formatPaymentKind(payment)}
              subtitle={payment.reason ? `${date}\n${payment.reason}` : date}
              value={formatMoney(payment.amount, organisation)}
              valueColor={isRefund(payment) ? 'danger' : 'text'}
              hasChevron={canCorrect}
              onPress={
                canCorrect ? () => setSelectedPayment(payment) : undefined
              }
            />
          );
        })}
      </ListCard>
      {selectedPayment &&
        (isRefund(selectedPayment) ? (
          <RefundSheet
            invoice={invoice}
            refund={selectedPayment}
            onClose={closeSheet}
          />
        ) : (
          <PaymentSheet
            invoice={invoice}
            payment={selectedPayment}
            onClose={closeSheet}
          />
        ))}
    </>
  );
}

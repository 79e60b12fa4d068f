import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DenseRow,
  IconButton,
  ListCard,
  SectionTitle,
} from '../../../components/common';
import { PaymentCorrectionSheet } from '../../../components/Payment/PaymentCorrectionSheet';
import { isRefund } from '../../../components/Payment/paymentForm';
import { PAYMENT_METHOD_ICONS } from '../../../components/Payment/paymentMethods';
import {
  formatPaymentKind,
  formatReceiptNumber,
} from '../../../components/Payment/paymentText';
import { ShareReceiptSheet } from '../../../components/Payment/ShareReceiptSheet';
import { useCanCorrectPayment } from '../../../components/Payment/useCanCorrectPayment';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { InvoiceDetail, Payment } from '../../../services/api/generated';
import { useSelectedItem } from '../../../shared/hooks/useSelectedItem';
import { formatShortDate, getLocalDate } from '../../../utils/dates';
import { formatAmount, formatMoney, getRemainder } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

export function PaymentList({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const canCorrectPayment = useCanCorrectPayment();
  const [correctedPayment, selectCorrectedPayment] = useSelectedItem(
    invoice.payments,
    'id',
  );
  const [sharedPayment, setSharedPayment] = useState<Payment>();
  const { timeZone } = organisation;

  function renderPayment(payment: Payment) {
    const { amount, receiptNumber } = payment;
    const allocatedAmount =
      payment.allocations.find(({ invoiceId }) => invoiceId === invoice.id)
        ?.amount ?? 0;
    return (
      <DenseRow
        key={payment.id}
        icon={PAYMENT_METHOD_ICONS[payment.method]}
        title={formatPaymentKind(payment)}
        subtitle={joinDetails(
          formatShortDate(getLocalDate(payment.paidAt, timeZone), timeZone),
          formatReceiptNumber(receiptNumber),
          payment.reason,
        )}
        value={formatMoney(allocatedAmount, organisation)}
        valueColor={isRefund(payment) ? 'danger' : 'text'}
        caption={
          new Big(amount).eq(allocatedAmount)
            ? undefined
            : t('money.partOf', { amount: formatAmount(amount, organisation) })
        }
        action={
          receiptNumber !== null && (
            <IconButton
              icon="share-social-outline"
              label={t('patientAccount.shareReceiptNumber', {
                number: receiptNumber,
              })}
              onPress={() => setSharedPayment(payment)}
            />
          )
        }
        onPress={
          canCorrectPayment(payment)
            ? () => selectCorrectedPayment(payment)
            : undefined
        }
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('money.payments')} />
      <ListCard>{invoice.payments.map(renderPayment)}</ListCard>
      {correctedPayment && (
        <PaymentCorrectionSheet
          payment={correctedPayment}
          parent={{ type: 'invoice', id: invoice.id }}
          amountOwed={
            invoice.status === 'void'
              ? undefined
              : getRemainder(invoice.patientBalance, 0)
          }
          onClose={() => selectCorrectedPayment(undefined)}
        />
      )}
      {sharedPayment && (
        <ShareReceiptSheet
          payment={sharedPayment}
          onClose={() => setSharedPayment(undefined)}
        />
      )}
    </>
  );
}

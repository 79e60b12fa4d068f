import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import {
  useGetPaymentQuery,
  type PatientAccount,
} from '../../services/api/generated';
import { formatInstantDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { BottomSheet, Button, Columns, InfoRow, QueryView } from '../common';
import { AllocationRows } from './AllocationRows';
import { PaymentCorrectionSheet } from './PaymentCorrectionSheet';
import { PAYMENT_METHOD_ICONS } from './paymentMethods';
import {
  formatPaymentKind,
  formatPaymentTime,
  formatReceiptNumber,
} from './paymentText';
import { ShareReceiptSheet } from './ShareReceiptSheet';
import { useCanCorrectPayment } from './useCanCorrectPayment';

interface PaymentDetailSheetProps {
  paymentId: string;
  account: PatientAccount;
  onClose(): void;
}

/** A payment or a refund of a patient's account, from which it is shared or corrected. */
export function PaymentDetailSheet({
  paymentId,
  account,
  onClose,
}: PaymentDetailSheetProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const canCorrectPayment = useCanCorrectPayment();
  const paymentQuery = useGetPaymentQuery({
    organisationId: organisation.id,
    id: paymentId,
  });
  const [nextSheet, setNextSheet] = useState<'receipt' | 'correction'>();
  const loadedPayment = paymentQuery.currentData;

  if (loadedPayment && nextSheet === 'receipt') {
    return <ShareReceiptSheet payment={loadedPayment} onClose={onClose} />;
  }
  if (loadedPayment && nextSheet === 'correction') {
    return (
      <PaymentCorrectionSheet
        payment={loadedPayment}
        parent={{ type: 'patient', id: account.patientId }}
        amountOwed={new Big(account.amountDue)}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={
        loadedPayment
          ? (formatReceiptNumber(loadedPayment.receiptNumber) ??
            t('money.refund'))
          : t('money.payment')
      }
      onClose={onClose}
    >
      <QueryView query={paymentQuery}>
        {payment => (
          <>
            <InfoRow
              icon={PAYMENT_METHOD_ICONS[payment.method]}
              label={formatPaymentKind(payment)}
              value={formatMoney(payment.amount, organisation)}
            />
            <InfoRow
              icon="calendar-outline"
              label={t('common.date')}
              value={joinDetails(
                formatInstantDate(payment.paidAt, organisation.timeZone),
                formatPaymentTime(payment, organisation.timeZone),
              )}
            />
            <InfoRow
              icon="chatbox-outline"
              label={t('money.note')}
              value={payment.reason ?? payment.note}
            />
            <AllocationRows payment={payment} />
            <Columns>
              {canCorrectPayment(payment) && (
                <Button
                  variant="outline"
                  label={t('money.correct')}
                  onPress={() => setNextSheet('correction')}
                />
              )}
              {payment.receiptNumber !== null && (
                <Button
                  label={t('patientAccount.shareReceipt')}
                  onPress={() => setNextSheet('receipt')}
                />
              )}
            </Columns>
          </>
        )}
      </QueryView>
    </BottomSheet>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { proposeNextVisit } from '../../../components/Appointment/appointmentForm';
import { AppointmentSheet } from '../../../components/Appointment/AppointmentSheet';
import {
  ActionBar,
  Banner,
  Button,
  ListCard,
  ListRow,
  MainFigureCard,
  Screen,
  ScrollContent,
} from '../../../components/common';
import { formatReceiptNumber } from '../../../components/Payment/paymentText';
import { ShareReceiptSheet } from '../../../components/Payment/ShareReceiptSheet';
import { useOrganisation } from '../../../contexts/SessionContext';
import type {
  Appointment,
  Checkout,
  CheckoutResult,
} from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { formatInstantDateTime } from '../../../utils/dates';
import {
  formatAmount,
  getCurrencySymbol,
  isPositiveAmount,
  sumAmounts,
} from '../../../utils/money';

interface CheckoutSummaryProps {
  offer: Checkout;
  result: CheckoutResult;
}

/** The result of a checkout: the payments, the receipt and the next visit. */
export function CheckoutSummary({
  offer: { appointment, patientName },
  result: { invoiceId, payments, account },
}: CheckoutSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const receiptSheet = useDisclosure();
  const bookingSheet = useDisclosure();
  const [nextVisit, setNextVisit] = useState<Appointment>();
  const [payment] = payments;
  const hasCredit = isPositiveAmount(account.credit);
  const outcome = payment
    ? t('money.paymentRecorded')
    : t('patientAccount.depositUsed');

  /** Also closes the finished visit's screen, if the checkout was opened from it. */
  function closeCheckout() {
    const previousRoute = navigation.getState()?.routes.at(-2);
    const screenCount = previousRoute?.name === 'Appointment' ? 2 : 1;
    navigation.dispatch(StackActions.pop(screenCount));
  }

  return (
    <Screen
      title={appointment ? t('checkout.title') : t('money.takePayment')}
      subtitle={patientName}
    >
      <ScrollContent>
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          message={appointment ? t('checkout.visitFinished') : outcome}
        />
        <MainFigureCard
          label={t('checkout.received', {
            currency: getCurrencySymbol(organisation.currency),
          })}
          value={formatAmount(
            sumAmounts(payments.map(({ amount }) => amount)),
            organisation,
          )}
          details={[
            {
              label: hasCredit ? t('money.credit') : t('checkout.stillOwes'),
              value: formatAmount(
                hasCredit ? account.credit : account.amountDue,
                organisation,
              ),
            },
            {
              label: t('patientAccount.overdue'),
              value: formatAmount(account.overdueAmount, organisation),
            },
            isPositiveAmount(account.deposit) && {
              label: t('patientAccount.deposit'),
              value: formatAmount(account.deposit, organisation),
            },
          ].filter(detail => detail !== false)}
        />
        <ListCard>
          {payment && (
            <ListRow
              icon="share-social-outline"
              title={t('patientAccount.shareReceipt')}
              subtitle={formatReceiptNumber(payment.receiptNumber)}
              hasChevron
              onPress={receiptSheet.open}
            />
          )}
          <ListRow
            icon="calendar-outline"
            title={t('schedule.bookNext')}
            subtitle={
              nextVisit &&
              t('checkout.booked', {
                dateTime: formatInstantDateTime(
                  nextVisit.start,
                  organisation.timeZone,
                ),
              })
            }
            hasChevron
            onPress={bookingSheet.open}
          />
          {invoiceId !== null && (
            <ListRow
              icon="document-text-outline"
              title={t('checkout.openInvoice')}
              hasChevron
              onPress={() =>
                navigation.navigate('InvoiceDetail', { invoiceId })
              }
            />
          )}
        </ListCard>
      </ScrollContent>
      <ActionBar>
        <Button label={t('common.done')} onPress={closeCheckout} />
      </ActionBar>
      {payment && receiptSheet.isOpen && (
        <ShareReceiptSheet payment={payment} onClose={receiptSheet.close} />
      )}
      {bookingSheet.isOpen && (
        <AppointmentSheet
          appointment={
            appointment
              ? proposeNextVisit(appointment, organisation.timeZone)
              : { patientId: account.patientId, patientName }
          }
          onSaved={setNextVisit}
          onClose={bookingSheet.close}
        />
      )}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import {
  useGetInvoiceQuery,
  type AppointmentDetail,
  type GetInvoiceApiArg,
} from '../../services/api/generated';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { Button, InlineQueryView } from '../common';
import { InvoiceCard } from './InvoiceCard';
import { TakePaymentSheet } from './TakePaymentSheet';

function AppointmentInvoice(invoiceKey: GetInvoiceApiArg) {
  const { t } = useTranslation();
  const invoiceQuery = useGetInvoiceQuery(invoiceKey);
  return (
    <InlineQueryView
      query={invoiceQuery}
      errorMessage={t('money.invoiceUnavailable')}
    >
      {invoice => <InvoiceCard invoice={invoice} isPatientHidden />}
    </InlineQueryView>
  );
}

/** The appointment's invoice, or the button that creates it. */
export function AppointmentBilling({
  appointment,
}: {
  appointment: AppointmentDetail;
}) {
  const { t } = useTranslation();
  const paymentSheet = useDisclosure();
  return (
    <>
      {appointment.invoiceId ? (
        <AppointmentInvoice
          organisationId={appointment.clinicId}
          id={appointment.invoiceId}
        />
      ) : (
        <Button
          icon="cash-outline"
          label={t('money.takePayment')}
          onPress={paymentSheet.open}
        />
      )}
      {paymentSheet.isOpen && (
        <TakePaymentSheet
          appointment={appointment}
          onClose={paymentSheet.close}
        />
      )}
    </>
  );
}

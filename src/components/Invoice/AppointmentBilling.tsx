import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import {
  useGetInvoiceQuery,
  useGetPatientQuery,
  type AppointmentDetail,
  type GetInvoiceApiArg,
} from '../../services/api/generated';
import { formatMoney, isPositiveAmount } from '../../utils/money';
import { Banner, Button, InlineQueryView, ListCard } from '../common';
import { InvoiceRow } from './InvoiceRow';

function AppointmentInvoice(invoiceKey: GetInvoiceApiArg) {
  const { t } = useTranslation();
  const invoiceQuery = useGetInvoiceQuery(invoiceKey);
  return (
    <InlineQueryView
      query={invoiceQuery}
      errorMessage={t('money.invoiceUnavailable')}
    >
      {invoice => (
        <ListCard>
          <InvoiceRow invoice={invoice} isPatientHidden />
        </ListCard>
      )}
    </InlineQueryView>
  );
}

/** The appointment's invoice, what its patient owes, and the way to the checkout. */
export function AppointmentBilling({
  appointment,
}: {
  appointment: AppointmentDetail;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const { id: appointmentId, patientId, invoiceId, checkedOutAt } = appointment;
  const { currentData: patient } = useGetPatientQuery({
    organisationId: organisation.id,
    id: patientId,
  });
  const hasCheckout = appointment.allowedActions.includes('checkOut');
  const paymentAction = {
    label: t('money.takePayment'),
    onPress: () => navigation.navigate('Checkout', { patientId }),
  };
  return (
    <>
      {invoiceId && (
        <AppointmentInvoice organisationId={organisation.id} id={invoiceId} />
      )}
      {patient?.balance && isPositiveAmount(patient.balance) && (
        <Banner
          tone="warning"
          icon="wallet-outline"
          message={t('patients.balance.owed', {
            amount: formatMoney(patient.balance, organisation),
          })}
          action={hasCheckout ? undefined : paymentAction}
        />
      )}
      {hasCheckout && (
        <Button
          variant={checkedOutAt ? 'outline' : 'primary'}
          icon="cash-outline"
          label={checkedOutAt ? t('checkout.again') : t('checkout.title')}
          onPress={() => navigation.navigate('Checkout', { appointmentId })}
        />
      )}
    </>
  );
}

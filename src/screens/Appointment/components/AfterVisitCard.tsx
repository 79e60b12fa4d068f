import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { proposeNextVisit } from '../../../components/Appointment/appointmentForm';
import { AppointmentSheet } from '../../../components/Appointment/AppointmentSheet';
import { ListCard, ListRow } from '../../../components/common';
import { InvoiceRow } from '../../../components/Invoice/InvoiceRow';
import { formatBalance } from '../../../components/Patient/formatBalance';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import type { AppointmentOverview } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { formatInstantDateTime } from '../../../utils/dates';
import { formatAmount, isPositiveAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

/** The visit's invoice, what the patient owes, and their next visit. */
export function AfterVisitCard({
  overview: { appointment, patient, invoice, account, nextVisit },
}: {
  overview: AppointmentOverview;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const canBook = usePermission('records.write');
  const bookingSheet = useDisclosure();
  const { overdueAmount = 0, deposit = 0 } = account ?? {};

  // Every role that can see money can book too.
  if (!canBook) {
    return null;
  }
  return (
    <>
      <ListCard>
        {invoice && <InvoiceRow invoice={invoice} isPatientHidden />}
        {patient.balance !== null && (
          <ListRow
            icon="wallet-outline"
            title={formatBalance(patient.balance, organisation)}
            subtitle={joinDetails(
              isPositiveAmount(overdueAmount) &&
                t('schedule.overdue', {
                  amount: formatAmount(overdueAmount, organisation),
                }),
              isPositiveAmount(deposit) &&
                t('schedule.deposit', {
                  amount: formatAmount(deposit, organisation),
                }),
            )}
            hasChevron
            onPress={() =>
              navigation.navigate('PatientDetail', {
                patientId: patient.id,
                tab: 'invoices',
              })
            }
          />
        )}
        <ListRow
          icon="calendar-outline"
          title={t('schedule.bookNext')}
          subtitle={
            nextVisit
              ? t('checkout.booked', {
                  dateTime: formatInstantDateTime(
                    nextVisit.start,
                    organisation.timeZone,
                  ),
                })
              : t('schedule.noNextVisit')
          }
          hasChevron
          onPress={bookingSheet.open}
        />
      </ListCard>
      {bookingSheet.isOpen && (
        <AppointmentSheet
          appointment={proposeNextVisit(appointment, organisation.timeZone)}
          onClose={bookingSheet.close}
        />
      )}
    </>
  );
}

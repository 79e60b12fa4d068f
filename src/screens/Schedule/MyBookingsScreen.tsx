import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppointmentBadge } from '../../components/Appointment/AppointmentBadge';
import { AppointmentSheet } from '../../components/Appointment/AppointmentSheet';
import {
  Card,
  Divider,
  InfoRow,
  ListRow,
  PagedList,
  SectionTitle,
} from '../../components/common';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useAccount } from '../../contexts/SessionContext';
import { useOpenWorkspace } from '../../contexts/WorkspaceContext';
import { api, type Booking } from '../../services/api/generated';
import { usePagedQuery } from '../../services/api/usePagedQuery';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { spacing } from '../../styles';
import { formatInstantDate, formatTimeRange } from '../../utils/dates';

function formatBookingDay(booking: Booking): string {
  return formatInstantDate(booking.start, booking.timeZone, 'longDay');
}

export function MyBookingsScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const openWorkspace = useOpenWorkspace();
  const bookings = usePagedQuery(api.endpoints.listMyBookings, {});
  const bookingSheet = useDisclosure();

  function renderBooking(
    booking: Booking,
    previousBooking: Booking | undefined,
  ) {
    const day = formatBookingDay(booking);
    const isFirstOfDay =
      !previousBooking || formatBookingDay(previousBooking) !== day;
    return (
      <View style={styles.booking}>
        {isFirstOfDay && <SectionTitle title={day} />}
        <Card
          onPress={() =>
            openWorkspace(booking.clinicId, {
              name: 'Appointment',
              params: { appointmentId: booking.id },
            })
          }
        >
          <ListRow
            title={booking.patientName}
            subtitle={booking.reason}
            trailing={<AppointmentBadge appointment={booking} />}
          />
          <Divider />
          <InfoRow
            icon="time-outline"
            label={t('schedule.time')}
            value={formatTimeRange(booking, booking.timeZone)}
          />
          <InfoRow
            icon="business-outline"
            label={t('organisations.types.clinic')}
            value={booking.clinicName}
            valueColor="primary"
          />
        </Card>
      </View>
    );
  }

  return (
    <TabScreen title={t('navigation.tabs.MyBookings')}>
      <PagedList
        query={bookings}
        renderItem={renderBooking}
        emptyState={{
          icon: 'calendar-outline',
          message: t('schedule.noBookings'),
          action: {
            label: t('schedule.bookAppointment'),
            onPress: bookingSheet.open,
          },
        }}
      />
      {bookingSheet.isOpen && (
        <AppointmentSheet
          appointment={{ dentistUserId: account.id }}
          onClose={bookingSheet.close}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  booking: { gap: spacing.md },
});

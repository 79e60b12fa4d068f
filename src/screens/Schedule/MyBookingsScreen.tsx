import { useTranslation } from 'react-i18next';
import { AppointmentBadge } from '../../components/Appointment/AppointmentBadge';
import { AppointmentSheet } from '../../components/Appointment/AppointmentSheet';
import {
  Card,
  Divider,
  InfoRow,
  ListRow,
  PagedList,
} from '../../components/common';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useAccount } from '../../contexts/SessionContext';
import { useOpenWorkspace } from '../../contexts/WorkspaceContext';
import type { Booking } from '../../services/api/generated';
import { useListMyBookingsPages } from '../../services/api/generatedPages';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { formatInstantDate, formatTimeRange } from '../../utils/dates';

function formatBookingDay(booking: Booking): string {
  return formatInstantDate(booking.start, booking.timeZone, 'longDay');
}

function BookingCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const openWorkspace = useOpenWorkspace();
  return (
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
        maxLineCount={2}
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
        label={t('patientView.clinic')}
        value={booking.clinicName}
        valueColor="primary"
        maxLineCount={2}
      />
    </Card>
  );
}

export function MyBookingsScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const bookings = useListMyBookingsPages({});
  const bookingSheet = useDisclosure();

  return (
    <TabScreen title={t('navigation.tabs.MyBookings')}>
      <PagedList
        query={bookings}
        renderItem={booking => <BookingCard booking={booking} />}
        getSectionTitle={formatBookingDay}
        emptyState={{
          icon: 'calendar-outline',
          message: t('schedule.noBookings'),
        }}
        mainAction={{
          label: t('schedule.book'),
          onPress: bookingSheet.open,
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

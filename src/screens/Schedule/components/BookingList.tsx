import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getEndTime } from '../../../components/Appointment/appointmentState';
import { getStateHighlight } from '../../../components/Appointment/appointmentText';
import { VisitRow } from '../../../components/Appointment/VisitRow';
import { Button, PagedList } from '../../../components/common';
import { useOpenWorkspace } from '../../../contexts/WorkspaceContext';
import type { Booking } from '../../../services/api/generated';
import { useListMyBookingsPages } from '../../../services/api/generatedPages';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useNow } from '../../../shared/hooks/useNow';
import { spacing } from '../../../styles/layout';
import { formatInstantDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

function formatBookingDay(booking: Booking): string {
  return formatInstantDate(booking.start, booking.timeZone, 'longDay');
}

function isStillToFinish(booking: Booking, now: number): boolean {
  return (
    booking.status === 'confirmed' &&
    (booking.arrivedAt !== null || getEndTime(booking) > now)
  );
}

/** A dentist's bookings from the current visit on. Today's earlier visits are behind a button. */
export function BookingList({ onBook }: { onBook(): void }) {
  const { t } = useTranslation();
  const now = useNow();
  const openWorkspace = useOpenWorkspace();
  const earlierRows = useDisclosure();
  const bookings = useListMyBookingsPages({});
  const currentIndex =
    bookings.items?.findIndex(booking => isStillToFinish(booking, now)) ?? -1;
  const hiddenCount = earlierRows.isOpen ? 0 : Math.max(currentIndex, 0);

  // On a busy day, the current visit can be on a later page.
  const { hasNextPage, fetchNextPage } = bookings;
  const needsNextPage = currentIndex === -1 && hasNextPage && !bookings.error;
  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage();
    }
  }, [needsNextPage, fetchNextPage]);

  return (
    <PagedList
      isDense
      query={{ ...bookings, items: bookings.items?.slice(hiddenCount) }}
      header={
        hiddenCount > 0 ? (
          <Button
            variant="text"
            icon="chevron-up"
            label={t('schedule.showEarlier', { total: hiddenCount })}
            style={styles.earlierButton}
            onPress={earlierRows.open}
          />
        ) : undefined
      }
      renderItem={booking => (
        <VisitRow
          visit={booking}
          timeZone={booking.timeZone}
          highlight={getStateHighlight(booking)}
          details={joinDetails(
            booking.clinicName,
            booking.isWalkIn && t('schedule.walkIn'),
            booking.reason,
          )}
          onPress={() =>
            openWorkspace(booking.clinicId, {
              name: 'Appointment',
              params: { appointmentId: booking.id },
            })
          }
        />
      )}
      getSectionTitle={formatBookingDay}
      emptyState={{
        icon: 'calendar-outline',
        message: t('schedule.noBookings'),
      }}
      mainAction={{ label: t('schedule.book'), onPress: onBook }}
    />
  );
}

const styles = StyleSheet.create({
  earlierButton: { marginVertical: -spacing.sm },
});

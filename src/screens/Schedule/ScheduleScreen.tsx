import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppointmentSheet } from '../../components/Appointment/AppointmentSheet';
import {
  Button,
  Icon,
  IconButton,
  QueryView,
  Touchable,
} from '../../components/common';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useOrganisation, usePermission } from '../../contexts/SessionContext';
import {
  useGetDayScheduleQuery,
  type Appointment,
} from '../../services/api/generated';
import { useToday } from '../../shared/hooks/useToday';
import { colors } from '../../styles/colors';
import { radii, shadows, spacing } from '../../styles/layout';
import {
  formatDate,
  formatShortDate,
  getInstant,
  getLocalDate,
} from '../../utils/dates';
import { DateButton } from './components/DateButton';
import { DayStrip } from './components/DayStrip';
import { DayView } from './components/DayView';
import { DentistFilterButton } from './components/DentistFilterButton';

export function ScheduleScreen() {
  const { t } = useTranslation();
  const { id: organisationId, timeZone } = useOrganisation();
  const canBook = usePermission('records.write');
  const today = useToday(timeZone);
  // Undefined follows the current day past midnight.
  const [pickedDate, setPickedDate] = useState<string>();
  const [dentistUserId, setDentistUserId] = useState<string>();
  const [isList, setIsList] = useState(false);
  const [newAppointment, setNewAppointment] = useState<Partial<Appointment>>();
  const date = pickedDate ?? today;
  const scheduleQuery = useGetDayScheduleQuery({ organisationId, date });
  const dentists = scheduleQuery.data?.dentists;

  const selectDate = useCallback(
    (selectedDate: string) =>
      setPickedDate(selectedDate === today ? undefined : selectedDate),
    [today],
  );

  function openBookingSheet() {
    setNewAppointment({
      dentistUserId,
      start: date === today ? undefined : getInstant(date, '09:00', timeZone),
    });
  }

  const headerActions = (
    <>
      {dentists && dentists.length > 1 && (
        <DentistFilterButton
          dentists={dentists}
          dentistUserId={
            dentists.find(({ userId }) => userId === dentistUserId)?.userId
          }
          onChange={setDentistUserId}
        />
      )}
      <DateButton date={date} onChange={selectDate} />
      <IconButton
        icon={isList ? 'grid-outline' : 'list-outline'}
        color="text"
        label={isList ? t('schedule.showGrid') : t('schedule.showList')}
        onPress={() => setIsList(!isList)}
      />
    </>
  );
  return (
    <TabScreen
      title={`${formatDate(date, 'weekday')} ${formatShortDate(date, timeZone)}`}
      actions={headerActions}
    >
      <DayStrip date={date} today={today} onChange={selectDate} />
      <QueryView query={scheduleQuery}>
        {schedule => (
          <DayView
            date={date}
            schedule={schedule}
            dentistUserId={dentistUserId}
            isList={isList}
            onSlotPress={setNewAppointment}
            onRefresh={scheduleQuery.refetch}
          />
        )}
      </QueryView>
      {date !== today && (
        <Button
          variant="outline"
          isCompact
          label={t('schedule.backToToday')}
          style={[styles.floating, styles.todayButton]}
          onPress={() => selectDate(today)}
        />
      )}
      {canBook && dentists?.length !== 0 && (
        <Touchable
          aria-label={t('schedule.book')}
          style={[styles.floating, styles.bookButton]}
          onPress={openBookingSheet}
        >
          <Icon name="add" size={28} color="onPrimary" />
        </Touchable>
      )}
      {newAppointment && (
        <AppointmentSheet
          appointment={newAppointment}
          onSaved={({ start }) => selectDate(getLocalDate(start, timeZone))}
          onClose={() => setNewAppointment(undefined)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    bottom: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  todayButton: { start: spacing.lg },
  // Round, because a button with a label would cover a whole column.
  bookButton: {
    end: spacing.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
});

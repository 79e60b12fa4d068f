import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentSheet } from '../../components/Appointment/AppointmentSheet';
import { FloatingButton, IconButton, QueryView } from '../../components/common';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useOrganisation, usePermission } from '../../contexts/SessionContext';
import {
  useGetDayScheduleQuery,
  type Appointment,
} from '../../services/api/generated';
import { useToday } from '../../shared/hooks/useToday';
import { getInstant, getLocalDate } from '../../utils/dates';
import { DayList } from './components/DayList';
import { DayStrip } from './components/DayStrip';
import { DayView } from './components/DayView';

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

  const viewToggle = (
    <IconButton
      icon={isList ? 'calendar-outline' : 'list-outline'}
      color="text"
      label={isList ? t('schedule.showGrid') : t('schedule.showList')}
      onPress={() => setIsList(!isList)}
    />
  );
  return (
    <TabScreen title={t('navigation.tabs.Schedule')} actions={viewToggle}>
      <DayStrip date={date} today={today} onChange={selectDate} />
      <QueryView query={scheduleQuery}>
        {schedule =>
          isList ? (
            <DayList
              appointments={schedule.items}
              onRefresh={scheduleQuery.refetch}
            />
          ) : (
            <DayView
              date={date}
              schedule={schedule}
              dentistUserId={dentistUserId}
              onDentistChange={setDentistUserId}
              onSlotPress={setNewAppointment}
              onRefresh={scheduleQuery.refetch}
            />
          )
        }
      </QueryView>
      {canBook && scheduleQuery.currentData?.dentists.length !== 0 && (
        <FloatingButton label={t('schedule.book')} onPress={openBookingSheet} />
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

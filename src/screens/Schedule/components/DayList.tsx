import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isAttendanceConfirmed } from '../../../components/Appointment/appointmentState';
import {
  formatVisitDentist,
  getStateHighlight,
} from '../../../components/Appointment/appointmentText';
import { VisitRow } from '../../../components/Appointment/VisitRow';
import { SectionTitle, VirtualList } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Appointment } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/text';

interface DayListProps {
  appointments: Appointment[];
  /** The dentist by whom `appointments` are filtered. */
  dentistName: string | undefined;
  onRefresh(): Promise<unknown>;
}

/** The day as a list. Unlike the grid, it includes cancelled and missed appointments. */
export function DayList({
  appointments,
  dentistName,
  onRefresh,
}: DayListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useOrganisation();
  return (
    <VirtualList
      isDense
      hasStatelessRows
      items={appointments}
      header={dentistName ? <SectionTitle title={dentistName} /> : undefined}
      renderItem={visit => (
        <VisitRow
          visit={visit}
          timeZone={timeZone}
          highlight={getStateHighlight(visit)}
          details={joinDetails(
            visit.isWalkIn && t('schedule.walkIn'),
            visit.reason,
            formatVisitDentist(visit),
            isAttendanceConfirmed(visit) && t('schedule.patientConfirmed'),
          )}
          onPress={() =>
            navigation.navigate('Appointment', { appointmentId: visit.id })
          }
        />
      )}
      emptyState={{
        icon: 'calendar-outline',
        message: t('today.noAppointments'),
      }}
      onRefresh={onRefresh}
    />
  );
}

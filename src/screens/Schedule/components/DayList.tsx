import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppointmentRow } from '../../../components/Appointment/AppointmentRow';
import { Card, VirtualList } from '../../../components/common';
import type { Appointment } from '../../../services/api/generated';

interface DayListProps {
  appointments: Appointment[];
  onRefresh(): Promise<unknown>;
}

/** The day as a list. Unlike the grid, it includes cancelled and missed appointments. */
export function DayList({ appointments, onRefresh }: DayListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <VirtualList
      hasStatelessRows
      items={appointments}
      renderItem={item => (
        <Card>
          <AppointmentRow
            appointment={item}
            onPress={() =>
              navigation.navigate('Appointment', { appointmentId: item.id })
            }
          />
        </Card>
      )}
      emptyState={{
        icon: 'calendar-outline',
        message: t('today.noAppointments'),
      }}
      onRefresh={onRefresh}
    />
  );
}

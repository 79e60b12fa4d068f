import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppointmentRow } from '../../../components/Appointment/AppointmentRow';
import { Card, EmptyState } from '../../../components/common';
import type { Appointment } from '../../../services/api/generated';
import { useRefreshControl } from '../../../shared/hooks/useRefreshControl';
import { layout } from '../../../styles';

interface DayListProps {
  appointments: Appointment[];
  onRefresh(): Promise<unknown>;
}

/** The day as a list. Unlike the grid, it includes cancelled and missed appointments. */
export function DayList({ appointments, onRefresh }: DayListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlatList
      data={appointments}
      renderItem={({ item }) => (
        <Card>
          <AppointmentRow
            appointment={item}
            onPress={() =>
              navigation.navigate('Appointment', { appointmentId: item.id })
            }
          />
        </Card>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="calendar-outline"
          message={t('today.noAppointments')}
        />
      }
      refreshControl={refreshControl}
      contentContainerStyle={layout.scrollContent}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { AppointmentRow } from '../../components/Appointment/AppointmentRow';
import { Card, PagedList, Screen } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { api } from '../../services/api/generated';
import { usePagedQuery } from '../../services/api/usePagedQuery';

export function ReassignScreen({ navigation }: RootScreenProps<'Reassign'>) {
  const { t } = useTranslation();
  const appointments = usePagedQuery(api.endpoints.listUnassignedAppointments, {
    organisationId: useOrganisation().id,
  });
  return (
    <Screen
      title={t('schedule.reassignTitle')}
      subtitle={t('schedule.reassignHint')}
    >
      <PagedList
        query={appointments}
        renderItem={appointment => (
          <Card>
            <AppointmentRow
              appointment={appointment}
              onPress={() =>
                navigation.navigate('Appointment', {
                  appointmentId: appointment.id,
                })
              }
            />
          </Card>
        )}
        emptyState={{
          icon: 'checkmark-done-outline',
          message: t('schedule.allAssigned'),
        }}
      />
    </Screen>
  );
}

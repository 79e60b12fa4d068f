import { useTranslation } from 'react-i18next';
import { AppointmentRow } from '../../components/Appointment/AppointmentRow';
import { useAppointmentUpdate } from '../../components/Appointment/useAppointmentUpdate';
import {
  getDentistOptions,
  useDentists,
  type Dentist,
} from '../../components/Appointment/useDentists';
import { Card, ChipGroup, PagedList, Screen } from '../../components/common';
import { useOrganisation, usePermission } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import type { Appointment } from '../../services/api/generated';
import { useListUnassignedAppointmentsPages } from '../../services/api/generatedPages';

interface DentistChoiceProps {
  appointment: Appointment;
  dentists: Dentist[];
}

function DentistChoice({ appointment, dentists }: DentistChoiceProps) {
  const updateAppointment = useAppointmentUpdate(appointment);
  return (
    <ChipGroup
      options={getDentistOptions(dentists)}
      value={undefined}
      onChange={dentistUserId => updateAppointment({ dentistUserId })}
    />
  );
}

export function ReassignScreen({ navigation }: RootScreenProps<'Reassign'>) {
  const { t } = useTranslation();
  const canWrite = usePermission('records.write');
  const { currentData: dentists = [] } = useDentists();
  const canAssign = canWrite && dentists.length > 0;
  const appointments = useListUnassignedAppointmentsPages({
    organisationId: useOrganisation().id,
  });
  return (
    <Screen
      title={t('schedule.reassignTitle')}
      subtitle={
        canAssign && appointments.items?.length
          ? t('schedule.reassignHint')
          : undefined
      }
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
            {canAssign && (
              <DentistChoice appointment={appointment} dentists={dentists} />
            )}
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

import { useTranslation } from 'react-i18next';
import { AppointmentSummary } from '../../components/Appointment/AppointmentSummary';
import { VisitButtons } from '../../components/Appointment/VisitButtons';
import {
  AppText,
  Card,
  IconButton,
  QueryView,
  Screen,
  ScrollContent,
  SectionTitle,
} from '../../components/common';
import { AppointmentBilling } from '../../components/Invoice/AppointmentBilling';
import { OpenLabWorkBanner } from '../../components/LabCase/OpenLabWorkBanner';
import { useOrganisation, usePermission } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetAppointmentQuery } from '../../services/api/generated';
import { useLinks } from '../../shared/hooks/useLinks';
import { formatInstantDate } from '../../utils/dates';
import { AppointmentActions } from './components/AppointmentActions';
import { PatientAllergies } from './components/PatientAllergies';
import { VisitNoteCard } from './components/VisitNoteCard';

export function AppointmentScreen({ route }: RootScreenProps<'Appointment'>) {
  const { t } = useTranslation();
  const { callPhone } = useLinks();
  const { id: organisationId, name, timeZone } = useOrganisation();
  const canWrite = usePermission('records.write');
  const canBill = usePermission('money.manage');
  const appointmentQuery = useGetAppointmentQuery({
    organisationId,
    id: route.params.appointmentId,
  });
  const phone = appointmentQuery.currentData?.patientPhone;

  return (
    <Screen
      title={t('schedule.appointment')}
      subtitle={name}
      actions={
        phone ? (
          <IconButton
            icon="call-outline"
            label={t('common.call')}
            onPress={() => callPhone(phone)}
          />
        ) : null
      }
    >
      <QueryView query={appointmentQuery}>
        {appointment => (
          <ScrollContent onRefresh={appointmentQuery.refetch}>
            <PatientAllergies appointment={appointment} />
            <OpenLabWorkBanner patientId={appointment.patientId} />
            <Card>
              <AppointmentSummary
                appointment={appointment}
                caption={formatInstantDate(
                  appointment.start,
                  timeZone,
                  'longDay',
                )}
              />
              <VisitButtons appointment={appointment} />
            </Card>
            <VisitNoteCard appointment={appointment} />
            {appointment.prepNotes !== '' && (
              <Card>
                <SectionTitle title={t('schedule.prepNotes')} />
                <AppText>{appointment.prepNotes}</AppText>
              </Card>
            )}
            {canBill && <AppointmentBilling appointment={appointment} />}
            {canWrite && <AppointmentActions appointment={appointment} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { AppointmentSummary } from '../../components/Appointment/AppointmentSummary';
import { VisitButtons } from '../../components/Appointment/VisitButtons';
import {
  Card,
  ExpandableText,
  QueryView,
  Screen,
  ScrollContent,
  TitledCard,
} from '../../components/common';
import { ContactIcons } from '../../components/Contact/ContactIcons';
import { AppointmentBilling } from '../../components/Invoice/AppointmentBilling';
import { OpenLabWorkBanner } from '../../components/LabCase/OpenLabWorkBanner';
import { useOrganisation, usePermission } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetAppointmentQuery } from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { formatInstantDate } from '../../utils/dates';
import { AppointmentActions } from './components/AppointmentActions';
import { PatientAllergies } from './components/PatientAllergies';
import { VisitNoteCard } from './components/VisitNoteCard';

export function AppointmentScreen({ route }: RootScreenProps<'Appointment'>) {
  const { t } = useTranslation();
  const { id: organisationId, name, timeZone } = useOrganisation();
  const canBill = usePermission('money.manage');
  const appointmentQuery = useGetAppointmentQuery({
    organisationId,
    id: route.params.appointmentId,
  });

  return (
    <Screen
      title={t('schedule.appointment')}
      subtitle={name}
      actions={
        <ContactIcons
          phone={getAccessibleData(appointmentQuery)?.patientPhone}
        />
      }
    >
      <QueryView
        query={appointmentQuery}
        notFoundMessage={t('schedule.notFound')}
      >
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
              <TitledCard title={t('schedule.prepNotes')}>
                <ExpandableText
                  text={appointment.prepNotes}
                  collapsedLineCount={3}
                />
              </TitledCard>
            )}
            {canBill && <AppointmentBilling appointment={appointment} />}
            {appointment.allowedActions.includes('edit') && (
              <AppointmentActions appointment={appointment} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

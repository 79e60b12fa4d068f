import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { proposeNextVisit } from '../../../components/Appointment/appointmentForm';
import { AppointmentSheet } from '../../../components/Appointment/AppointmentSheet';
import { useAppointmentUpdate } from '../../../components/Appointment/useAppointmentUpdate';
import { DeleteRow, ListCard, ListRow } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useDeleteAppointmentMutation,
  useGetVisitNoteQuery,
  type AppointmentDetail,
} from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';

export function AppointmentActions({
  appointment,
}: {
  appointment: AppointmentDetail;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useOrganisation();
  const updateAppointment = useAppointmentUpdate(appointment);
  const [deleteAppointment] = useDeleteAppointmentMutation();
  const editSheet = useDisclosure();
  const nextVisitSheet = useDisclosure();
  const {
    id,
    clinicId,
    allowedActions,
    patientConfirmed,
    patientName: name,
  } = appointment;
  const { currentData: note } = useGetVisitNoteQuery({
    organisationId: clinicId,
    id,
  });
  // Once the patient has arrived, VisitButtons offers this step.
  const offersAttended =
    allowedActions.includes('markAttended') && !appointment.arrivedAt;

  function handleCancel() {
    return updateAppointment(
      { status: 'cancelled' },
      {
        confirmation: {
          title: t('schedule.cancel'),
          message: t('schedule.cancelMessage', { name }),
          confirmLabel: t('schedule.cancel'),
          isDestructive: true,
        },
      },
    );
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="create-outline"
          title={t('schedule.edit')}
          onPress={editSheet.open}
        />
        <ListRow
          icon="calendar-outline"
          title={t('schedule.bookNext')}
          onPress={nextVisitSheet.open}
        />
        {allowedActions.includes('setPatientConfirmed') && (
          <ListRow
            icon="chatbubble-ellipses-outline"
            title={
              patientConfirmed
                ? t('schedule.markUnconfirmed')
                : t('schedule.markConfirmed')
            }
            onPress={() =>
              updateAppointment({ patientConfirmed: !patientConfirmed })
            }
          />
        )}
        {offersAttended && (
          <ListRow
            icon="checkmark-done-outline"
            title={t('schedule.markAttended')}
            onPress={() => updateAppointment({ status: 'attended' })}
          />
        )}
        {allowedActions.includes('markNoShow') && (
          <ListRow
            icon="eye-off-outline"
            title={t('schedule.markNoShow')}
            onPress={() => updateAppointment({ status: 'no_show' })}
          />
        )}
        {allowedActions.includes('restore') && (
          <ListRow
            icon="refresh-outline"
            title={t('schedule.restore')}
            onPress={() =>
              updateAppointment({ status: 'confirmed', arrived: false })
            }
          />
        )}
        {allowedActions.includes('cancel') && (
          <ListRow
            icon="close-circle-outline"
            title={t('schedule.cancel')}
            isDestructive
            onPress={handleCancel}
          />
        )}
        <DeleteRow
          title={t('schedule.delete')}
          message={
            note?.text
              ? t('patients.note.deleteVisitMessage', { name })
              : t('schedule.deleteMessage', { name })
          }
          successMessage={t('schedule.deleted')}
          onDelete={() =>
            deleteAppointment({ organisationId: clinicId, id })
              .unwrap()
              .then(navigation.goBack)
          }
        />
      </ListCard>
      {editSheet.isOpen && (
        <AppointmentSheet appointment={appointment} onClose={editSheet.close} />
      )}
      {nextVisitSheet.isOpen && (
        <AppointmentSheet
          appointment={proposeNextVisit(appointment, timeZone)}
          onClose={nextVisitSheet.close}
        />
      )}
    </>
  );
}

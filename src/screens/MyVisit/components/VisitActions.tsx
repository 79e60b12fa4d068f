import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Columns } from '../../../components/common';
import {
  useCancelMyAppointmentMutation,
  useConfirmMyAppointmentMutation,
  type MyAppointment,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDirections } from '../../../shared/hooks/useDirections';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useLinks } from '../../../shared/hooks/useLinks';
import { useNow } from '../../../shared/hooks/useNow';
import { formatInstantDateTime } from '../../../utils/dates';
import { MoveRequestSheet } from './MoveRequestSheet';

export function VisitActions({ appointment }: { appointment: MyAppointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const openDirections = useDirections();
  const { callPhone } = useLinks();
  const [confirmAppointment] = useConfirmMyAppointmentMutation();
  const [cancelAppointment] = useCancelMyAppointmentMutation();
  const moveSheet = useDisclosure();
  const { id, clinic, start, status, version } = appointment;
  const { phone } = clinic;
  // The visit can start while the screen is open.
  const allowedActions =
    Date.parse(start) > useNow() ? appointment.allowedActions : [];

  function handleConfirm() {
    return runAction({
      run: () => confirmAppointment({ id, body: { version } }).unwrap(),
      successMessage: t('patientView.attendanceConfirmed'),
    });
  }

  function handleCancel() {
    return runAction({
      confirmation: {
        title: t('patientView.cancelVisit'),
        message: t('patientView.cancelVisitMessage', {
          clinicName: clinic.name,
          dateTime: formatInstantDateTime(start, clinic.timeZone),
        }),
        confirmLabel: t('patientView.cancelVisit'),
        cancelLabel: t('patientView.keepVisit'),
        isDestructive: true,
      },
      run: () => cancelAppointment({ id, body: { version } }).unwrap(),
      successMessage: t('patientView.visitCancelled'),
    });
  }

  return (
    <>
      {appointment.isMoveRequested && (
        <Banner
          tone="warning"
          icon="swap-horizontal-outline"
          message={t('patientView.moveRequested')}
        />
      )}
      {allowedActions.includes('confirm') && (
        <Button
          icon="checkmark-circle-outline"
          label={t('patientView.confirmAttendance')}
          onPress={handleConfirm}
        />
      )}
      {status !== 'confirmed' && (
        <Button
          icon="calendar-outline"
          label={t('navigation.tabs.BookAgain')}
          onPress={() =>
            navigation.navigate('BookAgainForm', {
              clinicId: clinic.id,
              dependantIds: [appointment.dependantId],
            })
          }
        />
      )}
      <Columns>
        <Button
          variant="outline"
          icon="navigate-outline"
          label={t('common.directions')}
          onPress={() => openDirections(clinic)}
        />
        {phone !== null && (
          <Button
            variant="outline"
            icon="call-outline"
            label={t('common.call')}
            onPress={() => callPhone(phone)}
          />
        )}
      </Columns>
      {allowedActions.includes('cancel') && (
        <Columns>
          {allowedActions.includes('requestMove') && (
            <Button
              variant="text"
              label={t('patientView.askToMove')}
              onPress={moveSheet.open}
            />
          )}
          <Button
            variant="text"
            label={t('patientView.cancelVisit')}
            onPress={handleCancel}
          />
        </Columns>
      )}
      {moveSheet.isOpen && (
        <MoveRequestSheet appointment={appointment} onClose={moveSheet.close} />
      )}
    </>
  );
}

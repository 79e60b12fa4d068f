import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../contexts/SessionContext';
import type { Appointment } from '../../services/api/generated';
import { Button, Columns } from '../common';
import { getAppointmentState } from './appointmentState';
import { useAppointmentUpdate } from './useAppointmentUpdate';

interface VisitButtonsProps {
  appointment: Appointment;
  onAttended?(): void;
}

/** The visit's next step, beside the way to the patient's file. */
export function VisitButtons({ appointment, onAttended }: VisitButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = usePermission('records.write');
  const updateAppointment = useAppointmentUpdate(appointment);
  const state = getAppointmentState(appointment);
  return (
    <Columns>
      {canWrite && state === 'confirmed' && (
        <Button
          label={t('schedule.markArrived')}
          onPress={() => updateAppointment({ arrived: true })}
        />
      )}
      {canWrite && state === 'arrived' && (
        <Button
          label={t('schedule.markAttended')}
          onPress={() =>
            updateAppointment({ status: 'attended' }, { onSaved: onAttended })
          }
        />
      )}
      <Button
        variant="outline"
        label={t('schedule.openFile')}
        onPress={() =>
          navigation.navigate('PatientDetail', {
            patientId: appointment.patientId,
          })
        }
      />
    </Columns>
  );
}

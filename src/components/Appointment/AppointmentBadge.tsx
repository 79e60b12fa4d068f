import { useTranslation } from 'react-i18next';
import type { Appointment } from '../../services/api/generated';
import { StatusBadge } from '../common';
import { APPOINTMENT_TONES, getAppointmentState } from './appointmentState';

export function AppointmentBadge({
  appointment,
}: {
  appointment: Appointment;
}) {
  const { t } = useTranslation();
  const state = getAppointmentState(appointment);
  return (
    <StatusBadge
      label={t(`schedule.states.${state}`)}
      tone={APPOINTMENT_TONES[state]}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { APPOINTMENT_TONES } from '../../../components/Appointment/appointmentState';
import { StatusBadge } from '../../../components/common';
import type { MyAppointment } from '../../../services/api/generated';

/** To a patient, an appointment reads "Confirmed" only once they have confirmed their attendance. */
export function VisitBadge({
  appointment: { status, patientConfirmed },
}: {
  appointment: MyAppointment;
}) {
  const { t } = useTranslation();
  const state = status === 'confirmed' && !patientConfirmed ? 'booked' : status;
  return (
    <StatusBadge
      label={t(`patientView.states.${state}`)}
      tone={APPOINTMENT_TONES[status]}
    />
  );
}

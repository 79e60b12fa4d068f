import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { Appointment } from '../../services/api/generated';
import { formatInstantDate, formatTimeRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../common';
import { AppointmentBadge } from './AppointmentBadge';
import { isAttendanceConfirmed } from './appointmentState';

interface AppointmentRowProps {
  appointment: Appointment;
  onPress(): void;
}

export function AppointmentRow({ appointment, onPress }: AppointmentRowProps) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  return (
    <ListRow
      title={appointment.patientName}
      subtitle={joinDetails(
        formatInstantDate(appointment.start, timeZone, 'day'),
        formatTimeRange(appointment, timeZone),
        isAttendanceConfirmed(appointment) && t('schedule.patientConfirmed'),
        appointment.dentistName,
        appointment.reason,
      )}
      maxLineCount={3}
      trailing={<AppointmentBadge appointment={appointment} />}
      onPress={onPress}
    />
  );
}

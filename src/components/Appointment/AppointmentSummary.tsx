import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOrganisation } from '../../contexts/SessionContext';
import type { Appointment } from '../../services/api/generated';
import { layout } from '../../styles';
import { formatTimeRange } from '../../utils/dates';
import { formatUserName } from '../../utils/userNames';
import { AppText, Avatar, Divider, InfoRow, Row } from '../common';
import { AppointmentBadge } from './AppointmentBadge';
import { getAppointmentState } from './appointmentState';

interface AppointmentSummaryProps {
  appointment: Appointment;
  /** The line above the patient's name. */
  caption: string;
  /** Truncates the names and the reason, for a card that opens the appointment. */
  maxLineCount?: number;
}

/** The heading and facts of an appointment card. */
export function AppointmentSummary({
  appointment,
  caption,
  maxLineCount,
}: AppointmentSummaryProps) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  return (
    <>
      <Row>
        <Avatar name={appointment.patientName} />
        <View style={layout.fill}>
          <Row>
            <AppText
              variant="caption"
              color="textSecondary"
              style={layout.fill}
            >
              {caption}
            </AppText>
            <AppointmentBadge appointment={appointment} />
          </Row>
          <AppText variant="heading" numberOfLines={maxLineCount}>
            {appointment.patientName}
          </AppText>
        </View>
      </Row>
      <Divider />
      <InfoRow
        icon="time-outline"
        label={t('schedule.time')}
        value={formatTimeRange(appointment, timeZone)}
      />
      <InfoRow
        icon="person-outline"
        label={t('schedule.dentist')}
        value={
          appointment.dentistName === null
            ? t('schedule.noDentist')
            : formatUserName(appointment.dentistName)
        }
        maxLineCount={maxLineCount}
      />
      <InfoRow
        icon="document-text-outline"
        label={t('schedule.reason')}
        value={appointment.reason}
        maxLineCount={maxLineCount}
      />
      {getAppointmentState(appointment) === 'confirmed' && (
        <InfoRow
          icon="checkmark-done"
          label={t('schedule.attendance')}
          value={
            appointment.patientConfirmed
              ? t('schedule.patientConfirmed')
              : t('schedule.notConfirmedYet')
          }
          valueColor={
            appointment.patientConfirmed ? 'success' : 'textSecondary'
          }
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppointmentBadge } from '../../../components/Appointment/AppointmentBadge';
import {
  getAppointmentState,
  isActiveVisit,
} from '../../../components/Appointment/appointmentState';
import {
  formatVisitDentist,
  formatVisitTime,
} from '../../../components/Appointment/appointmentText';
import {
  AppText,
  Button,
  Card,
  InfoRow,
  Row,
} from '../../../components/common';
import { useAccount, useOrganisation } from '../../../contexts/SessionContext';
import type { Appointment } from '../../../services/api/generated';
import { useToday } from '../../../shared/hooks/useToday';
import { layout } from '../../../styles/layout';
import { formatDate, getLocalDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import type { OfferedAction } from './useAppointmentActions';
import { VisitProgress } from './VisitProgress';

interface StatusCardProps {
  appointment: Appointment;
  shortcut: OfferedAction | undefined;
}

export function StatusCard({ appointment, shortcut }: StatusCardProps) {
  const { t } = useTranslation();
  const { name: clinicName, timeZone } = useOrganisation();
  const hasOtherOrganisations = useAccount().memberships.length > 1;
  const date = getLocalDate(appointment.start, timeZone);
  const isToday = date === useToday(timeZone);
  return (
    <Card>
      <Row>
        <View style={layout.fill}>
          <AppText variant="heading">
            {t('schedule.dayAndTime', {
              day: isToday ? t('common.today') : formatDate(date, 'day'),
              time: formatVisitTime(appointment, timeZone),
            })}
          </AppText>
          <AppText color="textSecondary">
            {joinDetails(appointment.reason, formatVisitDentist(appointment))}
          </AppText>
          {hasOtherOrganisations && (
            <AppText color="textSecondary">{clinicName}</AppText>
          )}
        </View>
        {shortcut && (
          <Button
            variant="outline"
            isCompact
            label={shortcut.title}
            onPress={shortcut.onPress}
          />
        )}
        {!isActiveVisit(appointment) && (
          <AppointmentBadge appointment={appointment} />
        )}
      </Row>
      {isActiveVisit(appointment) && (
        <VisitProgress appointment={appointment} />
      )}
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
    </Card>
  );
}

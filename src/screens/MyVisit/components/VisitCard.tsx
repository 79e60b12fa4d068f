import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Divider,
  InfoRow,
  Row,
} from '../../../components/common';
import type { MyAppointment } from '../../../services/api/generated';
import { useNow } from '../../../shared/hooks/useNow';
import { colors, layout, radii, spacing, tones } from '../../../styles';
import {
  countDaysBetween,
  formatDate,
  formatInstantTime,
  getLocalDate,
} from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { VisitActions } from './VisitActions';
import { VisitBadge } from './VisitBadge';

interface VisitCardProps {
  appointment: MyAppointment;
  caption?: string;
}

function VisitHeading({ appointment, caption }: VisitCardProps) {
  const { t } = useTranslation();
  const {
    start,
    clinic: { timeZone },
  } = appointment;
  const date = getLocalDate(start, timeZone);
  const dayCount = countDaysBetween(getLocalDate(useNow(), timeZone), date);
  const daysLeftText =
    dayCount === 0
      ? t('patientView.today')
      : t('patientView.inDays', { count: dayCount });

  return (
    <Row>
      <View style={styles.dateTile}>
        <AppText variant="figure" color="onPrimary">
          {formatDate(date, 'dayOfMonth')}
        </AppText>
        <AppText variant="value" color="onPrimary">
          {formatDate(date, 'shortMonth')}
        </AppText>
      </View>
      <View style={layout.fill}>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(
            caption ?? formatDate(date),
            dayCount >= 0 && daysLeftText,
          )}
        </AppText>
        <AppText variant="title">
          {t('patientView.weekdayAndTime', {
            weekday: formatDate(date, 'weekday'),
            time: formatInstantTime(start, timeZone),
          })}
        </AppText>
      </View>
      <VisitBadge appointment={appointment} />
    </Row>
  );
}

export function VisitCard({ appointment, caption }: VisitCardProps) {
  const { t } = useTranslation();
  const { clinic, prepNotes, status } = appointment;
  return (
    <Card>
      <VisitHeading appointment={appointment} caption={caption} />
      <Divider />
      <InfoRow
        icon="people-outline"
        label={t('patientView.visitFor')}
        value={appointment.dependantName}
      />
      <InfoRow
        icon="business-outline"
        label={t('patientView.clinic')}
        value={clinic.name}
      />
      <InfoRow
        icon="person-outline"
        label={t('schedule.dentist')}
        value={appointment.dentistName}
      />
      <InfoRow
        icon="document-text-outline"
        label={t('schedule.reason')}
        value={appointment.reason}
      />
      <InfoRow
        icon="location-outline"
        label={t('patientView.address')}
        value={clinic.address}
      />
      {status === 'confirmed' && prepNotes !== '' && (
        <View style={styles.prepNotes}>
          <AppText variant="value">{t('patientView.beforeVisit')}</AppText>
          <AppText>{prepNotes}</AppText>
        </View>
      )}
      <VisitActions appointment={appointment} />
    </Card>
  );
}

const styles = StyleSheet.create({
  dateTile: {
    alignItems: 'center',
    minWidth: 60,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  prepNotes: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tones.warning.fill,
  },
});

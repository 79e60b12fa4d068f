import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  APPOINTMENT_TONES,
  getAppointmentState,
  isAttendanceConfirmed,
} from '../../../components/Appointment/appointmentState';
import { AppText, Icon, Row, Touchable } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Appointment } from '../../../services/api/generated';
import { getToneStyle, layout, spacing, tones } from '../../../styles';
import { formatTimeRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { getAppointmentRange, getRangeStyle, type GridDay } from './gridLayout';

// A shorter block has room for the name only.
const MIN_TWO_LINE_MINUTES = 25;

interface AppointmentBlockProps {
  day: GridDay;
  appointment: Appointment;
}

/** A refetch after a booking gives the unchanged appointments new objects. */
function arePropsEqual(
  previous: AppointmentBlockProps,
  next: AppointmentBlockProps,
): boolean {
  return (
    previous.day === next.day &&
    shallowEqual(previous.appointment, next.appointment)
  );
}

export const AppointmentBlock = memo(
  ({ day, appointment }: AppointmentBlockProps) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { timeZone } = useOrganisation();
    const state = getAppointmentState(appointment);
    const stateText = t(`schedule.states.${state}`);
    const tone = APPOINTMENT_TONES[state];
    const isConfirmed = isAttendanceConfirmed(appointment);
    return (
      <Touchable
        aria-label={joinDetails(
          appointment.patientName,
          formatTimeRange(appointment, timeZone),
          stateText,
          isConfirmed && t('schedule.patientConfirmed'),
        )}
        style={[
          styles.block,
          getToneStyle(tone),
          getRangeStyle(getAppointmentRange(day, appointment)),
        ]}
        onPress={() =>
          navigation.navigate('Appointment', { appointmentId: appointment.id })
        }
      >
        <Row style={styles.nameLine}>
          <AppText
            variant="value"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={layout.shrink}
          >
            {appointment.patientName}
          </AppText>
          {isConfirmed && (
            <Icon name="checkmark-done" size={16} color="success" />
          )}
        </Row>
        {appointment.durationMin >= MIN_TWO_LINE_MINUTES && (
          <AppText
            variant="badge"
            color={tones[tone].text}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.line}
          >
            {joinDetails(
              state !== 'confirmed' && stateText,
              appointment.reason,
            )}
          </AppText>
        )}
      </Touchable>
    );
  },
  arePropsEqual,
);

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    start: 2,
    end: 2,
    minHeight: 22,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
  },
  nameLine: { gap: 2 },
  line: { flexShrink: 0 },
});

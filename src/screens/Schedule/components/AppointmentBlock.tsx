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
import { formatVisitTime } from '../../../components/Appointment/appointmentText';
import { Icon, NameText, Row, Touchable } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Appointment } from '../../../services/api/generated';
import { tones } from '../../../styles/colors';
import { getToneStyle, spacing } from '../../../styles/layout';
import { joinDetails } from '../../../utils/text';
import {
  getRangeStyle,
  MIN_BLOCK_HEIGHT,
  type GridDay,
  type MinuteRange,
} from './gridLayout';

// A block below this height shows only the name.
const MIN_TWO_LINE_HEIGHT = 40;

interface AppointmentBlockProps extends MinuteRange {
  day: GridDay;
  appointment: Appointment;
}

/** A refetch after a booking gives the unchanged appointments new objects. */
function arePropsEqual(
  { appointment: previousAppointment, ...previous }: AppointmentBlockProps,
  { appointment: nextAppointment, ...next }: AppointmentBlockProps,
): boolean {
  return (
    shallowEqual(previous, next) &&
    shallowEqual(previousAppointment, nextAppointment)
  );
}

export const AppointmentBlock = memo(
  ({ day, appointment, ...range }: AppointmentBlockProps) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { timeZone } = useOrganisation();
    const state = getAppointmentState(appointment);
    const stateText = t(`schedule.states.${state}`);
    const tone = APPOINTMENT_TONES[state];
    const isConfirmed = isAttendanceConfirmed(appointment);
    const rangeStyle = getRangeStyle(day, range);
    const hasTwoLines = rangeStyle.height >= MIN_TWO_LINE_HEIGHT;
    const confirmationMark = isConfirmed && (
      <Icon name="checkmark-done" size={12} color="success" />
    );
    return (
      <Touchable
        aria-label={joinDetails(
          appointment.patientName,
          formatVisitTime(appointment, timeZone),
          stateText,
          isConfirmed && t('schedule.patientConfirmed'),
        )}
        style={[getToneStyle(tone), styles.block, rangeStyle]}
        onPress={() =>
          navigation.navigate('Appointment', { appointmentId: appointment.id })
        }
      >
        <Row style={styles.line}>
          <NameText
            variant="badge"
            name={appointment.patientName}
            maxFontSizeMultiplier={1.2}
            style={styles.text}
          />
          {!hasTwoLines && confirmationMark}
        </Row>
        {hasTwoLines && (
          <Row style={styles.line}>
            {confirmationMark}
            <NameText
              variant="caption"
              color={tones[tone].text}
              name={state === 'confirmed' ? appointment.reason : stateText}
              maxFontSizeMultiplier={1.2}
              style={styles.text}
            />
          </Row>
        )}
      </Touchable>
    );
  },
  arePropsEqual,
);

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    start: 1,
    end: 1,
    minHeight: MIN_BLOCK_HEIGHT - 2,
    overflow: 'hidden',
    paddingStart: spacing.xs,
    paddingEnd: 2,
    borderStartWidth: 3,
  },
  line: { gap: 2 },
  text: { fontSize: 11 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getAppointmentState,
  type AppointmentState,
} from '../../../components/Appointment/appointmentState';
import { formatWaitingTime } from '../../../components/Appointment/appointmentText';
import { AppText } from '../../../components/common';
import type { Appointment } from '../../../services/api/generated';
import { useNow } from '../../../shared/hooks/useNow';
import { colors, tones } from '../../../styles/colors';
import { layout, radii, spacing } from '../../../styles/layout';

const STEP_STATES: AppointmentState[] = [
  'confirmed',
  'waiting',
  'seated',
  'attended',
];

/** Shows the current step of a visit that is neither missed nor cancelled. */
export function VisitProgress({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const now = useNow();
  const state = getAppointmentState(appointment);
  const currentIndex = STEP_STATES.indexOf(state);
  const isWaiting = state === 'waiting';
  const currentLabel = isWaiting
    ? t('schedule.waitingFor', {
        duration: formatWaitingTime(
          appointment.arrivedAt ?? appointment.start,
          now,
        ),
      })
    : t(`schedule.states.${state}`);

  return (
    <View accessible aria-label={currentLabel} style={styles.steps}>
      {STEP_STATES.map((stepState, index) =>
        index === currentIndex ? (
          <View key={stepState} style={[styles.step, styles.currentStep]}>
            <View
              style={[
                styles.bar,
                isWaiting ? styles.waitingBar : styles.reachedBar,
              ]}
            />
            <AppText variant="badge" color={isWaiting ? 'warning' : 'primary'}>
              {currentLabel}
            </AppText>
          </View>
        ) : (
          <View key={stepState} style={[styles.step, layout.fill]}>
            <View
              style={[styles.bar, index < currentIndex && styles.reachedBar]}
            />
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {index === 0 && appointment.isWalkIn
                ? t('schedule.walkIn')
                : t(`schedule.states.${stepState}`)}
            </AppText>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.xs },
  step: { gap: spacing.xs },
  currentStep: { minWidth: '24%', maxWidth: '60%' },
  bar: { height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.accent },
  waitingBar: { backgroundColor: tones.warning.edge },
});

import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface StepperProps {
  labels: string[];
  currentIndex: number;
}

const MARKER_SIZE = 26;

/** Shows how far a flow or a record has come. */
export function Stepper({ labels, currentIndex }: StepperProps) {
  return (
    <View accessible aria-label={labels[currentIndex]} style={styles.stepper}>
      {labels.map((label, index) => {
        const isReached = index <= currentIndex;
        return (
          <View key={label} style={styles.step}>
            <View style={styles.track}>
              <View
                style={[
                  styles.line,
                  isReached && styles.reached,
                  index === 0 && styles.invisible,
                ]}
              />
              <View style={[styles.marker, isReached && styles.reached]}>
                {index < currentIndex ? (
                  <Icon name="checkmark" size={16} color="onPrimary" />
                ) : (
                  <AppText
                    variant="badge"
                    color={isReached ? 'onPrimary' : 'text'}
                    allowFontScaling={false}
                  >
                    {index + 1}
                  </AppText>
                )}
              </View>
              <View
                style={[
                  styles.line,
                  index < currentIndex && styles.reached,
                  index === labels.length - 1 && styles.invisible,
                ]}
              />
            </View>
            <AppText
              variant="badge"
              color={index === currentIndex ? 'primary' : 'textSecondary'}
              isCentered
            >
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
  step: { flex: 1, gap: spacing.xs },
  track: { flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2, backgroundColor: colors.border },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.primary },
  invisible: { opacity: 0 },
});

import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1; a higher value shows a full bar. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  bar: { height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
});

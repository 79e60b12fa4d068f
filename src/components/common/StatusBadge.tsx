import { StyleSheet, View } from 'react-native';
import { getToneStyle, spacing, tones, type Tone } from '../../styles';
import { AppText } from './AppText';

interface StatusBadgeProps {
  label: string;
  tone: Tone;
}

export function StatusBadge({ label, tone }: StatusBadgeProps) {
  return (
    <View style={[styles.badge, getToneStyle(tone)]}>
      <AppText variant="badge" color={tones[tone].text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 2 },
});

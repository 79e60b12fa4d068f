import { StyleSheet, View } from 'react-native';
import { colors, spacing, type ColorName } from '../../styles';
import { AppText } from './AppText';

interface FigureRowProps {
  figures: { label: string; value: string; color?: ColorName }[];
}

const MAX_FULL_SIZE_LENGTH = 12;

/** Large numbers side by side, each above its label. */
export function FigureRow({ figures }: FigureRowProps) {
  const hasLongValue = figures.some(
    ({ value }) => value.length > MAX_FULL_SIZE_LENGTH,
  );
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.figure, index > 0 && styles.separated]}
        >
          <AppText
            variant={hasLongValue ? 'title' : 'figure'}
            color={color}
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  figure: { flex: 1, paddingHorizontal: spacing.xs },
  separated: { borderStartWidth: 1, borderStartColor: colors.border },
});

import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, spacing } from '../../styles';
import { AppText } from './AppText';

interface Figure {
  label: string;
  value: string;
}

interface MainFigureCardProps extends Figure {
  /** Up to four smaller figures, under the main one. */
  details?: Figure[];
}

/** The teal card with which a screen about money opens. */
export function MainFigureCard({
  label,
  value,
  details = [],
}: MainFigureCardProps) {
  return (
    <View style={styles.card}>
      <View accessible aria-label={`${label}: ${value}`}>
        <AppText variant="caption" color="onPrimary">
          {label}
        </AppText>
        <AppText
          variant="display"
          color="onPrimary"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </AppText>
      </View>
      {details.length > 0 && (
        <View style={styles.details}>
          {details.map(detail => (
            <View
              key={detail.label}
              accessible
              aria-label={`${detail.label}: ${detail.value}`}
              style={layout.shrink}
            >
              <AppText variant="value" color="onPrimary">
                {detail.value}
              </AppText>
              <AppText variant="caption" color="onPrimary">
                {detail.label}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.borderOnPrimary,
  },
});

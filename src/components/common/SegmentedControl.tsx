import { StyleSheet, View } from 'react-native';
import {
  colors,
  isTextLarge,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../styles';
import { AppText } from './AppText';
import type { SelectionProps } from './options';
import { Touchable } from './Touchable';

const MAX_FULL_SIZE_OPTION_COUNT = 4;

interface SegmentedControlProps<Value> extends SelectionProps<Value> {
  /** For use on a white card or sheet. */
  isTinted?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isTinted,
}: SegmentedControlProps<Value>) {
  return (
    <View
      testID="segmented-control"
      role="tablist"
      style={[
        styles.track,
        isTinted ? styles.tintedTrack : styles.raisedTrack,
        isTextLarge() && styles.wrappedTrack,
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={[
              styles.segment,
              isTextLarge() && styles.wrappedSegment,
              isSelected && styles.selectedSegment,
            ]}
            onPress={() => onChange(option.value)}
          >
            <AppText
              variant={
                options.length > MAX_FULL_SIZE_OPTION_COUNT ? 'badge' : 'label'
              }
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: radii.pill },
  wrappedTrack: { flexWrap: 'wrap', borderRadius: sizes.control / 2 },
  raisedTrack: { backgroundColor: colors.surface, boxShadow: shadows.card },
  tintedTrack: { backgroundColor: colors.surfaceTint },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  wrappedSegment: { paddingHorizontal: spacing.md },
  selectedSegment: { backgroundColor: colors.primary },
});

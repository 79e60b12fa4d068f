import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import type { SelectionProps } from './options';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> extends SelectionProps<Value> {
  /** Keeps the chips on one line, as for the filter above a list. */
  isScrollable?: boolean;
  /** Lines short labels up in four columns, as for times. */
  isGrid?: boolean;
  /** Makes each chip a checkbox. `onChange` then gets the value to toggle. */
  checkedValues?: Value[];
}

export function ChipGroup<Value>({
  options,
  value,
  onChange,
  isScrollable,
  isGrid,
  checkedValues,
}: ChipGroupProps<Value>) {
  const chips = options.map(option => {
    const isSelected =
      checkedValues?.includes(option.value) ?? option.value === value;
    return (
      <Touchable
        key={String(option.value)}
        role={checkedValues ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        style={[
          styles.chip,
          isScrollable ? styles.scrolledChip : styles.wrappedChip,
          isGrid && styles.gridChip,
          isSelected && styles.selectedChip,
        ]}
        onPress={() => onChange(option.value)}
      >
        <AppText
          variant="label"
          color={isSelected ? 'primary' : 'textSecondary'}
          isCentered
          numberOfLines={isScrollable ? 1 : undefined}
        >
          {option.label}
        </AppText>
      </Touchable>
    );
  });

  if (isScrollable) {
    return (
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.scrollContent}
      >
        {chips}
      </ScrollView>
    );
  }
  return <View style={styles.wrapped}>{chips}</View>;
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Extends over the screen's padding, so that chips scroll to the edge.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  // Leaves the next chip in view.
  scrolledChip: { maxWidth: 220 },
  wrappedChip: { maxWidth: '100%', paddingVertical: spacing.xs },
  gridChip: { minWidth: '22.5%', paddingHorizontal: spacing.xs },
  selectedChip: {
    borderColor: colors.accent,
    backgroundColor: colors.surfaceTint,
  },
});

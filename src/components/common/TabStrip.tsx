import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import type { SelectionProps } from './options';
import { Touchable } from './Touchable';

export function TabStrip<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  return (
    <View role="tablist" style={styles.strip}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => onChange(option.value)}
          >
            <AppText
              variant={isSelected ? 'value' : 'label'}
              color="onPrimary"
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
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
  strip: { flexDirection: 'row', backgroundColor: colors.primary },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 3,
    borderBottomColor: colors.primary,
  },
  selectedTab: { borderBottomColor: colors.onPrimary },
});

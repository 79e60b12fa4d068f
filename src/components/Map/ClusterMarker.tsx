import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles';
import { AppText } from '../common';

export function ClusterMarker({ count }: { count: number }) {
  return (
    <View collapsable={false} style={styles.marker}>
      <AppText variant="value" color="onPrimary" allowFontScaling={false}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});

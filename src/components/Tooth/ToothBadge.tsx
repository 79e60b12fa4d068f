import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles';
import { AppText, Icon } from '../common';

/** Shows an icon for work on the whole mouth. */
export function ToothBadge({ tooth }: { tooth: number | null }) {
  return (
    <View style={styles.badge}>
      {tooth === null ? (
        <Icon name="happy-outline" color="primary" />
      ) : (
        <AppText variant="value" color="primary">
          {tooth}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceTint,
  },
});

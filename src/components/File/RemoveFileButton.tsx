import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles';
import { Icon, Touchable } from '../common';

interface RemoveFileButtonProps {
  name: string;
  onPress(): unknown;
}

/** Lies over the top end corner of the tile that precedes it. */
export function RemoveFileButton({ name, onPress }: RemoveFileButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('files.remove.label', { name })}
      style={styles.button}
      onPress={onPress}
    >
      <View style={styles.circle}>
        <Icon name="close" size={16} color="onPrimary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../../styles';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { inputStyles } from '../InputBox';
import { Touchable } from '../Touchable';

interface PickerBoxProps {
  label: string;
  /** The selected value as shown; empty when there is none. */
  text: string | undefined;
  icon?: IconName;
  hasError?: boolean;
  onPress(): void;
  onClear?(): void;
}

/** Looks like a text input, and opens a picker. */
export function PickerBox({
  label,
  text,
  icon,
  hasError,
  onPress,
  onClear,
}: PickerBoxProps) {
  const { t } = useTranslation();
  const shownText = text || t('common.choose');
  const clearValue = text ? onClear : undefined;
  return (
    <View style={[inputStyles.box, hasError && inputStyles.invalid]}>
      <Touchable
        aria-label={`${label}: ${shownText}`}
        style={styles.button}
        onPress={onPress}
      >
        {icon && <Icon name={icon} size={18} />}
        <AppText
          variant="label"
          color={text ? 'text' : 'textSecondary'}
          style={layout.fill}
        >
          {shownText}
        </AppText>
        {!icon && !clearValue && (
          <Icon name="chevron-down" size={16} color="textSecondary" />
        )}
      </Touchable>
      {clearValue && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('common.clear')}
            onPress={clearValue}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  clearButton: { marginEnd: -spacing.md },
});

import { StyleSheet, View } from 'react-native';
import { layout, spacing, type ColorName } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface InfoRowProps {
  icon?: IconName;
  label: string;
  /** The row is left out when this is empty. */
  value: string | null | undefined;
  valueColor?: ColorName;
  /** Truncates the value, for a card that leads to its full text. */
  maxLineCount?: number;
}

export function InfoRow({
  icon,
  label,
  value,
  valueColor,
  maxLineCount,
}: InfoRowProps) {
  if (!value) {
    return null;
  }
  return (
    <Row accessible style={styles.row}>
      <Row style={styles.label}>
        {icon && <Icon name={icon} size={18} />}
        <AppText color="textSecondary" style={layout.shrink}>
          {label}
        </AppText>
      </Row>
      <View style={styles.value}>
        <AppText
          variant="value"
          color={valueColor}
          numberOfLines={maxLineCount}
          style={layout.shrink}
        >
          {value}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: spacing.md },
  label: { maxWidth: '60%' },
  value: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});

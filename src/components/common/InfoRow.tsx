import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface InfoRowProps {
  icon?: IconName;
  label: string;
  /** The row is left out when this is empty. */
  value: string | null | undefined;
  valueColor?: ColorName;
}

export function InfoRow({ icon, label, value, valueColor }: InfoRowProps) {
  if (!value) {
    return null;
  }
  return (
    <Row accessible>
      {icon && <Icon name={icon} size={18} />}
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.value}>
        <AppText variant="value" color={valueColor}>
          {value}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '55%' },
  value: { flex: 1, alignItems: 'flex-end' },
});

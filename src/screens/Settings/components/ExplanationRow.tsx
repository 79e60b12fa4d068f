import { StyleSheet, View } from 'react-native';
import { AppText, Icon, type IconName } from '../../../components/common';
import { layout, spacing } from '../../../styles';

interface ExplanationRowProps {
  icon: IconName;
  title: string;
  body: string;
}

export function ExplanationRow({ icon, title, body }: ExplanationRowProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} />
      <View style={layout.fill}>
        <AppText role="heading" variant="value">
          {title}
        </AppText>
        <AppText color="textSecondary">{body}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?(): unknown;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  hasChevron,
  isDestructive,
  onPress,
}: ListRowProps) {
  const content = (
    <View style={styles.row}>
      {icon && (
        <Icon
          name={icon}
          size={22}
          color={isDestructive ? 'danger' : 'accent'}
        />
      )}
      {leading}
      <View style={layout.fill}>
        <AppText variant="label" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" color="textSecondary" />}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, sizes, spacing, type ColorName } from '../../styles';
import { ActionTouchable } from './ActionTouchable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Truncates the title and the subtitle, for a row that leads to their full text. */
  maxLineCount?: number;
  /** An amount beside the title. Unlike `trailing`, it leaves the subtitle the whole width. */
  value?: string;
  valueColor?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** For one of several options. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress?(): unknown;
}

export function ListRow({
  title,
  subtitle,
  maxLineCount,
  value,
  valueColor,
  icon,
  leading,
  trailing,
  hasChevron,
  isSelected,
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
        <View style={styles.titleLine}>
          <AppText
            variant="label"
            color={isDestructive ? 'danger' : 'text'}
            numberOfLines={maxLineCount}
            style={styles.title}
          >
            {title}
          </AppText>
          {value !== undefined && (
            <AppText variant="value" color={valueColor}>
              {value}
            </AppText>
          )}
        </View>
        {subtitle ? (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={maxLineCount}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {isSelected && <Icon name="checkmark" color="primary" />}
      {hasChevron && <Icon name="chevron-forward" color="textSecondary" />}
    </View>
  );
  // A row with a chevron only navigates.
  const Control = hasChevron ? Touchable : ActionTouchable;
  return onPress ? (
    <Control aria-selected={isSelected} onPress={onPress}>
      {content}
    </Control>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  // A value that would leave the title less than this moves below it.
  title: { flexGrow: 1, flexBasis: '40%' },
});

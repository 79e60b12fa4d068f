import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isTextLarge, layout, spacing, type ColorName } from '../../styles';
import { isForeignText } from '../../utils/text';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { NameText } from './NameText';
import { Row } from './Row';
import { Touchable } from './Touchable';

export interface DenseRowProps {
  title: string;
  subtitle?: string;
  /** Follows the subtitle in red, as in "9 days overdue". */
  alert?: string;
  /** An amount or a date, at the end of the first line. */
  value?: string;
  valueColor?: ColorName;
  /** A status or a balance, under the value. */
  caption?: string;
  captionColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** A button of its own, outside the area that `onPress` covers. */
  action?: ReactNode;
  onPress?(): unknown;
}

interface TruncatedTextProps extends Pick<
  ComponentProps<typeof AppText>,
  'variant' | 'color'
> {
  text: string;
}

/** Truncates the end of `text` in either script, as for an English product name on an Arabic screen. */
function TruncatedText({ text, ...props }: TruncatedTextProps) {
  const lineCount = isTextLarge() ? 2 : 1;
  return isForeignText(text) ? (
    <NameText name={text} numberOfLines={lineCount} {...props} />
  ) : (
    <AppText numberOfLines={lineCount} style={layout.shrink} {...props}>
      {text}
    </AppText>
  );
}

/** A two-line row for a list that can grow. Put it in a ListCard, or in a list with `isDense`. */
export function DenseRow({
  title,
  subtitle,
  alert,
  value,
  valueColor,
  caption,
  captionColor = 'textSecondary',
  icon,
  iconColor,
  leading,
  action,
  onPress,
}: DenseRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} size={24} color={iconColor} />}
      {leading}
      <View style={layout.fill}>
        <Row>
          <TruncatedText variant="label" text={title} />
        </Row>
        <View style={styles.details}>
          {subtitle ? (
            <TruncatedText
              variant="caption"
              color="textSecondary"
              text={subtitle}
            />
          ) : null}
          {alert ? (
            <AppText variant="badge" color="danger">
              {alert}
            </AppText>
          ) : null}
        </View>
      </View>
      <View style={styles.values}>
        {value ? (
          <AppText variant="label" color={valueColor}>
            {value}
          </AppText>
        ) : null}
        {caption ? (
          <AppText variant="caption" color={captionColor}>
            {caption}
          </AppText>
        ) : null}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable style={styles.content} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.xs,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  values: { alignItems: 'flex-end', maxWidth: '50%' },
  action: { marginStart: spacing.xs, marginEnd: -spacing.sm },
});

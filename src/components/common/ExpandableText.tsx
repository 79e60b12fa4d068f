import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { AppText } from './AppText';
import { Button } from './Button';

const CHARACTERS_PER_LINE = 45;
const BUTTON_LINE_COUNT = 2;

interface ExpandableTextProps extends Pick<
  ComponentProps<typeof AppText>,
  'variant' | 'color'
> {
  text: string;
  collapsedLineCount: number;
}

function estimateLineCount(text: string): number {
  return text
    .split('\n')
    .reduce(
      (sum, paragraph) =>
        sum + Math.max(1, Math.ceil(paragraph.length / CHARACTERS_PER_LINE)),
      0,
    );
}

/** Collapses text that would push the controls below it out of view, when that saves more than the button's height. */
export function ExpandableText({
  text,
  collapsedLineCount,
  ...textProps
}: ExpandableTextProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    estimateLineCount(text) > collapsedLineCount + BUTTON_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;
  return (
    <View>
      <AppText
        {...textProps}
        // Android draws no ellipsis on selectable text.
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? collapsedLineCount : undefined}
      >
        {text}
      </AppText>
      {isLong && (
        <Button
          variant="text"
          label={isExpanded ? t('common.showLess') : t('common.showMore')}
          style={styles.button}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginStart: -spacing.xs },
});

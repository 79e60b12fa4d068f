import type { ComponentProps } from 'react';
import { layout } from '../../styles/layout';
import { getTextDirection } from '../../utils/text';
import { AppText } from './AppText';

interface NameTextProps extends Omit<
  ComponentProps<typeof AppText>,
  'children'
> {
  name: string;
}

/** A name on one line, for use in a Row. It has the direction of its own script, so that truncation keeps the first name. */
export function NameText({ name, style, ...props }: NameTextProps) {
  const writingDirection = getTextDirection(name);
  return (
    <AppText
      numberOfLines={1}
      style={[layout.shrink, { writingDirection }, style]}
      {...props}
    >
      {name}
    </AppText>
  );
}

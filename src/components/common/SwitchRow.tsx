import { Switch } from 'react-native';
import { colors, tones } from '../../styles';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  icon?: IconName;
  title: string;
  subtitle?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

const TRACK_COLORS = { true: colors.accent, false: tones.neutral.edge };

export function SwitchRow({
  value,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={isDisabled}
          trackColor={TRACK_COLORS}
          thumbColor={colors.surface}
          onValueChange={onChange}
        />
      }
    />
  );
}

import type { FieldValues } from 'react-hook-form';
import { ChipGroup } from '../ChipGroup';
import { getOptionLabel, type Option } from '../options';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface ChipFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  options: readonly Option<string>[];
  onSelect?(value: string): void;
}

export function ChipField<Values extends FieldValues>({
  options,
  onSelect,
  ...props
}: ChipFieldProps<Values>) {
  const field = useField(props);

  function selectValue(value: string) {
    field.setValue(value);
    onSelect?.(value);
  }

  return (
    <FieldFrame
      fieldRef={field.ref}
      {...field.frameProps}
      formatValue={value => getOptionLabel(options, value)}
    >
      <ChipGroup options={options} value={field.value} onChange={selectValue} />
    </FieldFrame>
  );
}

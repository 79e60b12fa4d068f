import type { FieldValues } from 'react-hook-form';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { getOptionLabel, type Option } from '../options';
import { OptionSheet } from '../OptionSheet';
import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { useField, type FieldProps } from './useField';

interface SelectFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  options: readonly Option<string>[];
  onSelect?(value: string): void;
}

export function SelectField<Values extends FieldValues>({
  options,
  onSelect,
  ...props
}: SelectFieldProps<Values>) {
  const field = useField(props);
  const sheet = useDisclosure();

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
      <PickerBox
        label={props.label}
        text={getOptionLabel(options, field.value)}
        hasError={field.inputProps.hasError}
        onPress={sheet.open}
        onClear={props.isRequired ? undefined : () => selectValue('')}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          value={field.value}
          onChange={selectValue}
          onClose={sheet.close}
        />
      )}
    </FieldFrame>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

/** The props of a control that selects one of several options. */
export interface SelectionProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** Returns an empty string when no option has `value`. */
export function getOptionLabel(
  options: readonly Option<string>[],
  value: string,
): string {
  return options.find(option => option.value === value)?.label ?? '';
}

import { useTranslation } from 'react-i18next';
import { ChipGroup } from './ChipGroup';
import type { Option } from './options';

interface FilterChipsProps<Value> {
  options: readonly Option<Value>[];
  /** Undefined selects "All". */
  value: Value | undefined;
  onChange(value: NoInfer<Value> | undefined): void;
}

/** The filter above a list: "All", then `options`. */
export function FilterChips<Value extends string>({
  options,
  ...props
}: FilterChipsProps<Value>) {
  const { t } = useTranslation();
  return (
    <ChipGroup<Value | undefined>
      {...props}
      isScrollable
      options={[{ value: undefined, label: t('common.all') }, ...options]}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { ListCard, SectionTitle, SwitchRow } from '../../../components/common';
import type { ImportOptions } from '../../../services/api/generated';
import { OptionRow } from './OptionRow';
import type { Setting } from './settings';

interface SettingsCardProps {
  settings: Setting[];
  hasHeader: boolean;
  onChange(changes: ImportOptions): unknown;
}

export function SettingsCard({
  settings,
  hasHeader,
  onChange,
}: SettingsCardProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('imports.settings')} />
      <ListCard>
        {settings.map(({ title, value, options }) => (
          <OptionRow
            key={title}
            title={title}
            value={value}
            options={options}
            onChange={selected =>
              onChange({
                ...options.find(option => option.value === selected)?.changes,
              })
            }
          />
        ))}
        <SwitchRow
          title={t('imports.hasHeader')}
          value={hasHeader}
          onChange={value => onChange({ hasHeader: value })}
        />
      </ListCard>
    </>
  );
}

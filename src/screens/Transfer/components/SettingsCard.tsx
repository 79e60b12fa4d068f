import { useTranslation } from 'react-i18next';
import { ListCard, SectionTitle, SwitchRow } from '../../../components/common';
import type {
  ImportKind,
  ImportLayout,
  ImportOptions,
} from '../../../services/api/generated';
import { OptionRow } from './OptionRow';
import type { Setting } from './settings';

interface SettingsCardProps {
  settings: Setting[];
  kind: ImportKind;
  layout: ImportLayout;
  onChange(changes: ImportOptions): unknown;
}

export function SettingsCard({
  settings,
  kind,
  layout: { hasHeader, generatesSkus = false },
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
        {kind === 'products' && (
          <SwitchRow
            title={t('imports.generatesSkus')}
            value={generatesSkus}
            onChange={value => onChange({ generatesSkus: value })}
          />
        )}
      </ListCard>
    </>
  );
}

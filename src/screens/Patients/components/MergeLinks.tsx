import { useTranslation } from 'react-i18next';
import { AppText, CheckboxRow, TitledCard } from '../../../components/common';
import type { LinkedAccount } from '../../../services/api/generated';
import { formatPhoneNumber } from '../../../utils/phone';
import { joinDetails } from '../../../utils/text';

interface MergeLinksProps {
  links: Record<'kept' | 'duplicate', LinkedAccount[]>;
  retainedIds: string[];
  onChange(retainedIds: string[]): void;
}

/** Lists the linked accounts of both files, so that the owner ticks those that keep their access. */
export function MergeLinks({ links, retainedIds, onChange }: MergeLinksProps) {
  const { t } = useTranslation();

  function renderLinks(file: keyof typeof links) {
    return links[file].map(({ id, displayName, destination, relation }) => (
      <CheckboxRow
        key={id}
        label={displayName}
        description={joinDetails(
          formatPhoneNumber(destination),
          t(relation === null ? 'patients.patient' : 'patientLinks.guardian'),
          t(`patients.merge.${file}`),
        )}
        value={retainedIds.includes(id)}
        onChange={isRetained =>
          onChange(
            isRetained
              ? [...retainedIds, id]
              : retainedIds.filter(otherId => otherId !== id),
          )
        }
      />
    ));
  }

  return (
    <TitledCard title={t('patients.merge.links')}>
      <AppText color="textSecondary">{t('patients.merge.linksHint')}</AppText>
      {renderLinks('kept')}
      {renderLinks('duplicate')}
    </TitledCard>
  );
}

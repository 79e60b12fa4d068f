import { useTranslation } from 'react-i18next';
import {
  AppText,
  InlineQueryView,
  ListCard,
  ListRow,
  SectionTitle,
  StatusBadge,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useListImportsQuery,
  type ListImport,
} from '../../../services/api/generated';
import type { Tone } from '../../../styles';
import { formatInstantTime } from '../../../utils/dates';

const MAX_IMPORT_COUNT = 5;

const STATUS_TONES: Record<ListImport['status'], Tone> = {
  preview: 'warning',
  running: 'info',
  completed: 'success',
  failed: 'danger',
};

/** Leads back to an import that the user has left. */
export function RecentImports({ onOpen }: { onOpen(importId: string): void }) {
  const { t } = useTranslation();
  const { id: organisationId, timeZone } = useOrganisation();
  const importsQuery = useListImportsQuery({
    organisationId,
    limit: MAX_IMPORT_COUNT,
  });
  return (
    <InlineQueryView
      query={importsQuery}
      errorMessage={t('imports.recentUnavailable')}
    >
      {({ items }) =>
        items.length > 0 && (
          <>
            <SectionTitle title={t('imports.recent')} />
            <ListCard>
              {items.map(({ id, fileName, createdAt, status }) => (
                <ListRow
                  key={id}
                  title={fileName}
                  subtitle={formatInstantTime(createdAt, timeZone)}
                  trailing={
                    <StatusBadge
                      label={t(`imports.statuses.${status}`)}
                      tone={STATUS_TONES[status]}
                    />
                  }
                  hasChevron
                  onPress={() => onOpen(id)}
                />
              ))}
            </ListCard>
            <AppText variant="caption" color="textSecondary">
              {t('imports.retention')}
            </AppText>
          </>
        )
      }
    </InlineQueryView>
  );
}

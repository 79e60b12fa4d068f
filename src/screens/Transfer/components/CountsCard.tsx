import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Divider,
  FigureRow,
  InfoRow,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { ListImport } from '../../../services/api/generated';
import { formatMoney } from '../../../utils/money';
import { formatCount } from './formatCount';

export function CountsCard({ listImport }: { listImport: ListImport }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const {
    newCount,
    existingCount,
    updatedCount = 0,
    combinedCount = 0,
    problemRowCount,
    skippedCount,
    openingBalances,
  } = listImport.preview;
  return (
    <Card>
      <FigureRow
        figures={[
          {
            label: t('imports.counts.new'),
            value: formatCount(newCount),
            color: 'primary',
          },
          {
            label: t('imports.counts.existing'),
            value: formatCount(existingCount),
          },
          {
            label: t('imports.counts.problems'),
            value: formatCount(problemRowCount),
            color: problemRowCount > 0 ? 'warning' : 'text',
          },
        ]}
      />
      {(skippedCount + combinedCount + existingCount > 0 ||
        openingBalances) && <Divider />}
      {updatedCount > 0 && (
        <InfoRow
          icon="add-circle-outline"
          label={t('imports.counts.updated')}
          value={formatCount(updatedCount)}
        />
      )}
      {combinedCount > 0 && (
        <InfoRow
          icon="git-merge-outline"
          label={t('imports.counts.combined')}
          value={formatCount(combinedCount)}
        />
      )}
      {skippedCount > 0 && (
        <InfoRow
          icon="remove-circle-outline"
          label={t('imports.counts.skipped')}
          value={formatCount(skippedCount)}
        />
      )}
      {openingBalances && (
        <>
          <InfoRow
            icon="receipt-outline"
            label={t('imports.counts.invoices')}
            value={formatCount(openingBalances.invoiceCount)}
          />
          <InfoRow
            icon="wallet-outline"
            label={t('imports.counts.owed')}
            value={formatMoney(openingBalances.total, organisation)}
          />
        </>
      )}
      {existingCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t(`imports.${listImport.kind}.existingNote`)}
        </AppText>
      )}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import type { StatementEntry } from '../../services/api/generated';
import type { QueryResult } from '../../services/api/queryStatus';
import { formatInstantDate } from '../../utils/dates';
import { QueryView, VirtualList, type VirtualListProps } from '../common';

interface StatementListProps extends Pick<
  VirtualListProps<StatementEntry>,
  'header' | 'renderItem'
> {
  query: QueryResult<{ items: StatementEntry[] }>;
  timeZone: string;
  onShare(): unknown;
}

/** The entries of a statement, by month. */
export function StatementList({
  query,
  timeZone,
  onShare,
  ...listProps
}: StatementListProps) {
  const { t } = useTranslation();
  return (
    <QueryView query={query}>
      {({ items }) => (
        <VirtualList
          {...listProps}
          items={items}
          isDense
          hasStatelessRows
          getSectionTitle={entry =>
            formatInstantDate(entry.occurredAt, timeZone, 'month')
          }
          firstSectionAction={{ label: t('common.share'), onPress: onShare }}
          emptyState={{
            icon: 'receipt-outline',
            message: t('patientAccount.emptyStatement'),
          }}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}

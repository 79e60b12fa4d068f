import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlanItem, PlanItemStatus } from '../../services/api/generated';
import { spacing } from '../../styles';
import {
  formatAmount,
  sumAmounts,
  type CurrencyFormat,
} from '../../utils/money';
import { VirtualList } from '../common';
import { PlanTotals } from './PlanTotals';

export interface PlanRow {
  id: string;
  element: ReactElement;
}

interface PlanSection {
  title: string;
  total?: string;
  rows: PlanRow[];
}

interface PlanListProps {
  header: ReactElement;
  items: PlanItem[];
  currencyFormat: CurrencyFormat;
  renderItem(item: PlanItem): ReactElement;
  estimateRows: PlanRow[];
  findingRows?: PlanRow[];
  emptyMessage: string;
  onRefresh(): Promise<unknown>;
}

/** Planned work by phase and its estimates, and then the history. It is virtualised, because the history grows. */
export function PlanList({
  header,
  items,
  currencyFormat,
  renderItem,
  estimateRows,
  findingRows = [],
  emptyMessage,
  onRefresh,
}: PlanListProps) {
  const { t } = useTranslation();
  const filterItems = (status: PlanItemStatus) =>
    items.filter(item => item.status === status);
  const getItemRow = (item: PlanItem) => ({
    id: item.id,
    element: renderItem(item),
  });
  const plannedItems = filterItems('planned');
  const phases = [...new Set(plannedItems.map(item => item.phase))].sort(
    (first, second) => first - second,
  );
  const hasPhases = phases.some(phase => phase > 1);

  function getPhaseSection(phase: number): PlanSection {
    const phaseItems = plannedItems.filter(item => item.phase === phase);
    return {
      title: hasPhases
        ? t('plans.phaseNumber', { phase })
        : t('plans.plannedWork'),
      total: formatAmount(
        sumAmounts(phaseItems.map(item => item.price)),
        currencyFormat,
      ),
      rows: phaseItems.map(getItemRow),
    };
  }

  const sections: PlanSection[] = [
    ...phases.map(getPhaseSection),
    { title: t('estimates.title'), rows: estimateRows },
    {
      title: t('plans.doneWork'),
      rows: filterItems('done').reverse().map(getItemRow),
    },
    { title: t('plans.findings.title'), rows: findingRows },
    {
      title: t('plans.statuses.cancelled'),
      rows: filterItems('cancelled').map(getItemRow),
    },
  ];

  return (
    <VirtualList
      isDense
      items={sections.flatMap(section =>
        section.rows.map(row => ({ ...row, section })),
      )}
      renderItem={row => row.element}
      getSectionTitle={row => row.section.title}
      getSectionValue={row => row.section.total}
      header={<View style={styles.header}>{header}</View>}
      footer={
        items.length > 0 ? (
          <View style={styles.footer}>
            <PlanTotals items={items} currencyFormat={currencyFormat} />
          </View>
        ) : undefined
      }
      emptyState={{ icon: 'tooth-outline', message: emptyMessage }}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  footer: { paddingTop: spacing.md },
});

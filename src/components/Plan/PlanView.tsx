import { useTranslation } from 'react-i18next';
import { EmptyState, ListCard } from '../common';
import { PlanChart } from './PlanChart';
import { PlanItemRow } from './PlanItemRow';
import { PlanTotals, type PlanTotalsProps } from './PlanTotals';

/** The cards of a treatment plan, read-only. */
export function PlanView({ items, currencyFormat }: PlanTotalsProps) {
  const { t } = useTranslation();
  if (items.length === 0) {
    return <EmptyState icon="tooth-outline" message={t('plans.empty')} />;
  }
  return (
    <>
      <PlanChart items={items} />
      <ListCard>
        {items.map(item => (
          <PlanItemRow
            key={item.id}
            item={item}
            currencyFormat={currencyFormat}
          />
        ))}
      </ListCard>
      <PlanTotals items={items} currencyFormat={currencyFormat} />
    </>
  );
}

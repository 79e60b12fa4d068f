import { addToDate, formatDate, getMonth } from '../../utils/dates';
import { getCurrencySymbol } from '../../utils/money';
import { PeriodSelector } from './PeriodSelector';

interface MonthSelectorProps {
  /** `YYYY-MM`, like `latestMonth`. */
  month: string;
  latestMonth: string;
  /** Follows the month, for figures that do not repeat it. */
  currency?: string;
  onChange(month: string): void;
}

export function MonthSelector({
  month,
  latestMonth,
  currency,
  onChange,
}: MonthSelectorProps) {
  const monthName = formatDate(month, 'month');
  return (
    <PeriodSelector
      label={
        currency ? `${monthName} (${getCurrencySymbol(currency)})` : monthName
      }
      hasNext={month < latestMonth}
      onStep={step => onChange(getMonth(addToDate(month, step, 'months')))}
    />
  );
}

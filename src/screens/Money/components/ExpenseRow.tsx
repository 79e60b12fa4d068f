import { DenseRow } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Expense } from '../../../services/api/generated';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { getCategoryLabel } from './expenseCategories';

interface ExpenseRowProps {
  expense: Expense;
  onPress(): void;
}

export function ExpenseRow({
  expense: { category, amount, date, note },
  onPress,
}: ExpenseRowProps) {
  const organisation = useOrganisation();
  return (
    <DenseRow
      title={getCategoryLabel(category)}
      subtitle={joinDetails(formatShortDate(date, organisation.timeZone), note)}
      value={formatMoney(amount, organisation)}
      onPress={onPress}
    />
  );
}

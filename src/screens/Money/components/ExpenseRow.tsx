import { DenseRow } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Expense } from '../../../services/api/generated';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { getCategoryLabel } from './expenseCategories';
import { formatPayeeName } from './payeeName';

interface ExpenseRowProps {
  expense: Expense;
  onPress(): void;
}

export function ExpenseRow({
  expense: { category, amount, date, note, source },
  onPress,
}: ExpenseRowProps) {
  const organisation = useOrganisation();
  return (
    <DenseRow
      title={getCategoryLabel(category)}
      subtitle={joinDetails(
        formatShortDate(date, organisation.timeZone),
        source ? formatPayeeName(source) : note,
      )}
      value={formatMoney(amount, organisation)}
      onPress={onPress}
    />
  );
}

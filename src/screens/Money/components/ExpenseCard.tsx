import { Card, ListRow } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Expense } from '../../../services/api/generated';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { getCategoryLabel } from './expenseCategories';

interface ExpenseCardProps {
  expense: Expense;
  onPress(): void;
}

export function ExpenseCard({
  expense: { category, amount, date, note },
  onPress,
}: ExpenseCardProps) {
  const organisation = useOrganisation();
  return (
    <Card onPress={onPress}>
      <ListRow
        title={joinDetails(
          getCategoryLabel(category),
          formatDate(date, 'dayAndMonth'),
        )}
        subtitle={note}
        value={formatMoney(amount, organisation)}
      />
    </Card>
  );
}

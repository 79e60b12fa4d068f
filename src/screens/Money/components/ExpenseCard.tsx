import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  ListRow,
  SectionTitle,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Expense } from '../../../services/api/generated';
import { spacing } from '../../../styles';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { getCategoryLabel } from './expenseCategories';

interface ExpenseCardProps {
  expense: Expense;
  /** The first expense of each month in the list gets a heading. */
  previousExpense: Expense | undefined;
  onPress(): void;
}

export function ExpenseCard({
  expense: { category, amount, date, note },
  previousExpense,
  onPress,
}: ExpenseCardProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const month = formatDate(date, 'month');
  const startsMonth =
    !previousExpense || formatDate(previousExpense.date, 'month') !== month;
  return (
    <View style={styles.item}>
      {startsMonth && <SectionTitle title={month} />}
      <Card onPress={onPress}>
        <ListRow
          title={joinDetails(
            getCategoryLabel(t, category),
            formatDate(date, 'dayAndMonth'),
          )}
          subtitle={note}
          trailing={
            <AppText variant="value">
              {formatMoney(amount, organisation)}
            </AppText>
          }
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.sm } });

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, PagedList, Toolbar } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Expense } from '../../../services/api/generated';
import { useListExpensesPages } from '../../../services/api/generatedPages';
import { ExpenseCard } from './ExpenseCard';
import { getCategoryOptions, useRecentCategories } from './expenseCategories';
import { ExpenseSheet } from './ExpenseSheet';

export function ExpensesSection() {
  const { t } = useTranslation();
  const categories = useRecentCategories();
  const [selectedCategory, setSelectedCategory] = useState<string>();
  const [sheet, setSheet] = useState<{ expense?: Expense }>();
  // The filter ends when the last expense of its category is deleted.
  const category = categories.find(name => name === selectedCategory);
  const expenses = useListExpensesPages({
    organisationId: useOrganisation().id,
    category,
  });
  const addAction = { label: t('expenses.add'), onPress: () => setSheet({}) };

  function revealExpense(expense: Expense) {
    if (expense.category !== category) {
      setSelectedCategory(undefined);
    }
  }

  return (
    <>
      {categories.length > 0 && (
        <Toolbar>
          <FilterChips
            options={getCategoryOptions(categories)}
            value={category}
            onChange={setSelectedCategory}
          />
        </Toolbar>
      )}
      <PagedList
        query={expenses}
        renderItem={expense => (
          <ExpenseCard
            expense={expense}

            onPress={() => setSheet({ expense })}
          />
        )}
        mainAction={addAction}
        emptyState={{
          icon: 'wallet-outline',
          message: t('expenses.empty'),
        }}
      />
      {sheet && (
        <ExpenseSheet
          expense={sheet.expense}
          onSaved={revealExpense}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}

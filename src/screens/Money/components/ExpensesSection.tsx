import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, PagedList, Toolbar } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Expense } from '../../../services/api/generated';
import { useListExpensesPages } from '../../../services/api/generatedPages';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useSelectedItem } from '../../../shared/hooks/useSelectedItem';
import { getCategoryOptions, useRecentCategories } from './expenseCategories';
import { ExpenseRow } from './ExpenseRow';
import { ExpenseSheet } from './ExpenseSheet';
import { SourcedExpenseSheet } from './SourcedExpenseSheet';

export function ExpensesSection() {
  const { t } = useTranslation();
  const categories = useRecentCategories();
  const [selectedCategory, setSelectedCategory] = useState<string>();
  const newExpenseSheet = useDisclosure();
  // The filter is cleared when the last expense of its category is deleted.
  const category = categories.find(name => name === selectedCategory);
  const expenses = useListExpensesPages({
    organisationId: useOrganisation().id,
    category,
  });
  const [selectedExpense, selectExpense] = useSelectedItem(
    expenses.items,
    'id',
  );
  const addAction = { label: t('expenses.add'), onPress: newExpenseSheet.open };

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
        isDense
        renderItem={expense => (
          <ExpenseRow
            expense={expense}
            onPress={() => selectExpense(expense)}
          />
        )}
        mainAction={addAction}
        emptyState={{
          icon: 'wallet-outline',
          message: t('expenses.empty'),
        }}
      />
      {newExpenseSheet.isOpen && (
        <ExpenseSheet onSaved={revealExpense} onClose={newExpenseSheet.close} />
      )}
      {selectedExpense?.source && (
        <SourcedExpenseSheet
          expense={selectedExpense}
          source={selectedExpense.source}
          onClose={() => selectExpense(undefined)}
        />
      )}
      {selectedExpense && !selectedExpense.source && (
        <ExpenseSheet
          expense={selectedExpense}
          onSaved={revealExpense}
          onClose={() => selectExpense(undefined)}
        />
      )}
    </>
  );
}

import type { Option } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useListExpenseCategoriesQuery } from '../../../services/api/generated';
import { enumValues } from '../../../services/api/generatedConstraints';
import { i18n } from '../../../utils/language/i18n';

export const STANDARD_CATEGORIES = enumValues.StandardExpenseCategory;

/** A category that the clinic named is shown as it was typed. */
export function getCategoryLabel(category: string): string {
  const standardCategory = STANDARD_CATEGORIES.find(key => key === category);
  return standardCategory
    ? i18n.t(`expenses.categories.${standardCategory}`)
    : category;
}

export function getCategoryOptions(categories: string[]): Option<string>[] {
  return Array.from(new Set(categories), value => ({
    value,
    label: getCategoryLabel(value),
  }));
}

/** Returns the categories of the clinic's recent expenses, or none until they have loaded. */
export function useRecentCategories(): string[] {
  const { data } = useListExpenseCategoriesQuery({
    organisationId: useOrganisation().id,
  });
  return data?.items ?? [];
}

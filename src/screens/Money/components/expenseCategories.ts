import type { TFunction } from 'i18next';
import type { Option } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useListExpenseCategoriesQuery } from '../../../services/api/generated';

export const STANDARD_CATEGORIES = [
  'supplies',
  'lab',
  'salaries',
  'rent',
  'utilities',
  'equipment',
  'marketing',
  'taxes',
  'other',
] as const;

/** A category that the clinic named is shown as it was typed. */
export function getCategoryLabel(t: TFunction, category: string): string {
  const standardCategory = STANDARD_CATEGORIES.find(key => key === category);
  return standardCategory
    ? t(`expenses.categories.${standardCategory}`)
    : category;
}

export function getCategoryOptions(
  t: TFunction,
  categories: string[],
): Option<string>[] {
  return Array.from(new Set(categories), value => ({
    value,
    label: getCategoryLabel(t, value),
  }));
}

/** Returns the categories of the clinic's recent expenses, or none until they have loaded. */
export function useRecentCategories(): string[] {
  const { data } = useListExpenseCategoriesQuery({
    organisationId: useOrganisation().id,
  });
  return data?.items ?? [];
}

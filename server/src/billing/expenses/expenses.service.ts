import { recordAuditEntry } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { ConflictError, requireFound } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { parseAmountField } from '../../shared/money.js';
import * as repository from './expenses.repository.js';
import {
  STANDARD_CATEGORIES,
  type Expense,
  type ExpenseChanges,
  type NewExpense,
} from './expenses.schemas.js';

/** Reuses a category that differs only in case, so that the report does not split it in two. */
async function resolveCategory(
  { db, organisation }: MemberContext,
  name: string,
): Promise<string> {
  const categories = [
    ...STANDARD_CATEGORIES,
    ...(await repository.listRecentCategories(db, organisation.id)),
  ];
  return (
    categories.find(
      category => category.toLowerCase() === name.toLowerCase(),
    ) ?? name
  );
}

/** Throws a 409 for an expense that comes from a payment or a payout. */
async function lockEditableExpense(
  { db, organisation }: MemberContext,
  id: string,
): Promise<Expense> {
  const expense = requireFound(
    await repository.lockExpense(db, organisation.id, id),
    'expense',
  );
  if (expense.source) {
    throw new ConflictError(
      'expense_has_source',
      `expense ${id} changes only through its ${expense.source.type}`,
    );
  }
  return expense;
}

export async function createExpense(
  context: MemberContext,
  input: NewExpense,
): Promise<Expense> {
  const { db, organisation } = context;
  return repository.insertExpense(db, organisation, {
    category: await resolveCategory(context, input.category),
    amount: parseAmountField(
      'amount',
      input.amount,
      organisation.fractionDigits,
    ),
    date: input.date,
    note: input.note ?? '',
  });
}

export async function updateExpense(
  context: MemberContext,
  id: string,
  { version, category, amount, ...changes }: ExpenseChanges,
): Promise<Expense> {
  const { db, organisation } = context;
  const previous = await lockEditableExpense(context, id);
  assertCurrentVersion(previous, version);
  const expense = await repository.updateExpense(db, organisation.id, id, {
    ...changes,
    category: category && (await resolveCategory(context, category)),
    amount:
      amount && parseAmountField('amount', amount, organisation.fractionDigits),
  });
  await recordAuditEntry(context, {
    organisationId: organisation.id,
    action: 'expense_changed',
    oldAmount: previous.amount,
    newAmount: expense.amount,
  });
  return expense;
}

export async function deleteExpense(
  context: MemberContext,
  id: string,
): Promise<void> {
  const { db, organisation } = context;
  const { amount } = await lockEditableExpense(context, id);
  await repository.deleteExpense(db, id);
  await recordAuditEntry(context, {
    organisationId: organisation.id,
    action: 'expense_deleted',
    oldAmount: amount,
  });
}

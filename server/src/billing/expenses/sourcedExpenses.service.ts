// The expenses of payments to partners and of payouts. The caller holds the lock of that source.
import { recordAuditEntry } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { deleteExpense } from './expenses.repository.js';
import {
  findSourcedExpense,
  upsertSourcedExpense,
  type ExpenseSourceKey,
  type SourcedExpenseValues,
} from './sourcedExpenses.repository.js';

/** Creates the one expense of `source`, or updates it. */
export async function saveSourcedExpense(
  context: MemberContext,
  source: ExpenseSourceKey,
  values: SourcedExpenseValues,
): Promise<void> {
  const { db, organisation } = context;
  const previous = await findSourcedExpense(db, source);
  if (previous?.amount === values.amount && previous.date === values.date) {
    return;
  }
  await upsertSourcedExpense(db, organisation, source, values);
  if (previous) {
    await recordAuditEntry(context, {
      organisationId: organisation.id,
      action: 'expense_changed',
      oldAmount: previous.amount,
      newAmount: values.amount,
    });
  }
}

/** Deletes the expense of `source`, if it has one. The caller can be a member of the clinic or of its partner. */
export async function deleteSourcedExpense(
  context: MemberContext,
  source: ExpenseSourceKey,
): Promise<void> {
  const { db, organisation } = context;
  const expense = await findSourcedExpense(db, source);
  if (!expense) {
    return;
  }
  await deleteExpense(db, expense.id);
  await recordAuditEntry(context, {
    organisationId: expense.clinicId,
    action:
      expense.clinicId === organisation.id
        ? 'expense_deleted'
        : 'expense_removed_by_partner',
    oldAmount: expense.amount,
  });
}

import type { OrganisationSettings } from '../../accounts/index.js';
import {
  empty,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page } from '../../http/pagination.js';
import { dateSchema } from '../../shared/schemas.js';
import type {
  Expense,
  ExpenseChanges,
  ExpenseQuery,
} from './expenses.schemas.js';
import { EXPENSE_COLUMNS } from './expenses.sql.js';

export function listExpenses(
  db: Database,
  clinicId: string,
  { category, ...page }: ExpenseQuery,
): Promise<Page<Expense>> {
  return queryPage<Expense>(
    db,
    {
      columns: EXPENSE_COLUMNS,
      from: sql`expenses`,
      where: sql`
        clinic_id = ${clinicId}
        ${category ? sql`AND category = ${category}` : empty}`,
      sortKey: sql`date`,
      sortKeySchema: dateSchema,
      direction: 'DESC',
    },
    page,
  );
}

/** Returns up to 50 categories of the latest 1,000 expenses, most used first. */
export async function listRecentCategories(
  db: Database,
  clinicId: string,
): Promise<string[]> {
  const rows = await queryRows<Pick<Expense, 'category'>>(
    db,
    sql`
      SELECT category
      FROM (SELECT category FROM expenses WHERE clinic_id = ${clinicId} ORDER BY date DESC LIMIT 1000) AS recent
      GROUP BY category
      ORDER BY count(*) DESC, category
      LIMIT 50`,
  );
  return rows.map(row => row.category);
}

export function findExpense(
  db: Database,
  clinicId: string,
  id: string,
): Promise<Expense | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${EXPENSE_COLUMNS} FROM expenses WHERE clinic_id = ${clinicId} AND id = ${id}`,
  );
}

export function lockExpense(
  db: Database,
  clinicId: string,
  id: string,
): Promise<Expense | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${EXPENSE_COLUMNS} FROM expenses WHERE clinic_id = ${clinicId} AND id = ${id} FOR NO KEY UPDATE`,
  );
}

export function insertExpense(
  db: Database,
  clinic: OrganisationSettings,
  {
    category,
    amount,
    date,
    note,
  }: Pick<Expense, 'category' | 'amount' | 'date' | 'note'>,
): Promise<Expense> {
  return queryRow(
    db,
    sql`
      INSERT INTO expenses (clinic_id, category, amount, amount_currency, date, note)
      VALUES (${clinic.id}, ${category}, ${amount}, ${clinic.currency}, ${date}, ${note})
      RETURNING ${EXPENSE_COLUMNS}`,
  );
}

export function updateExpense(
  db: Database,
  clinicId: string,
  id: string,
  { category, amount, date, note }: ExpenseChanges,
): Promise<Expense> {
  return queryRow(
    db,
    sql`
      UPDATE expenses SET
        category = coalesce(${category}, category), amount = coalesce(${amount}, amount),
        date = coalesce(${date}, date), note = coalesce(${note}, note)
      WHERE clinic_id = ${clinicId} AND id = ${id}
      RETURNING ${EXPENSE_COLUMNS}`,
  );
}

export async function deleteExpense(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM expenses WHERE id = ${id}`);
}

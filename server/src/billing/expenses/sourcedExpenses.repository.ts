import type { OrganisationSettings } from '../../accounts/index.js';
import {
  executeStatement,
  queryOptionalRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import type { Expense, StandardCategory } from './expenses.schemas.js';

export interface ExpenseSourceKey {
  type: NonNullable<Expense['source']>['type'];
  /** The id of the payment or the payout. */
  id: string;
}

export type SourcedExpenseValues = Pick<Expense, 'amount' | 'date'> & {
  category: StandardCategory;
};

const SOURCE_COLUMNS: Record<ExpenseSourceKey['type'], Sql> = {
  partner_payment: sql`partner_payment_id`,
  payout: sql`payout_id`,
};

export function findSourcedExpense(
  db: Database,
  { type, id }: ExpenseSourceKey,
): Promise<Pick<Expense, 'id' | 'clinicId' | 'amount' | 'date'> | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT id, clinic_id, amount, date FROM expenses WHERE ${SOURCE_COLUMNS[type]} = ${id}`,
  );
}

export async function upsertSourcedExpense(
  db: Database,
  clinic: OrganisationSettings,
  { type, id }: ExpenseSourceKey,
  { category, amount, date }: SourcedExpenseValues,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO expenses (clinic_id, category, amount, amount_currency, date, note, ${SOURCE_COLUMNS[type]})
      VALUES (${clinic.id}, ${category}, ${amount}, ${clinic.currency}, ${date}, '', ${id})
      ON CONFLICT (${SOURCE_COLUMNS[type]}) DO UPDATE SET amount = excluded.amount, date = excluded.date`,
  );
}

import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import {
  amountSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  positiveAmountInputSchema,
} from '../../shared/schemas.js';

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

const categorySchema = createRequiredTextSchema(60).meta({
  description: `One of ${STANDARD_CATEGORIES.join(', ')}, which clients translate, or a name that the clinic chose.`,
});

const expenseSourceSchema = z
  .object({
    type: z.enum(['partner_payment', 'payout']),
    payeeId: idSchema.meta({
      description: "The account's partnerId, or the dentist's user id.",
    }),
    payeeName: z.string(),
  })
  .meta({
    id: 'ExpenseSource',
    description:
      'The payment or payout through which alone an expense changes.',
  });

export const expenseSchema = z
  .object({
    id: idSchema,
    clinicId: idSchema,
    category: z.union([
      z.enum(STANDARD_CATEGORIES).meta({ id: 'StandardExpenseCategory' }),
      z.string(),
    ]),
    amount: amountSchema,
    date: dateSchema,
    note: z.string(),
    source: expenseSourceSchema.nullable(),
    version: versionSchema,
  })
  .meta({ id: 'Expense' });

export const newExpenseSchema = z.object({
  category: categorySchema,
  amount: positiveAmountInputSchema,
  date: dateSchema,
  note: createTextSchema(200).optional(),
});

export const expenseChangesSchema = createChangesSchema(newExpenseSchema);

export const expenseQuerySchema = pageQuerySchema.extend({
  category: categorySchema.optional(),
});

export type StandardCategory = (typeof STANDARD_CATEGORIES)[number];
export type Expense = z.output<typeof expenseSchema>;
export type NewExpense = z.output<typeof newExpenseSchema>;
export type ExpenseChanges = z.output<typeof expenseChangesSchema>;
export type ExpenseQuery = z.output<typeof expenseQuerySchema>;

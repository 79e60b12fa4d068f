import { z } from 'zod';
import { paymentMethodSchema, paymentSchema } from '../../billing/index.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  amountSchema,
  dateSchema,
  idSchema,
  localeSchema,
  monthSchema,
} from '../../shared/schemas.js';

export const monthQuerySchema = z.object({
  month: monthSchema
    .optional()
    .meta({ description: 'The current month by default.' }),
});

export const workbookQuerySchema = monthQuerySchema.extend({
  locale: localeSchema.default('en'),
});

export const dayQuerySchema = z.object({
  date: dateSchema.optional().meta({ description: 'Today by default.' }),
});

export const dayPaymentQuerySchema = pageQuerySchema.extend(
  dayQuerySchema.shape,
);

const methodIncomeSchema = z
  .object({ method: paymentMethodSchema, amount: amountSchema })
  .meta({ id: 'MethodIncome' });

const dentistIncomeSchema = z
  .object({
    dentistUserId: idSchema.nullable().meta({
      description:
        'Null for deposits, credit and invoices that name no dentist.',
    }),
    dentistName: z.string().nullable(),
    amount: amountSchema,
  })
  .meta({ id: 'DentistIncome' });

const categoryExpensesSchema = z
  .object({ category: z.string(), amount: amountSchema })
  .meta({ id: 'CategoryExpenses' });

const monthTotalsSchema = z
  .object({ month: monthSchema, income: amountSchema, expenses: amountSchema })
  .meta({ id: 'MonthTotals' });

export const monthlyReportSchema = monthTotalsSchema
  .extend({
    net: amountSchema,
    outstanding: amountSchema.meta({
      description: 'The sum of the amounts due at the end of the month.',
    }),
    months: z.array(monthTotalsSchema).meta({
      description: 'The six months that end with this one, earliest first.',
    }),
    incomeByMethod: z.array(methodIncomeSchema),
    incomeByDentist: z.array(dentistIncomeSchema),
    expensesByCategory: z.array(categoryExpensesSchema),
  })
  .meta({ id: 'MonthlyReport' });

export const dailyReportSchema = z
  .object({
    date: dateSchema,
    income: amountSchema,
    incomeByMethod: z.array(methodIncomeSchema),
  })
  .meta({ id: 'DailyReport' });

export const reportPaymentSchema = paymentSchema
  .extend({
    invoiceNumber: z.string().nullable(),
    patientName: z.string().nullable(),
    dentistName: z.string().nullable(),
    recordedByName: z.string(),
  })
  .meta({ id: 'ReportPayment' });

export type WorkbookQuery = z.output<typeof workbookQuerySchema>;
export type DayPaymentQuery = z.output<typeof dayPaymentQuerySchema>;
export type MethodIncome = z.output<typeof methodIncomeSchema>;
export type DentistIncome = z.output<typeof dentistIncomeSchema>;
export type CategoryExpenses = z.output<typeof categoryExpensesSchema>;
export type MonthTotals = z.output<typeof monthTotalsSchema>;
export type MonthlyReport = z.output<typeof monthlyReportSchema>;
export type DailyReport = z.output<typeof dailyReportSchema>;
export type ReportPayment = z.output<typeof reportPaymentSchema>;

import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  amountSchema,
  dateSchema,
  idSchema,
  instantSchema,
  positiveAmountInputSchema,
} from '../../shared/schemas.js';

export const instalmentSchema = z
  .object({
    id: idSchema,
    invoiceId: idSchema,
    dueDate: dateSchema,
    amount: amountSchema,
    amountDue: amountSchema.meta({
      description: 'What payments have not covered yet.',
    }),
    paidAt: instantSchema.nullable(),
  })
  .meta({ id: 'Instalment' });

export const dueInstalmentSchema = instalmentSchema
  .omit({ paidAt: true })
  .extend({
    number: z.int(),
    instalmentCount: z.int(),
    invoiceNumber: z.string(),
    patientName: z.string(),
    patientPhone: z.string().nullable(),
  })
  .meta({ id: 'DueInstalment' });

export const instalmentScheduleSchema = z
  .array(z.object({ dueDate: dateSchema, amount: positiveAmountInputSchema }))
  .max(60);

export const dueInstalmentQuerySchema = pageQuerySchema.extend({
  status: z.enum(['overdue', 'upcoming']).optional().meta({
    description: 'An instalment that is due today is upcoming.',
  }),
});

export type Instalment = z.output<typeof instalmentSchema>;
export type DueInstalment = z.output<typeof dueInstalmentSchema>;
export type InstalmentSchedule = z.output<typeof instalmentScheduleSchema>;
export type DueInstalmentQuery = z.output<typeof dueInstalmentQuerySchema>;
export type InstalmentValues = Omit<Instalment, 'id' | 'invoiceId'>;

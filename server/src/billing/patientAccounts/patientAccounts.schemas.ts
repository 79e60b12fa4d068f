import { z } from 'zod';
import type { OrganisationSettings } from '../../accounts/index.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { versionSchema } from '../../http/versions.js';
import { amountSchema, dateSchema, idSchema } from '../../shared/schemas.js';

export const patientAccountSchema = z
  .object({
    patientId: idSchema,
    amountDue: amountSchema,
    overdueAmount: amountSchema,
    credit: amountSchema,
    deposit: amountSchema,
    paidTotal: amountSchema.meta({
      description: 'All payments less refunds, without the deposit.',
    }),
    version: versionSchema,
  })
  .meta({ id: 'PatientAccount' });

export const patientInstalmentSchema = z
  .object({
    invoiceNumber: z.string(),
    number: z.int(),
    instalmentCount: z.int(),
    dueDate: dateSchema,
    amountDue: amountSchema,
  })
  .meta({ id: 'PatientInstalment' });

export const debtorSchema = z
  .object({
    id: idSchema.meta({ description: 'Equals patientId.' }),
    patientId: idSchema,
    patientName: z.string(),
    patientPhone: z.string().nullable(),
    amountDue: amountSchema,
    overdueAmount: amountSchema,
    earliestDueDate: dateSchema,
  })
  .meta({ id: 'Debtor' });

export const debtorQuerySchema = pageQuerySchema.extend({
  sort: z.enum(['amount', 'age']).default('amount').meta({
    description:
      'The largest amountDue first, or the earliest earliestDueDate.',
  }),
});

/** The clinic settings that a read of an account requires. A linked patient can read them too. */
export type AccountClinic = Pick<
  OrganisationSettings,
  'id' | 'fractionDigits' | 'timeZone'
>;
export type PatientInstalment = z.output<typeof patientInstalmentSchema>;
export type Debtor = z.output<typeof debtorSchema>;
export type DebtorQuery = z.output<typeof debtorQuerySchema>;
export type PatientAccount = z.output<typeof patientAccountSchema>;

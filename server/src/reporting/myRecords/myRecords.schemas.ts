import { z } from 'zod';
import {
  invoiceSchema,
  patientAccountSchema,
  patientInstalmentSchema,
} from '../../billing/index.js';
import { patientLinkSchema } from '../../records/index.js';
import {
  amountSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from '../../shared/schemas.js';

export const myRecordSchema = patientLinkSchema
  .extend({ balance: amountSchema })
  .meta({ id: 'MyRecord' });

export const myInvoiceSchema = invoiceSchema
  .pick({
    id: true,
    status: true,
    discount: true,
    writeOffTotal: true,
    total: true,
    paidTotal: true,
    amountDue: true,
    isRefunded: true,
  })
  .extend({
    number: z.string(),
    issuedAt: instantSchema,
    lines: z.array(
      z.object({
        description: z.string(),
        qty: z.int(),
        unitPrice: amountSchema,
      }),
    ),
  })
  .meta({ id: 'MyInvoice' });

export const myInvoiceParamsSchema = idParamsSchema.extend({
  invoiceId: idSchema,
});

export const myAccountSchema = patientAccountSchema
  .extend({
    instalments: z
      .array(patientInstalmentSchema)
      .meta({ description: 'The unpaid ones, earliest first.' }),
  })
  .meta({ id: 'MyPatientAccount' });

export type MyRecord = z.output<typeof myRecordSchema>;
export type MyInvoice = z.output<typeof myInvoiceSchema>;

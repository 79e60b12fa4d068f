import { z } from 'zod';
import { invoiceSchema } from '../../billing/index.js';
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
    total: true,
    paidTotal: true,
    amountDue: true,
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

export type MyRecord = z.output<typeof myRecordSchema>;
export type MyInvoice = z.output<typeof myInvoiceSchema>;

import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { seenVersionSchema, versionSchema } from '../../http/versions.js';
import {
  amountInputSchema,
  amountSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  searchQuerySchema,
} from '../../shared/schemas.js';
import {
  instalmentScheduleSchema,
  instalmentSchema,
} from '../instalments/instalments.schemas.js';
import { paymentMethodSchema } from '../ledger/paymentMethod.schemas.js';

const invoiceStatusSchema = z
  .enum(['draft', 'issued', 'partly_paid', 'paid', 'void'])
  .meta({ id: 'InvoiceStatus' });

export const invoiceActionSchema = z
  .enum([
    'edit',
    'issue',
    'delete',
    'pay',
    'applyDeposit',
    'refund',
    'correctPayment',
    'writeOff',
    'correctWriteOff',
    'void',
    'voidAndRefund',
  ])
  .meta({ id: 'InvoiceAction' });

export const paymentSchema = z
  .object({
    id: idSchema,
    patientId: idSchema.nullable(),
    invoiceId: idSchema
      .nullable()
      .meta({ description: 'The invoice on which it was recorded, if any.' }),
    amount: amountSchema.meta({ description: 'Negative for a refund.' }),
    method: paymentMethodSchema,
    paidAt: instantSchema,
    recordedAt: instantSchema,
    reason: z
      .string()
      .nullable()
      .meta({ description: 'Why a refund was made.' }),
    stillOwed: z.boolean(),
    isDeposit: z.boolean(),
    note: z.string(),
    receiptNumber: z
      .int()
      .nullable()
      .meta({ description: 'Null for a refund.' }),
    version: versionSchema,
    allocations: z
      .array(
        z.object({
          invoiceId: idSchema,
          invoiceNumber: z.string(),
          amount: amountSchema,
        }),
      )
      .meta({
        description: 'The part of amount that now covers each invoice.',
      }),
  })
  .meta({ id: 'Payment' });

export const writeOffSchema = z
  .object({
    id: idSchema,
    invoiceId: idSchema,
    refundId: idSchema.nullable().meta({
      description:
        'The refund that caused it, and with which alone it changes.',
    }),
    amount: amountSchema,
    reason: z.string(),
    writtenOffAt: instantSchema,
    version: versionSchema,
  })
  .meta({ id: 'WriteOff' });

const invoiceLineSchema = z
  .object({
    description: z.string(),
    qty: z.int(),
    unitPrice: amountSchema,
    planItemId: idSchema.nullable(),
    dentistUserId: idSchema.nullable().meta({
      description: "Null when the line belongs to the invoice's dentist.",
    }),
    dentistName: z.string().nullable(),
  })
  .meta({ id: 'InvoiceLine' });

export const invoiceSchema = z
  .object({
    id: idSchema,
    clinicId: idSchema,
    patientId: idSchema.nullable(),
    patientName: z.string().nullable(),
    number: z.string().nullable().meta({ description: 'Given on issue.' }),
    description: z
      .string()
      .meta({ description: 'The start of the descriptions of its lines.' }),
    status: invoiceStatusSchema,
    currency: z.string(),
    subtotal: amountSchema,
    discount: amountSchema,
    writeOffTotal: amountSchema,
    total: amountSchema,
    paidTotal: amountSchema,
    amountDue: amountSchema,
    isRefunded: z.boolean().meta({
      description: 'All that was paid has been refunded, and nothing is due.',
    }),
    createdAt: instantSchema,
    issuedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Invoice' });

export const invoiceDetailSchema = invoiceSchema
  .extend({
    version: versionSchema,
    dentistUserId: idSchema.nullable(),
    dentistName: z.string().nullable(),
    lines: z.array(invoiceLineSchema),
    payments: z.array(paymentSchema),
    writeOffs: z.array(writeOffSchema),
    instalments: z.array(instalmentSchema),
    patientBalance: amountSchema.meta({
      description: "Of the patient's whole account. Negative for credit.",
    }),
    patientDeposit: amountSchema,
    allowedActions: z.array(invoiceActionSchema).meta({
      description: "What the invoice's state and the user's role allow.",
    }),
  })
  .meta({ id: 'InvoiceDetail' });

export const invoiceContentSchema = z.object({
  lines: z
    .array(
      z.object({
        description: createRequiredTextSchema(200),
        qty: z.int().min(1).max(9999),
        unitPrice: amountInputSchema,
        planItemId: idSchema.nullish(),
        planItemVersion: seenVersionSchema,
        dentistUserId: idSchema.nullish().meta({
          description:
            "By default who did the plan item, and otherwise the invoice's dentist.",
        }),
      }),
    )
    .min(1)
    .max(100),
  discount: amountInputSchema.optional(),
});

export const newInvoiceSchema = invoiceContentSchema.extend({
  patientId: idSchema,
  dentistUserId: idSchema.nullish(),
  issue: z.boolean().optional().meta({
    description: 'Issues the invoice at once. By default it is a draft.',
  }),
});

export const issueRequestSchema = z.object({ version: seenVersionSchema });

export const invoiceChangesSchema = invoiceContentSchema.partial().extend({
  version: seenVersionSchema,
  dentistUserId: idSchema.nullish(),
  instalments: instalmentScheduleSchema.optional().meta({
    description:
      'When omitted, the last instalments absorb a change to the total.',
  }),
});

export const instalmentChangesSchema = z.object({
  version: seenVersionSchema,
  instalments: instalmentScheduleSchema,
});

export const voidRequestSchema = z.object({
  version: seenVersionSchema,
  releasePayments: z.boolean().optional().meta({
    description:
      "Turns the invoice's allocations into credit. By default it keeps them.",
  }),
  refund: z
    .object({
      method: paymentMethodSchema,
      reason: createRequiredTextSchema(200),
    })
    .optional()
    .meta({
      description:
        'Refunds all that was paid, in place of releasePayments. Only an owner may.',
    }),
});

export const invoiceQuerySchema = pageQuerySchema.extend({
  query: searchQuerySchema.optional().meta({
    description:
      "An invoice number, or words of the patient's name or phone number.",
  }),
  status: invoiceStatusSchema.optional(),
  patientId: idSchema.optional(),
});

export type InvoiceStatus = z.output<typeof invoiceStatusSchema>;
export type Payment = z.output<typeof paymentSchema>;
export type InvoiceLine = Omit<
  z.output<typeof invoiceLineSchema>,
  'dentistName'
>;
export type Invoice = z.output<typeof invoiceSchema>;
export type InvoiceDetail = z.output<typeof invoiceDetailSchema>;
export type InvoiceAction = z.output<typeof invoiceActionSchema>;
/** An invoice without the part that depends on its reader. */
export type StoredInvoice = Omit<InvoiceDetail, 'allowedActions'>;
export type InvoiceContent = z.output<typeof invoiceContentSchema>;
export type NewInvoice = z.output<typeof newInvoiceSchema>;
export type InvoiceChanges = z.output<typeof invoiceChangesSchema>;
export type InvoiceQuery = z.output<typeof invoiceQuerySchema>;
export type WriteOff = z.output<typeof writeOffSchema>;
export type VoidRequest = z.output<typeof voidRequestSchema>;

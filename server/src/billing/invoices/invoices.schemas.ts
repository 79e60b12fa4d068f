import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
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

const invoiceStatusSchema = z
  .enum(['draft', 'issued', 'partly_paid', 'paid', 'void'])
  .meta({ id: 'InvoiceStatus' });

export const paymentMethodSchema = z
  .enum(['cash', 'card', 'transfer'])
  .meta({ id: 'PaymentMethod' });

export const paymentSchema = z
  .object({
    id: idSchema,
    invoiceId: idSchema,
    amount: amountSchema.meta({ description: 'Negative for a refund.' }),
    method: paymentMethodSchema,
    paidAt: instantSchema,
    recordedAt: instantSchema,
    reason: z
      .string()
      .nullable()
      .meta({ description: 'Why a refund was made.' }),
    stillOwed: z.boolean(),
    addedDiscount: amountSchema.meta({
      description:
        "The part of a refund that was added to the invoice's discount.",
    }),
  })
  .meta({ id: 'Payment' });

const invoiceLineSchema = z
  .object({
    description: z.string(),
    qty: z.int(),
    unitPrice: amountSchema,
    planItemId: idSchema.nullable(),
  })
  .meta({ id: 'InvoiceLine' });

export const invoiceSchema = z
  .object({
    id: idSchema,
    clinicId: idSchema,
    patientId: idSchema.nullable(),
    patientName: z.string().nullable(),
    number: z.string().nullable().meta({ description: 'Given on issue.' }),
    status: invoiceStatusSchema,
    currency: z.string(),
    subtotal: amountSchema,
    discount: amountSchema,
    total: amountSchema,
    paidTotal: amountSchema,
    amountDue: amountSchema.meta({
      description: 'Negative when the patient has paid more than the total.',
    }),
    createdAt: instantSchema,
    issuedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Invoice' });

export const invoiceDetailSchema = invoiceSchema
  .extend({
    version: z.int(),
    dentistUserId: idSchema.nullable(),
    dentistName: z.string().nullable(),
    lines: z.array(invoiceLineSchema),
    payments: z.array(paymentSchema),
    instalments: z.array(instalmentSchema),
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
      }),
    )
    .min(1)
    .max(100),
  discount: amountInputSchema.optional(),
});

export const newInvoiceSchema = invoiceContentSchema.extend({
  patientId: idSchema,
  dentistUserId: idSchema.nullish(),
});

const versionSchema = z.int32().min(1).optional().meta({
  description:
    'The version that was edited. The save gets 409 when the invoice has changed since.',
});

export const invoiceChangesSchema = invoiceContentSchema.partial().extend({
  version: versionSchema,
  dentistUserId: idSchema.nullish(),
  instalments: instalmentScheduleSchema.optional().meta({
    description:
      'When omitted, the last instalments absorb a change to the total.',
  }),
});

export const instalmentChangesSchema = z.object({
  version: versionSchema,
  instalments: instalmentScheduleSchema,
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
export type InvoiceLine = z.output<typeof invoiceLineSchema>;
export type Invoice = z.output<typeof invoiceSchema>;
export type InvoiceDetail = z.output<typeof invoiceDetailSchema>;
export type InvoiceContent = z.output<typeof invoiceContentSchema>;
export type NewInvoice = z.output<typeof newInvoiceSchema>;
export type InvoiceChanges = z.output<typeof invoiceChangesSchema>;
export type InvoiceQuery = z.output<typeof invoiceQuerySchema>;

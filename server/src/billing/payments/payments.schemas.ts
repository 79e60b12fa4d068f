import { z } from 'zod';
import { seenVersionSchema } from '../../http/versions.js';
import {
  amountInputSchema,
  createRequiredTextSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  positiveAmountInputSchema,
} from '../../shared/schemas.js';
import { invoiceContentSchema } from '../invoices/invoices.schemas.js';
import { paymentMethodSchema } from '../ledger/paymentMethod.schemas.js';

export const paymentParamsSchema = idParamsSchema.extend({
  paymentId: idSchema,
});

export const newPaymentSchema = z.object({
  amount: positiveAmountInputSchema,
  method: paymentMethodSchema,
  paidAt: instantSchema.optional(),
  note: createTextSchema(200).optional(),
  version: seenVersionSchema,
});

export const paymentChangesSchema = newPaymentSchema.partial();

export const newRefundSchema = newPaymentSchema.extend({
  reason: createRequiredTextSchema(200),
  stillOwed: z.boolean().optional().meta({
    description:
      "Keeps the invoice's total. By default, the part of the refund that exceeds the credit is written off.",
  }),
});

export const newInvoiceRefundSchema = newRefundSchema.extend({
  expectedCredit: amountInputSchema.optional().meta({
    description:
      "The patient's credit that the user saw. Another credit gets 409 `stale_version`.",
  }),
});

export const refundChangesSchema = newRefundSchema.partial();

export const newPatientPaymentSchema = newPaymentSchema.extend({
  isDeposit: z.boolean().optional().meta({
    description: 'Keeps the payment unallocated until a member applies it.',
  }),
  allocations: z
    .array(z.object({ invoiceId: idSchema, amount: positiveAmountInputSchema }))
    .max(100)
    .optional()
    .meta({
      description:
        'The invoices to cover first. The rest covers the earliest amounts due.',
    }),
});

export const newPatientRefundSchema = newRefundSchema.omit({ stillOwed: true });

export const depositApplicationSchema = z.object({
  amount: positiveAmountInputSchema
    .optional()
    .meta({ description: 'By default, as much as is both due and held.' }),
  version: seenVersionSchema,
});

export const appointmentPaymentSchema = invoiceContentSchema.extend({
  amount: positiveAmountInputSchema
    .optional()
    .meta({ description: "The invoice's total by default." }),
  method: paymentMethodSchema,
});

export type PaymentParams = z.output<typeof paymentParamsSchema>;
export type NewPayment = z.output<typeof newPaymentSchema>;
export type NewPatientPayment = z.output<typeof newPatientPaymentSchema>;
export type DepositApplication = z.output<typeof depositApplicationSchema>;
export type NewRefund = z.output<typeof newRefundSchema>;
export type NewInvoiceRefund = z.output<typeof newInvoiceRefundSchema>;
export type RefundChanges = z.output<typeof refundChangesSchema>;
export type AppointmentPayment = z.output<typeof appointmentPaymentSchema>;

import { z } from 'zod';
import {
  createRequiredTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  positiveAmountInputSchema,
} from '../../shared/schemas.js';
import {
  invoiceContentSchema,
  paymentMethodSchema,
} from '../invoices/invoices.schemas.js';

export const paymentParamsSchema = idParamsSchema.extend({
  paymentId: idSchema,
});

export const newPaymentSchema = z.object({
  amount: positiveAmountInputSchema,
  method: paymentMethodSchema,
  paidAt: instantSchema.optional(),
});

export const paymentChangesSchema = newPaymentSchema.partial();

export const newRefundSchema = newPaymentSchema.extend({
  reason: createRequiredTextSchema(200),
  stillOwed: z.boolean().optional().meta({
    description:
      "Keeps the invoice's total. By default, the part of the refund that exceeds the credit is added to the discount.",
  }),
});

export const refundChangesSchema = newRefundSchema.partial();

export const appointmentPaymentSchema = invoiceContentSchema.extend({
  amount: positiveAmountInputSchema
    .optional()
    .meta({ description: "The invoice's total by default." }),
  method: paymentMethodSchema,
});

export type PaymentParams = z.output<typeof paymentParamsSchema>;
export type NewPayment = z.output<typeof newPaymentSchema>;
export type NewRefund = z.output<typeof newRefundSchema>;
export type RefundChanges = z.output<typeof refundChangesSchema>;
export type AppointmentPayment = z.output<typeof appointmentPaymentSchema>;

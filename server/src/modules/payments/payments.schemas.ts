import { z } from 'zod';
import {
  instantSchema,
  positiveAmountInputSchema,
} from '../../shared/schemas.js';
import {
  invoiceContentSchema,
  paymentMethodSchema,
} from '../invoices/invoices.schemas.js';

export const newPaymentSchema = z.object({
  amount: positiveAmountInputSchema,
  method: paymentMethodSchema,
  paidAt: instantSchema.optional(),
});

export const appointmentPaymentSchema = invoiceContentSchema.extend({
  amount: positiveAmountInputSchema
    .optional()
    .meta({ description: "The invoice's total by default." }),
  method: paymentMethodSchema,
});

export type NewPayment = z.output<typeof newPaymentSchema>;
export type AppointmentPayment = z.output<typeof appointmentPaymentSchema>;

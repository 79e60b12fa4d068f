import { z } from 'zod';
import { seenVersionSchema, versionSchema } from '../../http/versions.js';
import { toothSchema } from '../../records/index.js';
import { appointmentDetailSchema } from '../../scheduling/index.js';
import {
  amountInputSchema,
  amountSchema,
  dateSchema,
  idSchema,
  positiveAmountInputSchema,
} from '../../shared/schemas.js';
import {
  invoiceContentSchema,
  paymentSchema,
} from '../invoices/invoices.schemas.js';
import { paymentMethodSchema } from '../ledger/paymentMethod.schemas.js';
import { patientAccountSchema } from '../patientAccounts/patientAccounts.schemas.js';

export const MAX_FAMILY_ACCOUNT_COUNT = 20;

const isSelectedSchema = z
  .boolean()
  .meta({ description: 'Whether a checkout includes it by default.' });

const suggestedLineSchema = z
  .object({
    planItemId: idSchema
      .nullable()
      .meta({ description: "Null for the appointment's reason." }),
    planItemVersion: versionSchema.nullable(),
    procedure: z.string(),
    tooth: toothSchema.nullable(),
    performerName: z.string().nullable().meta({
      description:
        "The dentist who did the plan item. Without one, the line belongs to the appointment's dentist.",
    }),
    price: amountSchema.nullable().meta({
      description:
        "A plan item's is net of its discount. Null for a reason that is not on the price list.",
    }),
    isInvoiced: z.boolean().meta({
      description: 'A plan item for this procedure is already on an invoice.',
    }),
    isSelected: isSelectedSchema,
  })
  .meta({ id: 'SuggestedLine' });

const checkoutDueSchema = z
  .object({
    patientId: idSchema,
    patientName: z.string(),
    accountVersion: versionSchema,
    invoiceId: idSchema,
    invoiceNumber: z.string(),
    description: z.string(),
    instalmentNumber: z.int().nullable(),
    instalmentCount: z.int(),
    dueDate: dateSchema,
    amount: amountSchema,
    isSelected: isSelectedSchema,
  })
  .meta({ id: 'CheckoutDue' });

export const checkoutSchema = z
  .object({
    patientName: z.string(),
    account: patientAccountSchema,
    appointment: appointmentDetailSchema.nullable(),
    suggestedLines: z.array(suggestedLineSchema).meta({
      description: 'Empty without an appointment, and once it has an invoice.',
    }),
    dues: z.array(checkoutDueSchema).meta({
      description:
        "The patient's, and then those of patients with the same phone number.",
    }),
    draftInvoiceId: idSchema.nullable().meta({
      description:
        "The patient's latest draft, which cannot be paid until it is issued.",
    }),
  })
  .meta({ id: 'Checkout' });

export const newCheckoutSchema = invoiceContentSchema.partial().extend({
  version: seenVersionSchema,
  appointmentId: idSchema.optional().meta({
    description:
      'The visit to finish, and to which the invoice of lines belongs.',
  }),
  discountPercent: amountInputSchema
    .refine(percent => Number(percent) <= 100, {
      error: 'must be at most 100',
      params: { code: 'too_big' },
    })
    .optional()
    .meta({
      description: 'In place of discount. The amount is rounded half up.',
    }),
  dues: z
    .array(
      z.object({
        invoiceId: idSchema,
        instalmentNumber: z.int32().min(1).nullish(),
      }),
    )
    .max(1000)
    .default([])
    .meta({
      description:
        'What to cover besides lines. Without instalmentNumber, the whole invoice.',
    }),
  familyAccounts: z
    .array(z.object({ patientId: idSchema, version: seenVersionSchema }))
    .max(MAX_FAMILY_ACCOUNT_COUNT)
    .default([])
    .meta({
      description:
        "The other patients whose invoices are in dues. Each has the patient's phone number.",
    }),
  depositAmount: amountInputSchema
    .optional()
    .meta({ description: "The part of the patient's deposit to apply." }),
  payments: z
    .array(
      z.object({
        method: paymentMethodSchema,
        amount: positiveAmountInputSchema,
      }),
    )
    .max(paymentMethodSchema.options.length)
    .refine(
      payments =>
        new Set(payments.map(({ method }) => method)).size === payments.length,
      'must not repeat a method',
    )
    .default([])
    .meta({ description: 'Empty to pay later, or for no charge.' }),
});

export const checkoutResultSchema = z
  .object({
    invoiceId: idSchema
      .nullable()
      .meta({ description: 'The invoice of lines.' }),
    payments: z.array(paymentSchema).meta({
      description: 'One for each patient and method, with one receipt number.',
    }),
    account: patientAccountSchema,
  })
  .meta({ id: 'CheckoutResult' });

export type SuggestedLine = z.output<typeof suggestedLineSchema>;
export type CheckoutDue = z.output<typeof checkoutDueSchema>;
export type UnpaidDue = Omit<CheckoutDue, 'isSelected'>;
export type Checkout = z.output<typeof checkoutSchema>;
export type NewCheckout = z.output<typeof newCheckoutSchema>;
export type CheckoutResult = z.output<typeof checkoutResultSchema>;

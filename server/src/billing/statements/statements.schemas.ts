import { z } from 'zod';
import { amountSchema, idSchema, instantSchema } from '../../shared/schemas.js';
import { paymentMethodSchema } from '../ledger/paymentMethod.schemas.js';

/** Entries of the same instant are listed in this order. */
export const statementEntryTypeSchema = z
  .enum([
    'invoice',
    'kept_on_void',
    'deposit',
    'deposit_applied',
    'payment',
    'write_off',
    'refund',
    'deposit_refund',
  ])
  .meta({ id: 'StatementEntryType' });

export const statementEntrySchema = z
  .object({
    id: z.string(),
    type: statementEntryTypeSchema,
    occurredAt: instantSchema,
    amount: amountSchema.meta({
      description:
        'What the entry adds to the balance or, without a balance, to the deposit.',
    }),
    balance: amountSchema.nullable().meta({
      description:
        'After the entry, and negative for credit. Null for a deposit and its refund.',
    }),
    description: z.string().meta({ description: "An invoice's lines." }),
    note: z.string().meta({
      description:
        "The clinic's own note or reason. Empty for a linked patient.",
    }),
    invoiceId: idSchema.nullable(),
    invoiceNumber: z.string().nullable(),
    paymentId: idSchema.nullable(),
    method: paymentMethodSchema.nullable(),
    receiptNumber: z.int().nullable(),
  })
  .meta({ id: 'StatementEntry' });

export type StatementEntry = z.output<typeof statementEntrySchema>;
export type StatementEntryType = z.output<typeof statementEntryTypeSchema>;

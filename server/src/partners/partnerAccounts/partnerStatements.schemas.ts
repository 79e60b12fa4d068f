import { z } from 'zod';
import { paymentMethodSchema } from '../../billing/index.js';
import {
  amountSchema,
  dateSchema,
  idSchema,
  monthSchema,
} from '../../shared/schemas.js';
import { labCaseSchema } from '../labCases/labCases.schemas.js';

export const partnerStatementQuerySchema = z.object({
  month: monthSchema.optional().meta({
    description: "The current month in the provider's time zone by default.",
  }),
});

export const chargedCaseSchema = labCaseSchema
  .pick({
    id: true,
    number: true,
    kind: true,
    workType: true,
    material: true,
    studyType: true,
    teeth: true,
    patientName: true,
  })
  .meta({ id: 'ChargedCase' });

const statementLineSchema = z
  .object({
    id: idSchema.meta({
      description: 'On a payment, a charge or a credit, the id of that record.',
    }),
    type: z
      .enum(['case', 'price_change', 'order', 'charge', 'credit', 'payment'])
      .meta({ id: 'PartnerStatementEntryType' }),
    date: dateSchema,
    amount: amountSchema.meta({
      description: 'Positive when it raises what the clinic owes.',
    }),
    labCase: chargedCaseSchema.nullable(),
    order: z.object({ id: idSchema, number: z.int() }).nullable(),
    reason: z.string(),
    method: paymentMethodSchema.nullable(),
  })
  .meta({ id: 'PartnerStatementEntry' });

export const partnerStatementSchema = z
  .object({
    month: monthSchema,
    currency: z.string(),
    fractionDigits: z.int(),
    openingBalance: amountSchema,
    chargeTotal: amountSchema,
    creditTotal: amountSchema.meta({
      description: 'Credits and price reductions, as a positive amount.',
    }),
    paymentTotal: amountSchema.meta({
      description: 'The payments that the provider has recorded or confirmed.',
    }),
    closingBalance: amountSchema.meta({
      description: 'Positive when the clinic owes.',
    }),
    entries: z
      .array(statementLineSchema)
      .meta({ description: 'Latest first.' }),
    unpricedCases: z.array(chargedCaseSchema).meta({
      description:
        'The delivered cases of any month that are charged once they have a price.',
    }),
  })
  .meta({ id: 'PartnerStatement' });

export type ChargedCase = z.output<typeof chargedCaseSchema>;
export type PartnerStatementEntry = z.output<typeof statementLineSchema>;
export type PartnerStatement = z.output<typeof partnerStatementSchema>;

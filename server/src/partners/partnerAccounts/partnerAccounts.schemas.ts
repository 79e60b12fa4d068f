import { z } from 'zod';
import { amountSchema, idSchema } from '../../shared/schemas.js';

export const accountParamsSchema = z.object({ partnerId: idSchema });

/** Identifies a payment or an adjustment. */
export const accountRecordParamsSchema = accountParamsSchema.extend({
  id: idSchema,
});

export const accountPartySchema = z
  .enum(['clinic', 'provider'])
  .meta({ id: 'AccountParty' });

export const partnerAccountSchema = z
  .object({
    id: idSchema,
    partnerId: idSchema.meta({
      description:
        "The other organisation, the customer, or the account's own id for a provider that has not joined.",
    }),
    partnerName: z.string(),
    partnerType: z
      .enum([
        'clinic',
        'lab',
        'imaging',
        'store',
        'customer',
        'external_provider',
      ])
      .meta({ id: 'AccountPartnerType' }),
    partnerPhone: z.string().nullable(),
    isShared: z.boolean().meta({
      description:
        "False when the other party has not joined or has been erased, so that the viewer's entry is enough.",
    }),
    currency: z.string(),
    fractionDigits: z.int(),
    timeZone: z.string(),
    balance: amountSchema.meta({
      description: 'Positive when the clinic owes.',
    }),
    paymentToConfirmCount: z.int().meta({
      description:
        "The other party's payments that the viewer has not answered.",
    }),
    disputedPaymentCount: z.int(),
    unpricedCaseCount: z.int(),
    canAdjust: z.boolean().meta({
      description:
        'Whether the viewer can add, change and delete charges and credits.',
    }),
  })
  .meta({ id: 'PartnerAccount' });

export type AccountRecordParams = z.output<typeof accountRecordParamsSchema>;
export type AccountParty = z.output<typeof accountPartySchema>;
export type PartnerAccount = Omit<
  z.output<typeof partnerAccountSchema>,
  'canAdjust'
>;

/** An account as one of its parties sees it, without the figures. */
export type AccountSettings = Omit<
  PartnerAccount,
  | 'balance'
  | 'paymentToConfirmCount'
  | 'disputedPaymentCount'
  | 'unpricedCaseCount'
>;

import { z } from 'zod';
import { paymentMethodSchema } from '../../billing/index.js';
import {
  createActionsSchema,
  type WithoutActions,
} from '../../http/allowedActions.js';
import {
  createChangesSchema,
  decisionSchema,
  versionSchema,
} from '../../http/versions.js';
import {
  amountSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  monthSchema,
  positiveAmountInputSchema,
} from '../../shared/schemas.js';
import { accountPartySchema } from './partnerAccounts.schemas.js';

const statusSchema = z.enum(['unconfirmed', 'confirmed', 'disputed']).meta({
  id: 'PartnerPaymentStatus',
  description: 'The answer of the party that did not record the payment.',
});

const expenseAmountSchema = positiveAmountInputSchema.optional().meta({
  description:
    "The amount of the clinic's expense. A clinic sends it when its currency differs from the account's.",
});

export const partnerPaymentSchema = z
  .object({
    id: idSchema,
    amount: amountSchema,
    method: paymentMethodSchema,
    date: dateSchema,
    recordedBy: accountPartySchema,
    status: statusSchema,
    disputeReason: z.string(),
    expenseAmount: amountSchema.nullable().meta({
      description:
        "In the clinic's currency. Null for the provider, and until the clinic has recorded or confirmed the payment.",
    }),
    version: versionSchema,
    allowedActions: createActionsSchema('PartnerPaymentAction', [
      'confirm',
      'dispute',
      'edit',
      'delete',
      'editExpense',
    ]),
  })
  .meta({ id: 'PartnerPayment' });

export const newPartnerPaymentSchema = z.object({
  amount: positiveAmountInputSchema,
  method: paymentMethodSchema,
  date: dateSchema,
  expenseAmount: expenseAmountSchema,
});

export const partnerPaymentChangesSchema = createChangesSchema(
  newPartnerPaymentSchema,
);

export const paymentConfirmationSchema = decisionSchema.extend({
  expenseAmount: expenseAmountSchema,
});

export const paymentDisputeSchema = decisionSchema.extend({
  reason: createTextSchema(200).optional(),
});

export const partnerPaymentQuerySchema = z.object({
  month: monthSchema
    .optional()
    .meta({ description: 'Omits the confirmed payments of other months.' }),
});

export type PartnerPaymentStatus = z.output<typeof statusSchema>;
export type PartnerPayment = WithoutActions<typeof partnerPaymentSchema>;
export type PartnerPaymentView = z.output<typeof partnerPaymentSchema>;
export type NewPartnerPayment = z.output<typeof newPartnerPaymentSchema>;
export type PartnerPaymentChanges = z.output<
  typeof partnerPaymentChangesSchema
>;
export type PaymentConfirmation = z.output<typeof paymentConfirmationSchema>;
export type PaymentDispute = z.output<typeof paymentDisputeSchema>;

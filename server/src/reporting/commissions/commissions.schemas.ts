import { z } from 'zod';
import type { OrganisationSettings } from '../../accounts/index.js';
import { seenVersionSchema, versionSchema } from '../../http/versions.js';
import { chargedCaseSchema } from '../../partners/index.js';
import {
  amountInputSchema,
  amountSchema,
  idSchema,
  instantSchema,
  monthSchema,
} from '../../shared/schemas.js';
import { commissionTermsSchema } from './commissionTerms.schemas.js';
import { payoutSchema } from './payouts.schemas.js';

const figuresSchema = z.object({
  month: monthSchema,
  terms: commissionTermsSchema.nullable(),
  collected: amountSchema.meta({
    description: "The dentist's share of the month's allocations.",
  }),
  labCost: amountSchema.meta({
    description:
      "The cost of the dentist's lab cases that were delivered in the month, whether or not the terms deduct it.",
  }),
  earned: amountSchema,
  paidOut: amountSchema,
  openingBalance: amountSchema,
  balance: amountSchema.meta({
    description: 'What the clinic owes the dentist at the end of the month.',
  }),
  pendingCostMonth: monthSchema.nullable().meta({
    description:
      'The earliest month up to this one with a deductible lab cost whose amount the owner has yet to enter.',
  }),
});

const collectionSchema = z
  .object({
    id: z.string(),
    allocatedAt: instantSchema,
    amount: amountSchema.meta({
      description: 'Negative for a refund or a released payment.',
    }),
    invoiceId: idSchema,
    invoiceNumber: z.int(),
    appointmentId: idSchema.nullable(),
    patientName: z.string().nullable().meta({
      description:
        'Null for a deleted patient, and for a dentist who has left the clinic.',
    }),
    description: z
      .string()
      .meta({ description: "The dentist's lines of the invoice." }),
  })
  .meta({ id: 'CommissionCollection' });

export const labCostSchema = z
  .object({
    labCase: chargedCaseSchema,
    deliveredAt: instantSchema.nullable(),
    price: amountSchema,
    currency: z.string(),
    fractionDigits: z.int(),
    amount: amountSchema.nullable().meta({
      description:
        "In the clinic's currency. For a price in another one, null until the owner enters it.",
    }),
    needsAmount: z.boolean().meta({
      description:
        'The price is in another currency, and no amount has been entered since it was set.',
    }),
    version: versionSchema,
  })
  .meta({ id: 'CommissionLabCost' });

export const labCostInputSchema = z.object({
  amount: amountInputSchema,
  version: seenVersionSchema,
});

const entriesSchema = z.object({
  collections: z.array(collectionSchema),
  labCosts: z.array(labCostSchema),
  payouts: z.array(payoutSchema),
});

const dentistCommissionSchema = figuresSchema
  .extend({
    dentistUserId: idSchema,
    dentistName: z.string(),
    isMember: z.boolean(),
    canSetTerms: z.boolean().meta({
      description:
        'False for a dentist who stopped treating patients without terms or payouts.',
    }),
  })
  .meta({ id: 'DentistCommission' });

export const commissionReportSchema = z
  .object({
    month: monthSchema,
    items: z.array(dentistCommissionSchema),
    unassignedCollected: amountSchema.meta({
      description:
        "The share of the month's allocations on lines that name no dentist.",
    }),
  })
  .meta({ id: 'CommissionReport' });

export const commissionDetailSchema = dentistCommissionSchema
  .extend(entriesSchema.shape)
  .meta({ id: 'DentistCommissionDetail' });

export const clinicEarningsSchema = figuresSchema
  .extend({
    clinicId: idSchema,
    clinicName: z.string(),
    isMember: z.boolean(),
    currency: z.string(),
    fractionDigits: z.int(),
    timeZone: z.string(),
  })
  .meta({ id: 'ClinicEarnings' });

export const earningsDetailSchema = clinicEarningsSchema
  .extend(entriesSchema.shape)
  .meta({ id: 'ClinicEarningsDetail' });

export type CommissionFigures = z.output<typeof figuresSchema>;
export type CommissionCollection = z.output<typeof collectionSchema>;
export type LabCost = z.output<typeof labCostSchema>;
export type LabCostInput = z.output<typeof labCostInputSchema>;
export type CommissionEntries = z.output<typeof entriesSchema>;
export type DentistCommission = z.output<typeof dentistCommissionSchema>;
export type CommissionReport = z.output<typeof commissionReportSchema>;
export type CommissionDetail = z.output<typeof commissionDetailSchema>;
export type ClinicEarnings = z.output<typeof clinicEarningsSchema>;
export type EarningsDetail = z.output<typeof earningsDetailSchema>;

/** The settings on which a clinic's commission depends. */
export type CommissionClinic = Pick<
  OrganisationSettings,
  'id' | 'currency' | 'fractionDigits' | 'timeZone'
>;

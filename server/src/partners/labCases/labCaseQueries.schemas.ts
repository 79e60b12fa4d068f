import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  amountSchema,
  dateSchema,
  idSchema,
  monthSchema,
  nameSchema,
  searchQuerySchema,
} from '../../shared/schemas.js';
import {
  materialSchema,
  MAX_CASE_TOOTH_COUNT,
  studyTypeSchema,
  workTypeSchema,
} from '../casePrices/work.schemas.js';
import { labCaseKindSchema, labCaseStatusSchema } from './labCases.schemas.js';

/** The filters that the board applies to its columns and to their counts. */
export const boardFilterSchema = z.object({
  partnerId: idSchema.optional().meta({
    description: 'The other party: a provider, a clinic or a customer.',
  }),
  dueBy: dateSchema
    .optional()
    .meta({ description: 'The latest due date to include.' }),
  technicianUserId: idSchema
    .optional()
    .meta({ description: 'Ignored for a clinic.' }),
});

export const labCaseQuerySchema = pageQuerySchema.extend({
  ...boardFilterSchema.shape,
  status: z
    .enum([...labCaseStatusSchema.options, 'undelivered'])
    .meta({ id: 'LabCaseStatusFilter' })
    .optional(),
  kind: labCaseKindSchema.optional(),
  patientId: idSchema.optional(),
  externalProviderName: nameSchema.optional(),
  deliveredMonth: monthSchema.optional(),
  query: searchQuerySchema.optional().meta({
    description:
      "Matches the case's number and the patient's name, and for a provider the name of the clinic or customer.",
  }),
});

export const casePricePreviewQuerySchema = z.object({
  partnerId: idSchema.optional().meta({
    description: "A clinic's provider, or a provider's customer.",
  }),
  priceRequestId: idSchema.optional(),
  workType: workTypeSchema.optional(),
  material: materialSchema.optional(),
  studyType: studyTypeSchema.optional(),
  toothCount: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_CASE_TOOTH_COUNT)
    .default(0),
});

export const casePricePreviewSchema = z
  .object({
    price: amountSchema.nullable().meta({
      description:
        'Null when the list lacks the work, or prices it per tooth and toothCount is 0.',
    }),
    toothPrice: amountSchema
      .nullable()
      .meta({ description: 'Set when the list prices the work per tooth.' }),
    currency: z.string(),
    fractionDigits: z.int(),
  })
  .meta({ id: 'CasePricePreview' });

export const caseDefaultsQuerySchema = z.object({
  planItemId: idSchema.optional(),
});

const plannedWorkSchema = z
  .object({
    patientId: idSchema,
    patientName: z.string(),
    procedure: z.string(),
    teeth: z.array(z.int()),
    dentistUserId: idSchema.nullable(),
    workType: workTypeSchema.nullable().meta({
      description:
        "That of the clinic's latest case for the same procedure, as is `material`.",
    }),
    material: materialSchema.nullable(),
    sentCaseNumber: z
      .int()
      .nullable()
      .meta({ description: 'The latest case that was sent for this item.' }),
  })
  .meta({ id: 'PlannedWork' });

export const caseDefaultsSchema = z
  .object({
    providerOrgId: idSchema
      .nullable()
      .meta({ description: 'Null also for a lab that has not joined.' }),
    providerName: z
      .string()
      .nullable()
      .meta({ description: 'The lab that the clinic used last.' }),
    dueDate: dateSchema,
    planItem: plannedWorkSchema.nullable(),
  })
  .meta({ id: 'LabCaseDefaults' });

export const externalProviderQuerySchema = z.object({
  kind: labCaseKindSchema,
});

export const externalProviderSchema = z
  .object({ name: z.string() })
  .meta({ id: 'ExternalProvider' });

export const labCaseCountsSchema = z
  .object({
    received: z.int(),
    inWork: z.int(),
    ready: z.int(),
    deliveredThisMonth: z.int(),
  })
  .meta({ id: 'LabCaseCounts' });

export type BoardFilter = z.output<typeof boardFilterSchema>;
export type LabCaseQuery = z.output<typeof labCaseQuerySchema>;
export type CasePricePreviewQuery = z.output<
  typeof casePricePreviewQuerySchema
>;
export type CasePricePreview = z.output<typeof casePricePreviewSchema>;
export type PlannedWork = z.output<typeof plannedWorkSchema>;
export type LabCaseDefaults = z.output<typeof caseDefaultsSchema>;
export type LabCaseCounts = z.output<typeof labCaseCountsSchema>;
export type ExternalProvider = z.output<typeof externalProviderSchema>;

import { z } from 'zod';
import {
  createActionsSchema,
  type WithoutActions,
} from '../../http/allowedActions.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import { fileIdsSchema, fileSummarySchema } from '../../platform/index.js';
import {
  amountInputSchema,
  amountSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  monthSchema,
  nameSchema,
  searchQuerySchema,
} from '../../shared/schemas.js';
import {
  materialSchema,
  prescriptionSchema,
  studyTypeSchema,
  workTypeSchema,
} from './prescription.schemas.js';

const kindSchema = z
  .enum(['lab_case', 'imaging_referral'])
  .meta({ id: 'LabCaseKind' });

const stepSchema = z
  .enum(['received', 'in_work', 'ready', 'delivered'])
  .meta({ id: 'LabCaseStep' });

const statusSchema = z.enum([...stepSchema.options, 'cancelled']).meta({
  id: 'LabCaseStatus',
  description: 'An open case is cancelled when one of its parties is deleted.',
});

const eventTypeSchema = z
  .enum([...stepSchema.options, 'edited', 'priced', 'results_added'])
  .meta({ id: 'LabCaseEventType' });

export const labCaseSchema = z
  .object({
    id: idSchema,
    number: z.int(),
    kind: kindSchema,
    status: statusSchema,
    clinicId: idSchema,
    clinicName: z.string(),
    providerOrgId: idSchema
      .nullable()
      .meta({ description: 'Null for a provider that has not joined.' }),
    providerName: z.string(),
    patientId: idSchema
      .nullable()
      .meta({ description: 'Null for the provider.' }),
    patientName: z
      .string()
      .nullable()
      .meta({ description: 'Null once the patient has been deleted.' }),
    patientAge: z.int().nullable(),
    patientPhone: z
      .string()
      .nullable()
      .meta({ description: 'Set only on an imaging referral.' }),
    remakeOfCaseId: idSchema.nullable(),
    workType: workTypeSchema.nullable(),
    teeth: z.array(z.int()),
    shade: z.string().nullable(),
    material: materialSchema.nullable(),
    studyType: studyTypeSchema.nullable(),
    region: z.string().nullable(),
    instructions: z.string(),
    dueDate: dateSchema,
    price: amountSchema.nullable(),
    currency: z.string(),
    fractionDigits: z.int(),
    fileCount: z.int(),
    commentCount: z.int(),
    createdAt: instantSchema,
    deliveredAt: instantSchema.nullable(),
    version: versionSchema,
    allowedActions: createActionsSchema('LabCaseAction', [
      'edit',
      'withdraw',
      'remake',
      'saveResults',
      'startWork',
      'markReady',
      'deliver',
      'setPrice',
      'returnResults',
      'comment',
    ]),
  })
  .meta({ id: 'LabCase' });

const eventSchema = z
  .object({
    type: eventTypeSchema,
    actorName: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'LabCaseEvent' });

export const commentSchema = z
  .object({
    id: idSchema,
    authorOrgId: idSchema,
    authorName: z.string(),
    text: z.string(),
    attachments: z.array(fileSummarySchema),
    createdAt: instantSchema,
    isEdited: z.boolean(),
    version: versionSchema,
  })
  .meta({ id: 'LabCaseComment' });

export const labCaseDetailSchema = labCaseSchema
  .extend({
    partnerPhone: z
      .string()
      .nullable()
      .meta({ description: 'The phone number of the other party.' }),
    linkedCases: z.array(z.object({ id: idSchema, number: z.int() })).meta({
      description: 'The case that this one remakes, and its own remakes.',
    }),
    attachments: z.array(fileSummarySchema),
    results: z.array(fileSummarySchema),
    hasUnsavedResults: z.boolean().meta({
      description:
        'Whether the health file lacks a result. Always false for the provider.',
    }),
    events: z.array(eventSchema),
    comments: z.array(commentSchema),
  })
  .meta({ id: 'LabCaseDetail' });

export const newLabCaseSchema = prescriptionSchema.extend({
  kind: kindSchema,
  patientId: idSchema,
  providerOrgId: idSchema.optional(),
  externalProviderName: nameSchema.optional().meta({
    description: 'Replaces providerOrgId for a provider that has not joined.',
  }),
  remakeOfCaseId: idSchema.optional(),
  priceRequestId: idSchema.optional().meta({
    description: 'An accepted quote of the provider, which sets the price.',
  }),
});

export const labCaseChangesSchema = createChangesSchema(
  prescriptionSchema.extend({
    externalProviderName: nameSchema,
    status: stepSchema,
    price: amountInputSchema.nullable(),
  }),
);

export const commentInputSchema = z.object({
  text: createTextSchema(2000).optional(),
  attachmentFileIds: fileIdsSchema.optional(),
});

export const commentChangesSchema = createChangesSchema(commentInputSchema);

export const labCaseQuerySchema = pageQuerySchema.extend({
  status: z
    .enum([...statusSchema.options, 'undelivered'])
    .meta({ id: 'LabCaseStatusFilter' })
    .optional(),
  kind: kindSchema.optional(),
  patientId: idSchema.optional(),
  partnerId: idSchema.optional(),
  externalProviderName: nameSchema.optional(),
  deliveredMonth: monthSchema.optional(),
  query: searchQuerySchema
    .optional()
    .meta({ description: "Matches the case's number and the patient's name." }),
});

export const externalProviderQuerySchema = z.object({ kind: kindSchema });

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

export const totalQuerySchema = z.object({ month: monthSchema });

export const labCaseTotalSchema = z
  .object({
    partnerId: idSchema
      .nullable()
      .meta({ description: 'Null for a provider that has not joined.' }),
    partnerName: z.string(),
    caseCount: z.int(),
    unpricedCount: z.int(),
    total: amountSchema,
    currency: z.string(),
    fractionDigits: z.int(),
  })
  .meta({ id: 'LabCaseTotal' });

export type LabCaseKind = z.output<typeof kindSchema>;
export type LabCaseStep = z.output<typeof stepSchema>;
export type LabCaseStatus = z.output<typeof statusSchema>;
export type LabCaseEventType = z.output<typeof eventTypeSchema>;
export type LabCase = WithoutActions<typeof labCaseSchema>;
export type LabCaseDetail = WithoutActions<typeof labCaseDetailSchema>;
export type LabCaseEvent = z.output<typeof eventSchema>;
export type LabCaseComment = z.output<typeof commentSchema>;
export type LabCaseCounts = z.output<typeof labCaseCountsSchema>;
export type LabCaseTotal = z.output<typeof labCaseTotalSchema>;
export type ExternalProvider = z.output<typeof externalProviderSchema>;
export type NewLabCase = z.output<typeof newLabCaseSchema>;
export type LabCaseChanges = z.output<typeof labCaseChangesSchema>;
export type CommentInput = z.output<typeof commentInputSchema>;
export type CommentChanges = z.output<typeof commentChangesSchema>;
export type LabCaseQuery = z.output<typeof labCaseQuerySchema>;

/** The fields of a case that the clinic prescribes. */
export type Prescription = Pick<
  LabCase,
  | 'workType'
  | 'teeth'
  | 'shade'
  | 'material'
  | 'studyType'
  | 'region'
  | 'instructions'
  | 'dueDate'
>;

import { z } from 'zod';
import {
  createActionsSchema,
  type WithoutActions,
} from '../../http/allowedActions.js';
import {
  createChangesSchema,
  seenVersionSchema,
  versionSchema,
} from '../../http/versions.js';
import { fileIdsSchema, fileSummarySchema } from '../../platform/index.js';
import {
  amountInputSchema,
  amountSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../../shared/schemas.js';
import {
  materialSchema,
  studyTypeSchema,
  workTypeSchema,
} from '../casePrices/work.schemas.js';
import { prescriptionSchema } from './prescription.schemas.js';

export const labCaseKindSchema = z
  .enum(['lab_case', 'imaging_referral'])
  .meta({ id: 'LabCaseKind' });

const stepSchema = z
  .enum(['received', 'in_work', 'ready', 'delivered'])
  .meta({ id: 'LabCaseStep' });

export const labCaseStatusSchema = z
  .enum([...stepSchema.options, 'cancelled'])
  .meta({
    id: 'LabCaseStatus',
    description:
      'An open case is cancelled when its patient or one of its parties is deleted.',
  });

const eventTypeSchema = z
  .enum([
    ...labCaseStatusSchema.options,
    'edited',
    'priced',
    'results_added',
    'result_removed',
  ])
  .meta({ id: 'LabCaseEventType' });

const remakeCostBearerSchema = z.enum(['provider', 'clinic']).meta({
  id: 'RemakeCostBearer',
  description: '`clinic` also stands for a customer.',
});

export const labCaseSchema = z
  .object({
    id: idSchema,
    number: z.int(),
    kind: labCaseKindSchema,
    status: labCaseStatusSchema,
    clinicId: idSchema
      .nullable()
      .meta({ description: 'Null for a customer that has not joined.' }),
    customerId: idSchema.nullable(),
    clinicName: z
      .string()
      .meta({ description: 'The name of the clinic or the customer.' }),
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
    dentistUserId: idSchema.nullable(),
    dentistName: z.string().nullable(),
    technicianUserId: idSchema
      .nullable()
      .meta({ description: 'Null for the clinic.' }),
    technicianName: z.string().nullable(),
    planItemId: idSchema
      .nullable()
      .meta({ description: 'Null for the provider.' }),
    tryInOfCaseId: idSchema.nullable(),
    remakeOfCaseId: idSchema.nullable(),
    remakeCostBearer: remakeCostBearerSchema.nullable(),
    priceRequestId: idSchema.nullable(),
    workType: workTypeSchema.nullable(),
    teeth: z.array(z.int()),
    shade: z.string().nullable(),
    material: materialSchema.nullable(),
    studyType: studyTypeSchema.nullable(),
    region: z.string().nullable(),
    instructions: z.string(),
    dueDate: dateSchema,
    price: amountSchema.nullable().meta({
      description: 'What the clinic or customer is charged for this case.',
    }),
    hasQuotePrice: z.boolean().meta({
      description: 'True on the one case of a quote that is charged for it.',
    }),
    hasListPrice: z.boolean().meta({
      description:
        "True while the price is from the provider's list, and so follows an edit of the work.",
    }),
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
      'tryIn',
      'remake',
      'saveResults',
      'startWork',
      'markReady',
      'deliver',
      'setPrice',
      'returnResults',
      'comment',
      'setDentist',
      'setTechnician',
    ]),
  })
  .meta({ id: 'LabCase' });

const eventSchema = z
  .object({
    type: eventTypeSchema,
    oldPrice: amountSchema
      .nullable()
      .meta({ description: 'Set, like `newPrice`, only on a `priced` event.' }),
    newPrice: amountSchema.nullable(),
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
    priceComparisonId: idSchema
      .nullable()
      .meta({ description: 'The comparison that holds the quote.' }),
    linkedCases: z
      .array(z.object({ id: idSchema, number: z.int(), isTryIn: z.boolean() }))
      .meta({
        description:
          'The case that this one remakes or continues, and its own remakes and try-ins.',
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

const customerPatientNameSchema = createTextSchema(120).meta({
  description: "Only on a customer's case.",
});

export const newLabCaseSchema = prescriptionSchema.extend({
  kind: labCaseKindSchema,
  patientId: idSchema.optional().meta({ description: 'Required of a clinic.' }),
  customerId: idSchema
    .optional()
    .meta({ description: 'Required of a lab or an imaging centre.' }),
  patientName: customerPatientNameSchema.optional(),
  dentistUserId: idSchema.optional().meta({
    description:
      'By default, that of the case which this one remakes or continues.',
  }),
  planItemId: idSchema.optional(),
  providerOrgId: idSchema.optional(),
  externalProviderName: nameSchema.optional().meta({
    description: 'Replaces providerOrgId for a provider that has not joined.',
  }),
  tryInOfCaseId: idSchema.optional().meta({
    description:
      'The case that returns to its lab after a try-in, free of charge.',
  }),
  remakeOfCaseId: idSchema.optional(),
  remakeCostBearer: remakeCostBearerSchema.optional(),
  expectedPrice: amountInputSchema.nullish().meta({
    description:
      'The price that the user saw, or null for none. It never sets the price: the request gets 409 when the two differ.',
  }),
  priceRequestId: idSchema.optional().meta({
    description:
      'An accepted quote of the provider. Its first case is charged its price, and the others nothing.',
  }),
});

export const labCaseChangesSchema = createChangesSchema(
  prescriptionSchema.extend({
    externalProviderName: nameSchema,
    patientName: customerPatientNameSchema,
    dentistUserId: idSchema.nullable(),
    technicianUserId: idSchema.nullable(),
    remakeCostBearer: remakeCostBearerSchema,
    status: stepSchema,
    price: amountInputSchema.nullable(),
  }),
);

export const commentInputSchema = z.object({
  text: createTextSchema(2000).optional(),
  attachmentFileIds: fileIdsSchema.optional(),
});

export const commentChangesSchema = createChangesSchema(commentInputSchema);

export const labCaseMoveSchema = z.object({
  status: stepSchema,
  cases: z
    .array(z.object({ id: idSchema, version: seenVersionSchema }))
    .min(1)
    .max(100),
});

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

export type LabCaseKind = z.output<typeof labCaseKindSchema>;
export type LabCaseStep = z.output<typeof stepSchema>;
export type LabCaseStatus = z.output<typeof labCaseStatusSchema>;
export type LabCaseEventType = z.output<typeof eventTypeSchema>;
export type LabCase = WithoutActions<typeof labCaseSchema>;
export type LabCaseDetail = WithoutActions<typeof labCaseDetailSchema>;
export type LabCaseEvent = z.output<typeof eventSchema>;
export type LabCaseComment = z.output<typeof commentSchema>;
export type LabCaseCounts = z.output<typeof labCaseCountsSchema>;
export type ExternalProvider = z.output<typeof externalProviderSchema>;
export type NewLabCase = z.output<typeof newLabCaseSchema>;
export type LabCaseChanges = z.output<typeof labCaseChangesSchema>;
export type CommentInput = z.output<typeof commentInputSchema>;
export type CommentChanges = z.output<typeof commentChangesSchema>;
export type LabCaseMove = z.output<typeof labCaseMoveSchema>;
export type RemakeCostBearer = z.output<typeof remakeCostBearerSchema>;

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

/** The free-text names of a provider and a patient that have no record. */
export interface TypedCaseNames {
  externalProviderName: string | null;
  customerPatientName: string | null;
}

export type CaseParties = TypedCaseNames &
  Pick<
    LabCase,
    | 'clinicId'
    | 'customerId'
    | 'providerOrgId'
    | 'patientId'
    | 'currency'
    | 'fractionDigits'
  >;

export type UnpricedCaseValues = Prescription &
  CaseParties &
  Pick<
    LabCase,
    | 'kind'
    | 'dentistUserId'
    | 'planItemId'
    | 'tryInOfCaseId'
    | 'remakeOfCaseId'
    | 'remakeCostBearer'
    | 'priceRequestId'
  >;

export type CasePricing = Pick<
  LabCase,
  'price' | 'hasQuotePrice' | 'hasListPrice'
>;

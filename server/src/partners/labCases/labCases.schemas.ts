import { z } from 'zod';
import {
  createActionsSchema,
  type WithoutActions,
} from '../../http/allowedActions.js';
import { versionSchema } from '../../http/versions.js';
import { fileSummarySchema } from '../../platform/index.js';
import {
  amountSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../../shared/schemas.js';
import {
  materialSchema,
  studyTypeSchema,
  workTypeSchema,
} from '../casePrices/work.schemas.js';

export const labCaseKindSchema = z
  .enum(['lab_case', 'imaging_referral'])
  .meta({ id: 'LabCaseKind' });

export const labCaseStepSchema = z
  .enum(['received', 'in_work', 'ready', 'delivered'])
  .meta({ id: 'LabCaseStep' });

export const labCaseStatusSchema = z
  .enum([...labCaseStepSchema.options, 'cancelled'])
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

export const remakeCostBearerSchema = z.enum(['provider', 'clinic']).meta({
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

export type LabCaseKind = z.output<typeof labCaseKindSchema>;
export type LabCaseStep = z.output<typeof labCaseStepSchema>;
export type LabCaseStatus = z.output<typeof labCaseStatusSchema>;
export type LabCaseEventType = z.output<typeof eventTypeSchema>;
export type LabCase = WithoutActions<typeof labCaseSchema>;
export type LabCaseDetail = WithoutActions<typeof labCaseDetailSchema>;
export type LabCaseEvent = z.output<typeof eventSchema>;
export type LabCaseComment = z.output<typeof commentSchema>;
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

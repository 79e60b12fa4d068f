import { z } from 'zod';
import { createChangesSchema, seenVersionSchema } from '../../http/versions.js';
import { fileIdsSchema } from '../../platform/index.js';
import {
  amountInputSchema,
  createTextSchema,
  idSchema,
  nameSchema,
} from '../../shared/schemas.js';
import {
  labCaseKindSchema,
  labCaseStepSchema,
  remakeCostBearerSchema,
} from './labCases.schemas.js';
import { prescriptionSchema } from './prescription.schemas.js';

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
    status: labCaseStepSchema,
    price: amountInputSchema.nullable(),
  }),
);

export const commentInputSchema = z.object({
  text: createTextSchema(2000).optional(),
  attachmentFileIds: fileIdsSchema.optional(),
});

export const commentChangesSchema = createChangesSchema(commentInputSchema);

export const labCaseMoveSchema = z.object({
  status: labCaseStepSchema,
  cases: z
    .array(z.object({ id: idSchema, version: seenVersionSchema }))
    .min(1)
    .max(100),
});

export type NewLabCase = z.output<typeof newLabCaseSchema>;
export type LabCaseChanges = z.output<typeof labCaseChangesSchema>;
export type CommentInput = z.output<typeof commentInputSchema>;
export type CommentChanges = z.output<typeof commentChangesSchema>;
export type LabCaseMove = z.output<typeof labCaseMoveSchema>;

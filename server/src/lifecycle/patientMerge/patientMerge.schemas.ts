import { z } from 'zod';
import { decisionSchema, seenVersionSchema } from '../../http/versions.js';
import { idSchema } from '../../shared/schemas.js';

export const mergeInputSchema = decisionSchema.extend({
  duplicatePatientId: idSchema,
  duplicateVersion: seenVersionSchema,
  retainedLinkIds: z
    .array(idSchema)
    .max(10)
    .optional()
    .meta({ description: 'Every other link of the two patients ends.' }),
});

export type MergeInput = z.output<typeof mergeInputSchema>;

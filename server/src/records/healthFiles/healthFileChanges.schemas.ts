import { z } from 'zod';
import { createRequiredTextSchema } from '../../shared/schemas.js';
import { versionInputSchema } from '../patients/revisions.js';

const entriesSchema = z
  .array(createRequiredTextSchema(200))
  .max(50)
  .overwrite(entries => [...new Set(entries)]);

export const healthFileChangesSchema = z.object({
  version: versionInputSchema,
  allergies: entriesSchema.nullish(),
  conditions: entriesSchema.optional(),
  medications: entriesSchema.optional(),
});

export type HealthFileChanges = z.output<typeof healthFileChangesSchema>;

import { z } from 'zod';
import { fileSummarySchema } from '../../platform/index.js';
import {
  createRequiredTextSchema,
  idSchema,
  instantSchema,
} from '../../shared/schemas.js';
import { allergiesSchema } from '../patients/patients.schemas.js';
import { revisionSchema, versionInputSchema } from '../patients/revisions.js';

export const healthFileSchema = revisionSchema
  .extend({
    patientId: idSchema,
    allergies: allergiesSchema,
    conditions: z.array(z.string()),
    medications: z.array(z.string()),
    files: z.array(fileSummarySchema).meta({ description: 'Latest first.' }),
  })
  .meta({ id: 'HealthFile' });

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

export const offlineReadSchema = z.object({ readAt: instantSchema });

export type HealthFile = z.output<typeof healthFileSchema>;
export type HealthFileChanges = z.output<typeof healthFileChangesSchema>;

import { z } from 'zod';
import { fileSummarySchema } from '../../platform/index.js';
import { idSchema, instantSchema } from '../../shared/schemas.js';
import { allergiesSchema } from '../patients/patients.schemas.js';
import { revisionSchema } from '../patients/revisions.js';

export const healthFileSchema = revisionSchema
  .extend({
    patientId: idSchema,
    allergies: allergiesSchema,
    conditions: z.array(z.string()),
    medications: z.array(z.string()),
    files: z.array(fileSummarySchema).meta({ description: 'Latest first.' }),
  })
  .meta({ id: 'HealthFile' });

export const offlineReadSchema = z.object({ readAt: instantSchema });

export type HealthFile = z.output<typeof healthFileSchema>;

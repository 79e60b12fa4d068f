import { z } from 'zod';
import { fileIdsSchema } from '../../platform/index.js';
import { toothSchema } from '../../records/index.js';
import { createTextSchema, dateSchema } from '../../shared/schemas.js';
import {
  materialSchema,
  MAX_CASE_TOOTH_COUNT,
  studyTypeSchema,
  workTypeSchema,
} from '../casePrices/work.schemas.js';

export const prescriptionSchema = z.object({
  workType: workTypeSchema.nullish(),
  teeth: z.array(toothSchema).max(MAX_CASE_TOOTH_COUNT).optional(),
  shade: createTextSchema(20).nullish(),
  material: materialSchema.nullish(),
  studyType: studyTypeSchema.nullish(),
  region: createTextSchema(120).nullish(),
  instructions: createTextSchema(4000).optional(),
  dueDate: dateSchema,
  attachmentFileIds: fileIdsSchema.optional(),
});

export type PrescriptionInput = z.output<typeof prescriptionSchema>;

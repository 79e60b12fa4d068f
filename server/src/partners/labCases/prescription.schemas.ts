import { z } from 'zod';
import { fileIdsSchema } from '../../platform/index.js';
import { toothSchema } from '../../records/index.js';
import { createTextSchema, dateSchema } from '../../shared/schemas.js';

/** 32 permanent and 20 primary teeth. */
const TOOTH_COUNT = 52;

export const workTypeSchema = z
  .enum([
    'crown',
    'bridge',
    'veneer',
    'inlay',
    'post_and_core',
    'implant_crown',
    'full_denture',
    'partial_denture',
    'night_guard',
    'retainer',
    'aligners',
    'surgical_guide',
    'repair',
  ])
  .meta({ id: 'LabWorkType' });

export const materialSchema = z
  .enum([
    'zirconia',
    'lithium_disilicate',
    'porcelain_fused_to_metal',
    'metal',
    'composite',
    'pmma',
    'acrylic',
    'flexible',
    'cobalt_chrome',
  ])
  .meta({ id: 'LabMaterial' });

export const studyTypeSchema = z
  .enum([
    'panoramic',
    'cbct',
    'cephalometric',
    'periapical',
    'bitewing',
    'tmj',
    'intraoral_scan',
    'photographs',
  ])
  .meta({ id: 'ImagingStudyType' });

export const prescriptionSchema = z.object({
  workType: workTypeSchema.nullish(),
  teeth: z.array(toothSchema).max(TOOTH_COUNT).optional(),
  shade: createTextSchema(20).nullish(),
  material: materialSchema.nullish(),
  studyType: studyTypeSchema.nullish(),
  region: createTextSchema(120).nullish(),
  instructions: createTextSchema(4000).optional(),
  dueDate: dateSchema,
  attachmentFileIds: fileIdsSchema.optional(),
});

export type PrescriptionInput = z.output<typeof prescriptionSchema>;

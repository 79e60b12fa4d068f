import { z } from 'zod';

/** 32 permanent and 20 primary teeth. */
export const MAX_CASE_TOOTH_COUNT = 52;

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

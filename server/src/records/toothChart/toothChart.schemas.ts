import { z } from 'zod';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import { dateSchema, idSchema } from '../../shared/schemas.js';
import { surfacesSchema, toothSchema } from '../plans/teeth.js';

const findingTypeSchema = z
  .enum([
    'missing',
    'filling',
    'crown',
    'bridge',
    'implant',
    'root_filling',
    'decay',
  ])
  .meta({ id: 'ToothFindingType' });

export const toothFindingSchema = z
  .object({
    id: idSchema,
    patientId: idSchema,
    tooth: toothSchema,
    type: findingTypeSchema,
    surfaces: surfacesSchema,
    date: dateSchema,
    version: versionSchema,
  })
  .meta({ id: 'ToothFinding' });

export const newToothFindingSchema = z.object({
  tooth: toothSchema,
  type: findingTypeSchema,
  surfaces: surfacesSchema
    .optional()
    .meta({ description: 'Only for a filling or decay.' }),
  date: dateSchema
    .optional()
    .meta({ description: "The clinic's current date by default." }),
});

export const newToothFindingsSchema = z.object({
  items: z.array(newToothFindingSchema).min(1).max(100),
});

export const toothFindingChangesSchema = createChangesSchema(
  newToothFindingSchema,
);

export const toothFindingParamsSchema = z.object({
  id: idSchema,
  findingId: idSchema,
});

const toothMarkSchema = z
  .object({
    tooth: toothSchema,
    type: z.enum([...findingTypeSchema.options, 'extraction', 'other']).meta({
      id: 'ToothMarkType',
      description:
        'A plan item without a mark is `other`, and a done extraction is `missing`.',
    }),
    state: z
      .enum(['existing', 'planned', 'done'])
      .meta({ id: 'ToothMarkState' }),
    surfaces: surfacesSchema,
  })
  .meta({ id: 'ToothMark' });

export const toothChartSchema = z
  .object({
    marks: z
      .array(toothMarkSchema)
      .meta({ description: 'Oldest first, and planned work last.' }),
  })
  .meta({ id: 'ToothChart' });

export type ToothFinding = z.output<typeof toothFindingSchema>;
export type NewToothFinding = z.output<typeof newToothFindingSchema>;
export type ToothFindingValues = Required<NewToothFinding>;
export type ToothFindingChanges = z.output<typeof toothFindingChangesSchema>;
export type ToothMark = z.output<typeof toothMarkSchema>;
export type ToothChart = z.output<typeof toothChartSchema>;

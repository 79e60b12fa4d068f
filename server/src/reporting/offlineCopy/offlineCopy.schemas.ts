import { z } from 'zod';
import {
  healthFileSchema,
  patientDetailSchema,
  planItemSchema,
  toothChartSchema,
  toothFindingSchema,
} from '../../records/index.js';
import {
  appointmentDetailSchema,
  dayScheduleSchema,
  visitNoteSchema,
} from '../../scheduling/index.js';
import { dateSchema, idSchema } from '../../shared/schemas.js';

/** Parses a query parameter that lists its values with commas between them. */
function createListParamSchema(
  itemSchema: z.ZodType<string, string>,
  maxLength: number,
) {
  return z
    .string()
    .max(maxLength)
    .transform(text => text.split(',').filter(Boolean))
    .pipe(z.array(itemSchema))
    .optional();
}

const idListSchema = createListParamSchema(idSchema, 2000);

export const offlineDaysQuerySchema = z.object({
  startDate: dateSchema.meta({ description: 'The first of the 8 days.' }),
  digests: createListParamSchema(
    z.string().regex(/^[\w-]+:[\w-]+$/),
    4000,
  ).meta({
    description:
      'The parts that the client has, as key:digest, separated by commas.',
  }),
});

export const offlinePatientsQuerySchema = offlineDaysQuerySchema.extend({
  openedPatientIds: idListSchema.meta({
    description:
      'Patients to include although they are not booked, separated by commas.',
  }),
  changedIds: idListSchema.meta({
    description:
      'Every id that the change feed has reported since the last request, separated by commas. Other parts may be left uncompared.',
  }),
});

function createPartChangesSchema<Content extends z.ZodType>(
  contentSchema: Content,
  keyDescription: string,
) {
  return z.object({
    changedParts: z.array(
      z.object({
        key: z.string().meta({ description: keyDescription }),
        digest: z.string(),
        content: contentSchema,
      }),
    ),
    removedKeys: z.array(z.string()),
  });
}

const offlinePatientSchema = z
  .object({
    patient: patientDetailSchema,
    healthFile: healthFileSchema,
    planItems: z.array(planItemSchema),
    toothFindings: z.array(toothFindingSchema),
    toothChart: toothChartSchema,
    visits: z
      .array(
        z.object({
          appointment: appointmentDetailSchema,
          note: visitNoteSchema,
        }),
      )
      .meta({
        description:
          'Latest first: all from startDate on, and the 30 before it.',
      }),
    hasEarlierVisits: z.boolean(),
  })
  .meta({ id: 'OfflinePatient' });

export const offlineDaysSchema = createPartChangesSchema(
  dayScheduleSchema,
  'The date.',
);

export const offlinePatientsSchema = createPartChangesSchema(
  z.array(offlinePatientSchema),
  "The first two characters of its patients' ids.",
);

export type OfflineDaysQuery = z.output<typeof offlineDaysQuerySchema>;
export type OfflinePatientsQuery = z.output<typeof offlinePatientsQuerySchema>;
export type OfflinePatient = z.output<typeof offlinePatientSchema>;

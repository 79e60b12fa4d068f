import { z } from 'zod';
import { idSchema } from '../../shared/schemas.js';
import {
  formerFileNumbersSchema,
  patientSchema,
} from '../patients/patients.schemas.js';

const MAX_PAGE_SIZE = 5000;

export const directoryPatientSchema = patientSchema
  .extend({
    formerFileNumbers: formerFileNumbersSchema,
    nationalPhone: z.string().nullable().meta({
      description:
        'The digits of phone as dialled inside its country, which a search also matches.',
    }),
  })
  .meta({ id: 'DirectoryPatient' });

export const directoryQuerySchema = z.object({
  cursor: z.string().max(8000).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(MAX_PAGE_SIZE),
});

export const directoryPageSchema = z
  .object({
    isReset: z.boolean().meta({
      description:
        'The cursor is missing or unusable, so a full download starts with this page. Discard the stored patients.',
    }),
    patients: z.array(directoryPatientSchema).meta({
      description:
        'The new and changed patients by id, archived ones included.',
    }),
    deletedIds: z.array(idSchema),
    cursor: z.string().meta({
      description: 'Continues after this page. It does not expire.',
    }),
    hasNextPage: z.boolean(),
  })
  .meta({ id: 'DirectoryPage' });

export type DirectoryPatient = z.output<typeof directoryPatientSchema>;
export type DirectoryQuery = z.output<typeof directoryQuerySchema>;
export type DirectoryPage = z.output<typeof directoryPageSchema>;

import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  nameSchema,
  phoneInputSchema,
  searchQuerySchema,
} from '../../shared/schemas.js';

export const patientSchema = z
  .object({
    id: idSchema,
    clinicId: idSchema,
    name: z.string(),
    phone: z.string().nullable(),
    birthDate: dateSchema.nullable(),
    fileNumber: z.string().nullable(),
  })
  .meta({ id: 'Patient' });

export const newPatientSchema = z.object({
  name: nameSchema,
  phone: phoneInputSchema.nullish(),
  birthDate: dateSchema.nullish(),
  fileNumber: createTextSchema(40).nullish(),
});

export const patientChangesSchema = newPatientSchema.partial();

export const patientQuerySchema = pageQuerySchema.extend({
  query: searchQuerySchema.optional(),
});

export const duplicateQuerySchema = z.object({
  name: nameSchema,
  phone: phoneInputSchema.optional(),
  birthDate: dateSchema.optional(),
});

export type Patient = z.output<typeof patientSchema>;
export type PatientValues = Pick<
  Patient,
  'name' | 'phone' | 'birthDate' | 'fileNumber'
>;
export type NewPatient = z.output<typeof newPatientSchema>;
export type PatientChanges = z.output<typeof patientChangesSchema>;
export type PatientQuery = z.output<typeof patientQuerySchema>;

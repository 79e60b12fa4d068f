import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import {
  amountSchema,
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
    archived: z.boolean(),
    version: versionSchema,
  })
  .meta({ id: 'Patient' });

export const listedPatientSchema = patientSchema
  .extend({
    amountDue: amountSchema.optional().meta({
      description:
        'Omitted when nothing is due, and without the permission money.manage.',
    }),
  })
  .meta({ id: 'ListedPatient' });

export const allergiesSchema = z.array(z.string()).nullable().meta({
  description:
    'Null until the patient has been asked; empty when none are known.',
});

export const patientDetailSchema = patientSchema
  .extend({
    allergies: allergiesSchema,
    balance: amountSchema.nullable().meta({
      description:
        'Negative for credit. Null without the permission money.manage.',
    }),
  })
  .meta({ id: 'PatientDetail' });

export const newPatientSchema = z.object({
  name: nameSchema,
  phone: phoneInputSchema.nullish(),
  birthDate: dateSchema.nullish(),
  fileNumber: createTextSchema(40).nullish(),
});

export const patientChangesSchema = createChangesSchema(
  newPatientSchema.extend({ archived: z.boolean() }),
);

export const patientQuerySchema = pageQuerySchema.extend({
  query: searchQuerySchema.optional(),
  status: z.enum(['active', 'archived']).default('active'),
});

export const duplicateQuerySchema = z.object({
  name: nameSchema,
  phone: phoneInputSchema.optional(),
  birthDate: dateSchema.optional(),
});

export type Patient = z.output<typeof patientSchema>;
export type ListedPatient = z.output<typeof listedPatientSchema>;
export type PatientKey = Pick<Patient, 'id' | 'clinicId'>;
export type PatientDetail = z.output<typeof patientDetailSchema>;
export type PatientValues = Pick<
  Patient,
  'name' | 'phone' | 'birthDate' | 'fileNumber'
>;
export type NewPatient = z.output<typeof newPatientSchema>;
export type PatientChanges = z.output<typeof patientChangesSchema>;
export type PatientQuery = z.output<typeof patientQuerySchema>;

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

export const sexSchema = z.enum(['female', 'male']).meta({ id: 'Sex' });

/** The fields that the patient directory omits. */
export const personalDetailsSchema = z.object({
  age: z.int().nullable().meta({
    description: 'In whole years. It is approximate when birthDate is null.',
  }),
  sex: sexSchema.nullable(),
  address: z.string().nullable(),
  nationalId: z.string().nullable(),
  note: z.string().nullable(),
});

export const patientRecordSchema = patientSchema
  .extend(personalDetailsSchema.shape)
  .meta({ id: 'PatientRecord' });

export const listedPatientSchema = patientSchema
  .extend({
    ...personalDetailsSchema.partial().shape,
    amountDue: amountSchema.nullish().meta({
      description:
        'Null when nothing is due. Omitted without the permission money.manage.',
    }),
  })
  .meta({ id: 'ListedPatient' });

export const allergiesSchema = z.array(z.string()).nullable().meta({
  description:
    'Null until the patient has been asked; empty when none are known.',
});

export const formerFileNumbersSchema = z.array(z.string()).nullish().meta({
  description: 'The numbers of the files that were merged into this one.',
});

export const patientDetailSchema = patientRecordSchema
  .extend({
    formerFileNumbers: formerFileNumbersSchema,
    allergies: allergiesSchema,
    conditions: z.array(z.string()),
    medications: z.array(z.string()),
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
  age: z.int().min(0).max(120).nullish().meta({
    description: 'In place of birthDate. It increases each year.',
  }),
  fileNumber: createTextSchema(40).nullish(),
  sex: sexSchema.nullish(),
  address: createTextSchema(300).nullish(),
  nationalId: createTextSchema(40).nullish(),
  note: createTextSchema(2000).nullish(),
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

export const nextFileNumberSchema = z.object({
  fileNumber: z
    .string()
    .nullable()
    .meta({ description: 'Null until the clinic has numbered a file.' }),
});

export type Patient = z.output<typeof patientSchema>;
export type ListedPatient = z.output<typeof listedPatientSchema>;
export type PatientKey = Pick<Patient, 'id' | 'clinicId'>;
export type PatientDetail = z.output<typeof patientDetailSchema>;
export type PatientRecord = z.output<typeof patientRecordSchema>;
/** A patient's editable columns, which hold an estimated birth date in place of an age. */
export type PatientValues = Omit<
  PatientRecord,
  'id' | 'clinicId' | 'age' | 'version'
> & { estimatedBirthDate: string | null };
export type NewPatient = z.output<typeof newPatientSchema>;
export type PatientChanges = z.output<typeof patientChangesSchema>;
export type PatientQuery = z.output<typeof patientQuerySchema>;

import { z } from 'zod';
import { organisationSchema } from '../../accounts/index.js';
import { createPageSchema } from '../../http/pagination.js';
import {
  createRequiredTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from '../../shared/schemas.js';
import {
  familyMemberSchema,
  newDependantSchema,
} from '../dependants/dependants.schemas.js';

/** The fields of a clinic that its patients can read, whether or not it is published. */
export const patientClinicSchema = organisationSchema
  .pick({
    id: true,
    name: true,
    city: true,
    address: true,
    lat: true,
    lng: true,
    phone: true,
    timeZone: true,
    currency: true,
    fractionDigits: true,
  })
  .meta({ id: 'PatientClinic' });

export const patientLinkSchema = familyMemberSchema
  .extend({
    id: idSchema,
    clinic: patientClinicSchema,
    patientId: idSchema,
    patientName: z.string(),
  })
  .meta({ id: 'PatientLink' });

export const linkCredentialsSchema = z.object({
  code: createRequiredTextSchema(40),
  birthDate: dateSchema,
});

export const newPatientLinkSchema = linkCredentialsSchema.extend({
  dependantId: idSchema.nullish(),
  relation: newDependantSchema.shape.relation.optional().meta({
    description:
      "Without dependantId: adds the record's patient as a dependant with this relation, and links that dependant.",
  }),
});

export const linkPreviewSchema = z
  .object({
    patientName: z.string(),
    clinicName: z.string(),
    hasUserName: z
      .boolean()
      .meta({ description: "Whether the record has the user's first name." }),
    dependantId: idSchema.nullable().meta({
      description:
        "The user's dependant who has the record's first name and birth date.",
    }),
  })
  .meta({ id: 'PatientLinkPreview' });

const linkedAccountSchema = z
  .object({
    id: idSchema.meta({ description: 'The id of the link.' }),
    displayName: z.string(),
    destination: z.string().meta({
      description: "The account's phone number, or else its email address.",
    }),
    relation: z.string().nullable().meta({
      description:
        "The patient's relation to a guardian; null for the patient's own account.",
    }),
    createdAt: instantSchema,
  })
  .meta({ id: 'LinkedAccount' });

export const linkedAccountListSchema = createPageSchema(linkedAccountSchema)
  .extend({ unusedCodeCount: z.int() })
  .meta({ id: 'LinkedAccountList' });

export const linkedAccountParamsSchema = idParamsSchema.extend({
  linkId: idSchema,
});

export const linkCodeSchema = z
  .object({ code: z.string(), expiresAt: instantSchema })
  .meta({ id: 'PatientLinkCode' });

export type PatientClinic = z.output<typeof patientClinicSchema>;
export type PatientLink = z.output<typeof patientLinkSchema>;
export type LinkCredentials = z.output<typeof linkCredentialsSchema>;
export type LinkPreview = z.output<typeof linkPreviewSchema>;
export type NewPatientLink = z.output<typeof newPatientLinkSchema>;
export type LinkedAccount = z.output<typeof linkedAccountSchema>;
export type LinkedAccountList = z.output<typeof linkedAccountListSchema>;
export type LinkCode = z.output<typeof linkCodeSchema>;

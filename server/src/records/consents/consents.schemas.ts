import { z } from 'zod';
import { seenVersionSchema } from '../../http/versions.js';
import {
  idSchema,
  instantSchema,
  localeSchema,
  nameSchema,
} from '../../shared/schemas.js';

const signerRoleSchema = z
  .enum(['patient', 'guardian'])
  .meta({ id: 'SignerRole' });

const SIGNATURE_PATTERN =
  /^(M[1-5]?\d?\d [12]?\d?\d(L[1-5]?\d?\d [12]?\d?\d)+)+$/;

const signatureSchema = z
  .string()
  .max(40_000, { abort: true })
  .refine(
    path => SIGNATURE_PATTERN.test(path),
    'must be strokes such as M10 20L30 40, with x below 600 and y below 300',
  )
  .meta({
    description:
      'SVG path data in a box of 600 by 300, with integer coordinates and only the commands M and L.',
  });

export const consentSchema = z
  .object({
    id: idSchema,
    patientId: idSchema,
    title: z.string(),
    signerName: z.string(),
    signerRole: signerRoleSchema,
    signedAt: instantSchema,
  })
  .meta({ id: 'Consent' });

export const consentDetailSchema = consentSchema
  .extend({ text: z.string(), signature: signatureSchema })
  .meta({ id: 'ConsentDetail' });

export const newConsentSchema = z.object({
  templateId: idSchema,
  version: seenVersionSchema.meta({
    description:
      'The version of the template that the signer read. A stale one gets 409 `stale_version`.',
  }),
  signerName: nameSchema,
  signerRole: signerRoleSchema,
  signature: signatureSchema,
  locale: localeSchema
    .default('en')
    .meta({ description: "The language of the PDF's labels." }),
});

export const consentParamsSchema = z.object({
  id: idSchema,
  consentId: idSchema,
});

export type Consent = z.output<typeof consentSchema>;
export type ConsentDetail = z.output<typeof consentDetailSchema>;
export type ConsentValues = Omit<ConsentDetail, 'id' | 'patientId'>;
export type NewConsent = z.output<typeof newConsentSchema>;

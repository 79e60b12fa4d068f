import { z } from 'zod';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import { createRequiredTextSchema, idSchema } from '../../shared/schemas.js';

export const consentTemplateSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    text: z.string(),
    version: versionSchema,
  })
  .meta({ id: 'ConsentTemplate' });

export const newConsentTemplateSchema = z.object({
  title: createRequiredTextSchema(120),
  text: createRequiredTextSchema(10_000),
});

export const consentTemplateChangesSchema = createChangesSchema(
  newConsentTemplateSchema,
);

export type ConsentTemplate = z.output<typeof consentTemplateSchema>;
export type NewConsentTemplate = z.output<typeof newConsentTemplateSchema>;
export type ConsentTemplateChanges = z.output<
  typeof consentTemplateChangesSchema
>;

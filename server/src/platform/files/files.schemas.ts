import { z } from 'zod';
import { idSchema } from '../../shared/schemas.js';

const MAX_ATTACHMENT_COUNT = 20;

export const fileSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    contentType: z.string(),
    size: z.int().meta({ description: 'In bytes.' }),
    isImage: z.boolean().meta({
      description: 'Whether the thumbnail and photo variants exist.',
    }),
  })
  .meta({ id: 'FileSummary' });

/** The ids of the files that one request attaches, without duplicates. */
export const fileIdsSchema = z
  .array(idSchema)
  .max(MAX_ATTACHMENT_COUNT)
  .overwrite(ids => [...new Set(ids)]);

export const fileReferenceSchema = z.object({ fileId: idSchema });

/** The path parameters of a file of the record `id`. */
export const fileParamsSchema = z.object({ id: idSchema, fileId: idSchema });

const fileVariantSchema = z
  .enum(['original', 'photo', 'thumbnail'])
  .meta({ id: 'FileVariant' });

export const fileQuerySchema = z.object({
  variant: fileVariantSchema.default('original'),
});

/** The query of a public photo. It excludes the original, whose metadata can contain a location. */
export const photoQuerySchema = z.object({
  variant: z.enum(['photo', 'thumbnail']).default('photo'),
});

export type FileSummary = z.output<typeof fileSummarySchema>;
export type FileVariant = z.output<typeof fileVariantSchema>;

export type FileOwner =
  | { organisationId: string; userId?: never }
  | { userId: string; organisationId?: never };

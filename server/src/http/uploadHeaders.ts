import { z } from 'zod';

export const RAW_UPLOAD_TYPE = 'application/octet-stream';

/** Describes a file that is the whole request body. A multipart form needs neither header. */
export const uploadHeaderSchema = z.object({
  'File-Name': z
    .string()
    .max(4000)
    .optional()
    .meta({
      description: `The percent-encoded name of an \`${RAW_UPLOAD_TYPE}\` body.`,
    }),
  'File-Size': z
    .string()
    .max(15)
    .regex(/^\d+$/)
    .transform(Number)
    .optional()
    .meta({
      description:
        'The size in bytes, which a chunked body cannot declare otherwise. A shorter body is refused.',
    }),
});

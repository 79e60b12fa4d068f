import { z } from 'zod';

// Far above the upload limits, so that a file that is too large gets their 413 instead of a 422.
const MAX_DECLARED_SIZE = 2 ** 31 - 1;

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
  'File-Size': z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_DECLARED_SIZE)
    .optional()
    .meta({
      description:
        'The size in bytes, which a chunked body cannot declare otherwise. A shorter body is refused.',
    }),
});

import { z } from 'zod';
import { localeSchema } from '../../shared/schemas.js';

export const invoicePdfQuerySchema = z.object({
  locale: localeSchema.default('en'),
});

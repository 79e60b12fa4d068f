import { z } from 'zod';
import { localeSchema } from '../../shared/schemas.js';

export const pdfQuerySchema = z.object({ locale: localeSchema.default('en') });

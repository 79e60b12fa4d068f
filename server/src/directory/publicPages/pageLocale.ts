import type { Request } from 'express';
import { z } from 'zod';
import { localeSchema, type Locale } from '../../shared/schemas.js';

// Any text is accepted, so that an unknown language gets a page instead of a 422.
export const languageQuerySchema = z.object({
  lang: z.string().max(500).optional().meta({ description: '`en` or `ar`.' }),
});

/** Chooses a language by the Accept-Language header. */
export function negotiateLocale(
  request: Request,
  defaultLocale: Locale,
): Locale {
  const locale = request.acceptsLanguages(
    defaultLocale,
    ...localeSchema.options,
  );
  return localeSchema.safeParse(locale).data ?? defaultLocale;
}

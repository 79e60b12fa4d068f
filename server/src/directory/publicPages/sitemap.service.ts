import type { Context } from '../../context.js';
import type { BinaryResponse } from '../../http/BinaryResponse.js';
import { getPageUrl } from '../dentistProfiles/dentistProfiles.service.js';
import { createSitemapResponse } from './pageResponses.js';
import {
  countPublishedProfiles,
  listVisibleSlugs,
} from './sitemap.repository.js';

// Equals the API's maximum page size, to bound the work of an unauthenticated request.
const PART_SIZE = 100;

export async function getSitemapPart(
  context: Context,
  partNumber: number,
): Promise<BinaryResponse> {
  const slugs = await listVisibleSlugs(context.db, {
    offset: (partNumber - 1) * PART_SIZE,
    limit: PART_SIZE,
  });
  return createSitemapResponse(
    'sitemap',
    slugs.map(slug => getPageUrl(context, slug)),
  );
}

/** Returns the only part, or a sitemap index when there are several. */
export async function getSitemap(context: Context): Promise<BinaryResponse> {
  const partCount = Math.ceil(
    (await countPublishedProfiles(context.db)) / PART_SIZE,
  );
  if (partCount <= 1) {
    return getSitemapPart(context, 1);
  }
  const { PUBLIC_URL } = context.dependencies.config;
  const partUrls = Array.from(
    { length: partCount },
    (_, index) => `${PUBLIC_URL}/sitemap.xml?part=${index + 1}`,
  );
  return createSitemapResponse('sitemapIndex', partUrls);
}

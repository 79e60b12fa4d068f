import type { UserContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import { getPageUrl } from '../dentistProfiles/dentistProfiles.service.js';
import type { ListingDetail } from './explore.schemas.js';
import { findListing, listListingDentists } from './listings.repository.js';

export async function getListing(
  context: UserContext,
  id: string,
): Promise<ListingDetail> {
  const { db } = context;
  const listing = requireFound(await findListing(db, id), 'organisation');
  const dentists = await listListingDentists(db, id);
  return {
    ...listing,
    dentists: dentists.map(dentist => ({
      ...dentist,
      url: getPageUrl(context, dentist.slug),
    })),
  };
}

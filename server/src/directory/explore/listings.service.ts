import type { UserContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import { mapPage, type Page } from '../../http/pagination.js';
import { loadOpeningHours } from '../../scheduling/index.js';
import { getPageUrl } from '../dentistProfiles/dentistProfiles.service.js';
import type {
  Listing,
  ListingDetail,
  ListingQuery,
} from './explore.schemas.js';
import * as repository from './listings.repository.js';

export async function listExploreListings(
  context: UserContext,
  query: ListingQuery,
): Promise<Page<Listing>> {
  const page = await repository.listListings(context.db, context.userId, query);
  const hours = await loadOpeningHours(
    context,
    page.items.map(listing => listing.id),
  );
  return mapPage(page, listing => ({
    ...listing,
    isOpen: hours.get(listing.id)?.isOpen ?? null,
  }));
}

export async function getListing(
  context: UserContext,
  id: string,
): Promise<ListingDetail> {
  const { db } = context;
  const listing = requireFound(
    await repository.findListing(db, id),
    'organisation',
  );
  const dentists = await repository.listListingDentists(db, id);
  const hours = await loadOpeningHours(context, [id]);
  return {
    ...listing,
    ...(hours.get(id) ?? { shifts: [], isOpen: null }),
    dentists: dentists.map(dentist => ({
      ...dentist,
      url: getPageUrl(context, dentist.slug),
    })),
  };
}

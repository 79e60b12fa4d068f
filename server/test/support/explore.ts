import { createTestOrganisation } from './accounts.js';
import { queryDatabase } from './server.js';

export const CAIRO = { lat: 30.0444, lng: 31.2357 };
export const GIZA = { lat: 30.0131, lng: 31.2089 };
export const ALEXANDRIA = { lat: 31.2001, lng: 29.9187 };

export function createListedOrganisation(name, fields = {}) {
  return createTestOrganisation({ name, published: true, ...fields });
}

/** Explore spans all organisations, so each of its tests starts by hiding those of the previous one. */
export function unpublishAllOrganisations() {
  return queryDatabase('UPDATE organisations SET published = false');
}

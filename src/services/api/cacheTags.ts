import { api } from './generated';

/**
 * Makes every write refetch the queries in use and drop the others. Most records
 * show on several screens, and one tag cannot leave any of them stale.
 */
export function registerCacheTags(): void {
  // A query reads only providesTags, and a mutation only invalidatesTags.
  const tags = {
    providesTags: ['ServerData'],
    invalidatesTags: ['ServerData'],
  };
  api.enhanceEndpoints({
    endpoints: Object.fromEntries(
      Object.keys(api.endpoints).map(name => [name, tags]),
    ),
  });
}

export function refreshServerData() {
  return api.util.invalidateTags(['ServerData']);
}

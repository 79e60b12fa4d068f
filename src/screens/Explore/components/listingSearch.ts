import type { OrganisationType } from '../../../services/api/generated';
import type { Coordinates } from '../../../services/device/location';

/** What the list and the map show. */
export interface ListingSearch {
  filters: {
    country: string;
    type: OrganisationType | undefined;
    query: string | undefined;
  };
  position: Coordinates | undefined;
}

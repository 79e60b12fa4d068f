import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView } from '../../../components/common';
import { getCountryName } from '../../../utils/regions';
import { ClusterMap } from './ClusterMap';
import type { ListingSearch } from './listingSearch';
import type { BoundsQuery } from './useMapBounds';

export function ListingMap({
  filters,
  position,
  boundsQuery,
}: ListingSearch & { boundsQuery: BoundsQuery }) {
  const { t } = useTranslation();

  return (
    <QueryView query={boundsQuery}>
      {({ bounds }) =>
        bounds ? (
          <ClusterMap filters={filters} position={position} bounds={bounds} />
        ) : (
          <EmptyState
            icon="map-outline"
            message={t('explore.noPins', {
              country: getCountryName(filters.country),
            })}
          />
        )
      }
    </QueryView>
  );
}

import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView } from '../../../components/common';
import { useGetExploreBoundsQuery } from '../../../services/api/generated';
import { getCountryName } from '../../../utils/regions';
import { ClusterMap } from './ClusterMap';
import type { ListingSearch } from './listingSearch';

export function ListingMap({ filters, position }: ListingSearch) {
  const { t } = useTranslation();
  const { country, query } = filters;
  // The type is left out, so that choosing one does not move the map.
  const boundsQuery = useGetExploreBoundsQuery({ country, query });
  // The previous bounds keep the map mounted while the next ones load.
  const currentData = boundsQuery.isFetching
    ? boundsQuery.data
    : boundsQuery.currentData;
  return (
    <QueryView query={{ ...boundsQuery, currentData }}>
      {({ bounds }) =>
        bounds ? (
          <ClusterMap filters={filters} position={position} bounds={bounds} />
        ) : (
          <EmptyState
            icon="map-outline"
            message={t('explore.noPins', { country: getCountryName(country) })}
          />
        )
      }
    </QueryView>
  );
}

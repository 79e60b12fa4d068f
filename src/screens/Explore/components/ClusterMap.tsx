import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common';
import { ClusterMarker } from '../../../components/Map/ClusterMarker';
import { useDevice } from '../../../contexts/DeviceContext';
import {
  useListExploreClustersQuery,
  type MapBounds,
  type MapCluster,
} from '../../../services/api/generated';
import { getErrorMessage } from '../../../services/axios/errorMessages';
import type { MapMarker } from '../../../services/device/mapView';
import { spacing } from '../../../styles';
import { ClusterCards } from './ClusterCards';
import type { ListingSearch } from './listingSearch';
import {
  getClusterRegion,
  getEnclosingRegion,
  getRegionBounds,
  isOneBuilding,
} from './mapRegions';

const DISTRICT_SPAN_DEGREES = 0.03;
const CITY_SPAN_DEGREES = 0.2;

interface ClusterMapProps extends ListingSearch {
  /** The bounds of every match in the country. */
  bounds: MapBounds;
}

export function ClusterMap({ filters, position, bounds }: ClusterMapProps) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const centre = filters.query ? undefined : position;
  const homeRegion = useMemo(
    () =>
      centre
        ? {
            ...centre,
            latDelta: CITY_SPAN_DEGREES,
            lngDelta: CITY_SPAN_DEGREES,
          }
        : getEnclosingRegion(bounds, DISTRICT_SPAN_DEGREES),
    [centre, bounds],
  );
  const [focusRegion, setFocusRegion] = useState(homeRegion);
  const [visibleRegion, setVisibleRegion] = useState(homeRegion);
  const [selectedCluster, setSelectedCluster] = useState<MapCluster>();
  const { data, currentData, error, refetch } = useListExploreClustersQuery({
    ...filters,
    ...getRegionBounds(visibleRegion),
  });
  const clusters = data?.items ?? [];

  useEffect(() => setFocusRegion(homeRegion), [homeRegion]);

  function buildMarker({
    id,
    name,
    lat,
    lng,
    organisationCount: count,
  }: MapCluster): MapMarker {
    const title = count > 1 ? t('explore.placeCount', { count }) : name;
    return {
      id,
      title,
      lat,
      lng,
      content: count > 1 ? <ClusterMarker count={count} /> : undefined,
      isSelected: id === selectedCluster?.id,
    };
  }

  function handleMarkerPress(id: string) {
    const cluster = clusters.find(item => item.id === id);
    if (cluster) {
      setSelectedCluster(isOneBuilding(cluster.bounds) ? cluster : undefined);
      setFocusRegion(getClusterRegion(cluster.bounds, visibleRegion));
    }
  }

  return (
    <View style={styles.map}>
      {MapView && (
        <MapView
          accessibilityLabel={t('explore.mapLabel')}
          initialRegion={homeRegion}
          focusRegion={focusRegion}
          markers={clusters.map(buildMarker)}
          onPress={selectedCluster && (() => setSelectedCluster(undefined))}
          onMarkerPress={handleMarkerPress}
          onRegionChange={setVisibleRegion}
        />
      )}
      <View style={styles.overlay}>
        {selectedCluster && (
          <ClusterCards
            key={selectedCluster.id}
            filters={filters}
            position={position}
            bounds={selectedCluster.bounds}
            onClose={() => setSelectedCluster(undefined)}
          />
        )}
        {error && !selectedCluster && (
          <Banner
            tone="warning"
            message={getErrorMessage(error)}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        )}
        {currentData?.items.length === 0 && (
          <Banner
            tone="info"
            message={t('explore.emptyRegion')}
            action={{
              label: t('explore.showAll'),
              onPress: () =>
                setFocusRegion(
                  getEnclosingRegion(bounds, DISTRICT_SPAN_DEGREES),
                ),
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginTop: spacing.md },
  overlay: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
});

import { useEffect, useRef } from 'react';
import MapView, {
  Marker,
  type MapPressEvent,
  type PoiClickEvent,
  type Region,
} from 'react-native-maps';
import { colors, layout } from '../../../styles';
import type { MapRegion, MapViewProps } from '../mapView';

function convertToNativeRegion(region: MapRegion): Region {
  return {
    latitude: region.lat,
    longitude: region.lng,
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

export function NativeMapView({
  accessibilityLabel,
  initialRegion,
  focusRegion,
  markers,
  onPress,
  onMarkerPress,
  onRegionChange,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);

  useEffect(() => {
    if (focusRegion) {
      mapRef.current?.animateToRegion(convertToNativeRegion(focusRegion));
    }
  }, [focusRegion]);

  function reportPress({
    nativeEvent: { coordinate },
  }: MapPressEvent | PoiClickEvent) {
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      style={layout.fill}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      initialRegion={convertToNativeRegion(initialRegion)}
      onPress={reportPress}
      // Google Maps reports a tap on a labelled place only here.
      onPoiClick={reportPress}
      onRegionChangeComplete={region =>
        onRegionChange?.({
          lat: region.latitude,
          lng: region.longitude,
          latDelta: region.latitudeDelta,
          // Android reports a negative span for a region that crosses the antimeridian.
          lngDelta:
            region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0),
        })
      }
    >
      {markers.map(({ id, title, lat, lng, content, isSelected }) => (
        <Marker
          key={id}
          accessibilityLabel={title}
          coordinate={{ latitude: lat, longitude: lng }}
          pinColor={isSelected ? colors.warning : colors.primary}
          stopPropagation
          onPress={() => onMarkerPress?.(id)}
        >
          {content}
        </Marker>
      ))}
    </MapView>
  );
}

import MapView, { Marker } from 'react-native-maps';
import { colors, layout } from '../../../styles';
import type { MapViewProps } from '../mapView';

export function NativeMapView({
  accessibilityLabel,
  initialRegion,
  markers,
  onPress,
  onMarkerPress,
  onRegionChange,
}: MapViewProps) {
  return (
    <MapView
      accessibilityLabel={accessibilityLabel}
      style={layout.fill}
      toolbarEnabled={false}
      initialRegion={{
        latitude: initialRegion.lat,
        longitude: initialRegion.lng,
        latitudeDelta: initialRegion.latDelta,
        longitudeDelta: initialRegion.lngDelta,
      }}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
      onRegionChangeComplete={region =>
        onRegionChange?.({
          lat: region.latitude,
          lng: region.longitude,
          latDelta: region.latitudeDelta,
          lngDelta: region.longitudeDelta,
        })
      }
    >
      {markers.map(marker => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.title}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          pinColor={colors.primary}
          stopPropagation
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </MapView>
  );
}

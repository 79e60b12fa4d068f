import {
  useEffect,
  useEffectEvent,
  useState,
  type CSSProperties,
  type MouseEvent,
} from 'react';
import { Icon } from '../../src/components/common';
import type { Coordinates } from '../../src/services/device/location';
import type {
  MapRegion,
  MapViewProps,
} from '../../src/services/device/mapView';
import { colors } from '../../src/styles';

function getMarkerPosition(
  region: MapRegion,
  { lat, lng }: Coordinates,
): CSSProperties {
  return {
    left: `${(0.5 + (lng - region.lng) / region.lngDelta) * 100}%`,
    top: `${(0.5 - (lat - region.lat) / region.latDelta) * 100}%`,
  };
}

/** Plots markers on a plain grid. Without `onPress`, a click moves the centre. */
export function PreviewMapView({
  accessibilityLabel,
  initialRegion,
  focusRegion,
  markers,
  onPress,
  onMarkerPress,
  onRegionChange,
}: MapViewProps) {
  const [region, setRegion] = useState(initialRegion);

  function changeRegion(changes: Partial<MapRegion>) {
    setRegion({ ...region, ...changes });
    onRegionChange?.({ ...region, ...changes });
  }

  const onFocusRegion = useEffectEvent(changeRegion);
  useEffect(() => {
    if (focusRegion) {
      onFocusRegion(focusRegion);
    }
  }, [focusRegion]);

  function scaleRegion(factor: number) {
    changeRegion({
      latDelta: region.latDelta * factor,
      lngDelta: region.lngDelta * factor,
    });
  }

  function handleClick(event: MouseEvent) {
    const bounds = event.currentTarget.getBoundingClientRect();
    (onPress ?? changeRegion)({
      lat:
        region.lat +
        (0.5 - (event.clientY - bounds.top) / bounds.height) * region.latDelta,
      lng:
        region.lng +
        ((event.clientX - bounds.left) / bounds.width - 0.5) * region.lngDelta,
    });
  }

  return (
    <div style={styles.map}>
      <div
        role="application"
        aria-label={accessibilityLabel}
        style={styles.grid}
        onClick={handleClick}
      />
      {markers.map(marker => (
        <button
          key={marker.id}
          aria-label={marker.title}
          style={{ ...styles.marker, ...getMarkerPosition(region, marker) }}
          onClick={() => onMarkerPress?.(marker.id)}
        >
          {marker.content ?? (
            <Icon
              name="location"
              size={32}
              color={marker.isSelected ? 'warning' : 'primary'}
            />
          )}
        </button>
      ))}
      <div style={styles.zoom}>
        <button aria-label="Zoom in" onClick={() => scaleRegion(0.5)}>
          +
        </button>
        <button aria-label="Zoom out" onClick={() => scaleRegion(2)}>
          −
        </button>
      </div>
    </div>
  );
}

const gridLine = `${colors.border} 1px, transparent 1px`;

const styles = {
  map: {
    position: 'relative',
    flex: 1,
    overflow: 'hidden',
    background: colors.surfaceTint,
  },
  grid: {
    position: 'absolute',
    inset: 0,
    backgroundImage: `linear-gradient(${gridLine}), linear-gradient(90deg, ${gridLine})`,
    backgroundSize: '32px 32px',
  },
  marker: {
    position: 'absolute',
    padding: 0,
    border: 0,
    background: 'none',
    transform: 'translate(-50%, -100%)',
  },
  zoom: { position: 'absolute', top: 8, right: 8 },
} satisfies Record<string, CSSProperties>;

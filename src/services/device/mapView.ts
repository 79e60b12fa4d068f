import type { Coordinates } from './location';

/** A centre, and the visible span in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  title: string;
  /** Above 1, the marker is a numbered circle instead of a pin. */
  count?: number;
  isSelected?: boolean;
}

/** The map fills its parent. */
export interface MapViewProps {
  accessibilityLabel: string;
  initialRegion: MapRegion;
  /** The map moves to this region whenever it changes. */
  focusRegion?: MapRegion;
  markers: MapMarker[];
  onPress?(coordinates: Coordinates): void;
  onMarkerPress?(id: string): void;
  onRegionChange?(region: MapRegion): void;
}

import type { Coordinates } from './location';

/** A centre, and the visible span in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  title: string;
}

/** The map fills its parent. */
export interface MapViewProps {
  accessibilityLabel: string;
  initialRegion: MapRegion;
  markers: MapMarker[];
  onPress?(coordinates: Coordinates): void;
  onMarkerPress?(id: string): void;
  onRegionChange?(region: MapRegion): void;
}

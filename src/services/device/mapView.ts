import type { ReactElement } from 'react';
import type { Coordinates } from './location';

/** A centre, and the visible span in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  title: string;
  /** Replaces the default pin. */
  content?: ReactElement;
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

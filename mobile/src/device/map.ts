import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { LonLat } from '../lib/types';

export type MapCamera =
  | { kind: 'fit'; coordinates: LonLat[] }
  /** `spanM` is the approximate ground distance across the view's width. */
  | { kind: 'center'; center: LonLat; spanM: number };

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The view fills its parent. */
export interface MapViewProps {
  /**
   * Applied inside `padding`: without animation at first, then whenever its identity, a padding
   * value or the view's size changes. Null leaves the camera where it is.
   */
  camera: MapCamera | null;
  /** Points covered by sheets and banners. The map's legal label stays clear of them. */
  padding: MapPadding;
  colorScheme: 'light' | 'dark';
  isInteractive: boolean;
  isAnimated: boolean;
  onLongPress?: (coordinate: LonLat) => void;
  /** Called when the user moves the camera. */
  onPan?: () => void;
  /** `Line` and `Marker` elements, at any depth. */
  children?: ReactNode;
}

/** The line that was mounted or changed last is drawn on top. */
export interface MapLineProps {
  coordinates: LonLat[];
  /** `#rrggbb` or `#rrggbbaa`. */
  color: string;
  width: number;
}

export interface MapMarkerProps {
  coordinate: LonLat;
  /** Centred on `coordinate`, above all lines. */
  children: ReactElement;
}

export interface MapComponents {
  View: ComponentType<MapViewProps>;
  Line: ComponentType<MapLineProps>;
  Marker: ComponentType<MapMarkerProps>;
}

import { NativeModules } from 'react-native';

// The library requires this module at import; only its unused query methods call it.
NativeModules.RNMapsAirModule = {};

/** The host components of the library's own `MapView`, `Polyline` and `Marker`. */
export const NATIVE_MAP = 'RNMapsMapView';
export const NATIVE_POLYLINE = 'AIRMapPolyline';
export const NATIVE_MARKER = 'RNMapsMarker';

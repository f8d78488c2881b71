import { View } from 'react-native';
import type {
  MapComponents,
  MapLineProps,
  MapMarkerProps,
  MapViewProps,
} from '../../src/device/map';

function FakeMapView(props: MapViewProps) {
  return <View testID="map-view" {...props} />;
}

function FakeMapLine(props: MapLineProps) {
  return <View testID="map-line" {...props} />;
}

function FakeMapMarker(props: MapMarkerProps) {
  return <View testID="map-marker" {...props} />;
}

/** Host views that carry the map props, for `getByTestId(...).props` and `fireEvent`. */
export const fakeMap: MapComponents = {
  View: FakeMapView,
  Line: FakeMapLine,
  Marker: FakeMapMarker,
};

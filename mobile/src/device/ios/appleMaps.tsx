import { memo, type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Marker, Polyline, type Region } from 'react-native-maps';
import type { Bounds } from '../../history/bounds';
import type { LonLat } from '../../lib/types';
import type { MapComponents, MapLineProps, MapMarkerProps, MapViewProps } from '../map';
import { getCameraBounds } from './cameraBounds';

function toLatLng([longitude, latitude]: LonLat): LatLng {
  return { latitude, longitude };
}

function toRegion([west, south, east, north]: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function AppleMapView({
  camera,
  padding,
  colorScheme,
  isInteractive,
  isAnimated,
  onLongPress,
  onPan,
  children,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const hasAppliedCamera = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [layout, setLayout] = useState<LayoutRectangle>();
  // Without it, the first frame shows the whole country and loads its tiles.
  const [initialRegion] = useState(() => {
    const bounds = getCameraBounds(camera, 1);
    return bounds ? toRegion(bounds) : undefined;
  });
  const { top, right, bottom, left } = padding;
  const { width = 0, height = 0 } = layout ?? {};

  const applyCamera = useEffectEvent(() => {
    const bounds = getCameraBounds(camera, (width - left - right) / width);
    if (bounds) {
      const [west, south, east, north] = bounds;
      // MapKit already fits inside `mapPadding`; an `edgePadding` would be added to it.
      mapRef.current?.fitToCoordinates([toLatLng([west, south]), toLatLng([east, north])], {
        animated: isAnimated && hasAppliedCamera.current,
      });
      hasAppliedCamera.current = true;
    }
  });

  useEffect(() => {
    if (isReady && width > left + right && height > top + bottom) {
      applyCamera();
    }
  }, [camera, isReady, width, height, top, right, bottom, left]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={event => setLayout(event.nativeEvent.layout)}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        mapPadding={padding}
        mapType="mutedStandard"
        userInterfaceStyle={colorScheme}
        pitchEnabled={false}
        rotateEnabled={false}
        showsCompass={false}
        onMapReady={() => setIsReady(true)}
        onPanDrag={onPan && (() => onPan())}
        onDoublePress={() => onPan?.()}
        onLongPress={({ nativeEvent: { coordinate } }) =>
          onLongPress?.([coordinate.longitude, coordinate.latitude])
        }>
        {children}
      </MapView>
    </View>
  );
}

function AppleMapLine({ coordinates, color, width }: MapLineProps): ReactNode {
  const points = useMemo(() => coordinates.map(toLatLng), [coordinates]);
  return points.length < 2 ? null : (
    <Polyline coordinates={points} strokeColor={color} strokeWidth={width} />
  );
}

/** MapKit centres a custom view on its coordinate, and moves it without redrawing it. */
function AppleMapMarker({ coordinate, children }: MapMarkerProps): ReactNode {
  return (
    <Marker coordinate={toLatLng(coordinate)}>
      {/* The marker takes its size from its first native child, which must not be flattened. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

export const appleMaps: MapComponents = {
  View: AppleMapView,
  Line: memo(AppleMapLine),
  Marker: AppleMapMarker,
};

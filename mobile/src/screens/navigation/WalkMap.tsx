import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { MapCanvas } from '../../components/MapCanvas';
import type { MapCamera, MapPadding } from '../../device/map';
import { useWalkView } from './useWalkView';
import { WalkLayers } from './WalkLayers';

const FOLLOW_SPAN_M = 420;

export type CameraMode = 'follow' | 'overview' | 'free';

interface WalkMapProps {
  cameraMode: CameraMode;
  padding: MapPadding;
  onPan: () => void;
}

export function WalkMap({ cameraMode, padding, onPan }: WalkMapProps): ReactElement {
  const legs = useWalkView(view => view.legs);
  const followedPoint = useWalkView(view =>
    cameraMode === 'follow'
      ? (view.position ?? view.legs[view.phase - 1].geometry[view.progressIndex])
      : null,
  );
  const camera = useMemo<MapCamera | null>(() => {
    if (cameraMode === 'overview') {
      return { kind: 'fit', coordinates: legs.flatMap(leg => leg.geometry) };
    }
    return followedPoint && { kind: 'center', center: followedPoint, spanM: FOLLOW_SPAN_M };
  }, [cameraMode, followedPoint, legs]);

  return (
    <MapCanvas
      accessibilityLabel="Map of your walk"
      camera={camera}
      padding={padding}
      isInteractive
      onPan={onPan}
      style={StyleSheet.absoluteFill}>
      <WalkLayers />
    </MapCanvas>
  );
}

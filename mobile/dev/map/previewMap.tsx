import { Marker } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { createContext, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';
import type {
  MapComponents,
  MapLineProps,
  MapMarkerProps,
  MapViewProps,
} from '../../src/device/map';
import type { LonLat } from '../../src/lib/types';
import { previewStore } from '../previewStore';
import { createMapController, type MapController } from './mapController';
import './map.css';

const MapContext = createContext<MapController | null>(null);

function PreviewMapView(props: MapViewProps) {
  const { camera, colorScheme, isInteractive, children } = props;
  const { top, right, bottom, left } = props.padding;
  const hasTiles = useStore(previewStore, state => state.isOnline && state.hasMapTiles);
  const containerRef = useRef<HTMLDivElement>(null);
  const [controller, setController] = useState<MapController | null>(null);

  const onLongPress = useEffectEvent((coordinate: LonLat) => props.onLongPress?.(coordinate));
  const onPan = useEffectEvent(() => props.onPan?.());
  const applyCamera = useEffectEvent(() => {
    if (camera) {
      controller?.moveCamera(camera, props.padding, props.isAnimated);
    }
  });

  useEffect(() => {
    const container = containerRef.current!;
    const created = createMapController(container, isInteractive, { onLongPress, onPan });
    const observer = new ResizeObserver(() => {
      created.map.resize();
      applyCamera();
    });
    observer.observe(container);
    setController(created);
    return () => {
      observer.disconnect();
      created.map.remove();
    };
  }, [isInteractive]);

  useEffect(() => {
    controller?.setAppearance(colorScheme, hasTiles);
  }, [controller, colorScheme, hasTiles]);

  useEffect(() => applyCamera(), [controller, camera, top, right, bottom, left]);

  return (
    <div className="map" data-color-scheme={colorScheme}>
      <div ref={containerRef} className="map-canvas" data-testid="map-view" data-busy="true" />
      <MapContext value={controller}>{controller && children}</MapContext>
    </div>
  );
}

function PreviewMapLine({ coordinates, color, width }: MapLineProps) {
  const controller = useContext(MapContext);
  useEffect(
    () => controller?.addLine({ coordinates, color, width }),
    [controller, coordinates, color, width],
  );
  return null;
}

function createMarker(coordinate: LonLat): Marker {
  const element = document.createElement('div');
  element.className = 'map-marker';
  element.dataset.testid = 'map-marker';
  // MapLibre makes a marker a button unless it has a role.
  element.role = 'group';
  return new Marker({ element }).setLngLat(coordinate);
}

function PreviewMapMarker({ coordinate, children }: MapMarkerProps) {
  const { map } = useContext(MapContext)!;
  const [marker] = useState(() => createMarker(coordinate));

  useEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [marker, map]);

  useEffect(() => {
    marker.setLngLat(coordinate);
  }, [marker, coordinate]);

  return createPortal(children, marker.getElement());
}

/** Stands in for Apple Maps, with MapLibre and a base map from the bundled extract. */
export const previewMap: MapComponents = {
  View: PreviewMapView,
  Line: PreviewMapLine,
  Marker: PreviewMapMarker,
};

import type { FeatureCollection } from 'geojson';
import { LngLatBounds, Map as MapLibreMap, type GeoJSONSource } from 'maplibre-gl';
import type { MapCamera, MapLineProps, MapPadding } from '../../src/device/map';
import type { LonLat } from '../../src/lib/types';
import { START_POSITION } from '../device/deviceState';
import { createMapStyle, LINE_SOURCE_ID } from './mapStyle';

const EQUATOR_LENGTH_M = 40_075_017;
const TILE_SIZE = 512;
const INITIAL_ZOOM = 12;
const MAX_FIT_ZOOM = 17;
const CAMERA_ANIMATION_MS = 350;
const LONG_PRESS_MS = 500;

export interface MapController {
  map: MapLibreMap;
  setAppearance(colorScheme: 'light' | 'dark', hasTiles: boolean): void;
  moveCamera(camera: MapCamera, padding: MapPadding, isAnimated: boolean): void;
  /** Draws `line` above all others, and returns a function that removes it. */
  addLine(line: MapLineProps): () => void;
}

interface MapListeners {
  onLongPress(coordinate: LonLat): void;
  onPan(): void;
}

function listenForGestures(map: MapLibreMap, { onLongPress, onPan }: MapListeners): void {
  let pressTimer: number | undefined;
  const cancelPress = () => window.clearTimeout(pressTimer);
  for (const type of ['mousedown', 'touchstart'] as const) {
    map.on(type, event => {
      cancelPress();
      pressTimer = window.setTimeout(() => onLongPress(event.lngLat.toArray()), LONG_PRESS_MS);
    });
  }
  for (const type of ['mouseup', 'mouseout', 'touchend', 'touchcancel', 'remove'] as const) {
    map.on(type, cancelPress);
  }
  map.on('movestart', event => {
    if (event.originalEvent) {
      cancelPress();
      onPan();
    }
  });
}

function getZoom(latitudeDeg: number, spanM: number, viewWidth: number): number {
  const parallelLengthM = EQUATOR_LENGTH_M * Math.cos((latitudeDeg * Math.PI) / 180);
  return Math.log2((parallelLengthM * viewWidth) / (TILE_SIZE * spanM));
}

export function createMapController(
  container: HTMLElement,
  isInteractive: boolean,
  listeners: MapListeners,
): MapController {
  const map = new MapLibreMap({
    container,
    center: START_POSITION,
    zoom: INITIAL_ZOOM,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    trackResize: false,
  });
  const lines = new Set<MapLineProps>();
  let isLineUpdateQueued = false;
  let hasCamera = false;

  // Screenshots wait for this attribute to read "false".
  const setBusy = (isBusy: boolean) => container.setAttribute('data-busy', String(isBusy));
  map.on('dataloading', () => setBusy(true));
  map.on('movestart', () => setBusy(true));
  map.on('idle', () => setBusy(false));
  map.on('style.load', updateLines);
  listenForGestures(map, listeners);

  function getLineFeatures(): FeatureCollection {
    return {
      type: 'FeatureCollection',
      features: [...lines].map(({ coordinates, color, width }, order) => ({
        type: 'Feature',
        properties: { color, width, order },
        geometry: { type: 'LineString', coordinates },
      })),
    };
  }

  function updateLines(): void {
    isLineUpdateQueued = false;
    // A map has no style before `setAppearance` and after its removal.
    if (map.style) {
      map.getSource<GeoJSONSource>(LINE_SOURCE_ID)?.setData(getLineFeatures());
    }
    // Exposes the canvas contents to browser tests.
    const colors = new Set([...lines].map(line => line.color));
    container.setAttribute('data-line-colors', [...colors].join(' '));
  }

  function queueLineUpdate(): void {
    if (!isLineUpdateQueued) {
      isLineUpdateQueued = true;
      queueMicrotask(updateLines);
    }
  }

  return {
    map,
    setAppearance(colorScheme, hasTiles) {
      setBusy(true);
      map.setStyle(createMapStyle(colorScheme, hasTiles, getLineFeatures()));
      map.triggerRepaint();
    },
    moveCamera(camera, padding, isAnimated) {
      const { clientWidth, clientHeight } = container;
      const { top, right, bottom, left } = padding;
      if (clientWidth <= left + right || clientHeight <= top + bottom) {
        return;
      }
      const duration = isAnimated && hasCamera ? CAMERA_ANIMATION_MS : 0;
      if (camera.kind === 'center') {
        const zoom = getZoom(camera.center[1], camera.spanM, clientWidth);
        const offset: [number, number] = [(left - right) / 2, (top - bottom) / 2];
        map.easeTo({ center: camera.center, zoom, offset, duration });
      } else if (camera.coordinates.length > 0) {
        const bounds = new LngLatBounds();
        camera.coordinates.forEach(coordinate => bounds.extend(coordinate));
        map.fitBounds(bounds, { padding, maxZoom: MAX_FIT_ZOOM, linear: true, duration });
      }
      hasCamera = true;
    },
    addLine(line) {
      lines.add(line);
      queueLineUpdate();
      return () => {
        lines.delete(line);
        queueLineUpdate();
      };
    },
  };
}

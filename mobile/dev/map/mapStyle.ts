import type { FeatureCollection } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { MAX_TILE_ZOOM, TILE_LAYER, TILE_PATH } from './tileFormat.mts';

export const LINE_SOURCE_ID = 'lines';
const BASE_SOURCE_ID = 'base';

const PALETTES = {
  light: {
    land: '#e9ede8',
    park: '#d0e5d0',
    water: '#c3dce8',
    building: '#dde2dc',
    path: '#f9fbf9',
    road: '#ffffff',
  },
  dark: {
    land: '#1a1f22',
    park: '#1b3027',
    water: '#1b2c3c',
    building: '#22282c',
    path: '#2f373b',
    road: '#384146',
  },
};

function createAreaLayer(id: string, color: string, minzoom = 0): LayerSpecification {
  return {
    id,
    type: 'fill',
    source: BASE_SOURCE_ID,
    'source-layer': TILE_LAYER,
    filter: ['==', ['get', 'layer'], id],
    minzoom,
    paint: { 'fill-color': color },
  };
}

/** `width` is in points at zoom level 15. */
function createWayLayer(id: string, color: string, width: number, minzoom = 0): LayerSpecification {
  return {
    id,
    type: 'line',
    source: BASE_SOURCE_ID,
    'source-layer': TILE_LAYER,
    filter: ['==', ['get', 'layer'], id],
    minzoom,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.7], ['zoom'], 11, width / 6, 19, width * 8],
    },
  };
}

/** Without tiles, only the ground and the app's own lines are drawn. */
export function createMapStyle(
  colorScheme: 'light' | 'dark',
  hasTiles: boolean,
  lines: FeatureCollection,
): StyleSpecification {
  const palette = PALETTES[colorScheme];
  const baseLayers = [
    createAreaLayer('park', palette.park),
    createAreaLayer('water', palette.water),
    createWayLayer('stream', palette.water, 4),
    createAreaLayer('building', palette.building, 13),
    createWayLayer('path', palette.path, 1.7, 12),
    createWayLayer('street', palette.road, 5),
    createWayLayer('main-road', palette.road, 8),
  ];
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      [BASE_SOURCE_ID]: {
        type: 'vector',
        tiles: [`${window.location.origin}${TILE_PATH}/{z}/{x}/{y}`],
        maxzoom: MAX_TILE_ZOOM,
      },
      [LINE_SOURCE_ID]: { type: 'geojson', data: lines },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      ...(hasTiles ? baseLayers : []),
      {
        id: 'lines',
        type: 'line',
        source: LINE_SOURCE_ID,
        layout: { 'line-cap': 'round', 'line-join': 'round', 'line-sort-key': ['get', 'order'] },
        paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
      },
    ],
  };
}

import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, renameSync, statSync } from 'node:fs';
import path from 'node:path';
import type { Plugin } from 'vite';
import { MAX_TILE_ZOOM, TILE_LAYER, TILE_PATH } from './tileFormat.mts';

const BACKEND_DIRECTORY = path.join(import.meta.dirname, '../../../backend');
const EXTRACT_PATH = path.join(BACKEND_DIRECTORY, 'data/neubrandenburg.osm.pbf');
const SCRIPT_PATH = path.join(import.meta.dirname, 'write_base_map.py');
const CACHE_PATH = path.join(import.meta.dirname, '../../build/base-map.geojson');

/** Converts the bundled extract, unless the cached result is newer than its inputs. */
function loadBaseMap(): GeoJSONVT {
  const cachedAtMs = statSync(CACHE_PATH, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  if ([SCRIPT_PATH, EXTRACT_PATH].some(inputPath => statSync(inputPath).mtimeMs > cachedAtMs)) {
    const temporaryPath = `${CACHE_PATH}.${process.pid}`;
    const command = ['python', SCRIPT_PATH, EXTRACT_PATH, temporaryPath];
    mkdirSync(path.dirname(CACHE_PATH), { recursive: true });
    execFileSync('poetry', ['-P', BACKEND_DIRECTORY, 'run', ...command], { stdio: 'inherit' });
    renameSync(temporaryPath, CACHE_PATH);
  }
  const features = JSON.parse(readFileSync(CACHE_PATH, 'utf8'));
  return new GeoJSONVT(features, { maxZoom: MAX_TILE_ZOOM, tolerance: 1.5, buffer: 128 });
}

/** Serves the bundled extract as vector tiles at `TILE_PATH/z/x/y`. */
export const baseMapPlugin: Plugin = {
  name: 'base-map',
  configureServer(server) {
    const baseMap = loadBaseMap();
    server.middlewares.use(TILE_PATH, (request, response) => {
      const [, zoom, x, y] = request.url!.split('/').map(Number);
      const tile = baseMap.getTile(zoom, x, y) ?? { features: [] };
      response.end(fromGeojsonVt({ [TILE_LAYER]: tile }, { version: 2, extent: 4096 }));
    });
  },
};

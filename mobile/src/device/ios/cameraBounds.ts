import { createRuler } from '../../lib/geometry';
import type { LonLat } from '../../lib/types';
import type { MapCamera } from '../map';

export type Bounds = [west: number, south: number, east: number, north: number];

/** MapKit zooms in without limit on a single point, and ignores the padding. */
const MIN_FIT_RADIUS_M = 60;
/** Keeps the bounds of a centred camera flat, so that their width alone sets the zoom. */
const CENTER_HALF_HEIGHT_M = 1;
const MAX_MERCATOR_LAT_DEG = 85;

function getFitBounds(coordinates: LonLat[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of coordinates) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  const center: LonLat = [(west + east) / 2, (south + north) / 2];
  const minimum = createRuler(center).bufferPoint(center, MIN_FIT_RADIUS_M);
  return [
    Math.min(west, minimum[0]),
    Math.min(south, minimum[1]),
    Math.max(east, minimum[2]),
    Math.max(north, minimum[3]),
  ];
}

function getCenterBounds(center: LonLat, widthM: number): Bounds {
  const ruler = createRuler(center);
  return [
    ...ruler.offset(center, -widthM / 2, -CENTER_HALF_HEIGHT_M),
    ...ruler.offset(center, widthM / 2, CENTER_HALF_HEIGHT_M),
  ];
}

/**
 * The rectangle that MapKit must fit inside the padding, or null when there is nothing to show.
 * `visibleWidthRatio` is the share of the view's width that the padding leaves.
 *
 * A centred camera is a rectangle too: MapKit ignores `zoom`, and the scale at a given `altitude`
 * depends on an undocumented field of view.
 */
export function getCameraBounds(
  camera: MapCamera | null,
  visibleWidthRatio: number,
): Bounds | null {
  if (!camera || (camera.kind === 'fit' && camera.coordinates.length === 0)) {
    return null;
  }
  const [west, south, east, north] =
    camera.kind === 'fit'
      ? getFitBounds(camera.coordinates)
      : getCenterBounds(camera.center, camera.spanM * visibleWidthRatio);
  // MapKit raises an exception for a region outside the world.
  return [
    Math.max(west, -180),
    Math.max(south, -MAX_MERCATOR_LAT_DEG),
    Math.min(east, 180),
    Math.min(north, MAX_MERCATOR_LAT_DEG),
  ];
}

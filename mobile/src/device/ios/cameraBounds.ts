import { type Bounds, getBounds } from '../../history/bounds';
import { createRuler } from '../../lib/geometry';
import type { LonLat } from '../../lib/types';
import type { MapCamera } from '../map';

/** MapKit zooms in without limit on a single point, and ignores the padding. */
const MIN_FIT_RADIUS_M = 60;
/** Keeps the bounds of a centred camera flat, so that their width alone sets the zoom. */
const CENTER_HALF_HEIGHT_M = 1;
const MAX_MERCATOR_LAT_DEG = 85;

function getFitBounds(coordinates: LonLat[]): Bounds {
  const [west, south, east, north] = getBounds(coordinates);
  const center: LonLat = [(west + east) / 2, (south + north) / 2];
  const ruler = createRuler(center);
  return getBounds([
    [west, south],
    [east, north],
    ruler.offset(center, -MIN_FIT_RADIUS_M, -MIN_FIT_RADIUS_M),
    ruler.offset(center, MIN_FIT_RADIUS_M, MIN_FIT_RADIUS_M),
  ]);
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

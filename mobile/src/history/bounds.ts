import { measureDistanceM } from '../lib/geometry';
import type { LonLat } from '../lib/types';

const HOME_AREA_RADIUS_M = 15_000;

export type Bounds = [west: number, south: number, east: number, north: number];

export function getBounds(points: LonLat[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    bounds[0] = Math.min(bounds[0], point[0]);
    bounds[1] = Math.min(bounds[1], point[1]);
    bounds[2] = Math.max(bounds[2], point[0]);
    bounds[3] = Math.max(bounds[3], point[1]);
  }
  return bounds;
}

/**
 * Two opposite corners of the area that a map of `lines` opens on: the lines near `home`, so that
 * one walk on holiday does not shrink the rest to a dot, or else the first line.
 */
export function getFocusCorners(lines: LonLat[][], home: LonLat): LonLat[] {
  const nearLines = lines.filter(line => measureDistanceM(home, line[0]) <= HOME_AREA_RADIUS_M);
  const [west, south, east, north] = getBounds(nearLines.length > 0 ? nearLines.flat() : lines[0]);
  return [
    [west, south],
    [east, north],
  ];
}

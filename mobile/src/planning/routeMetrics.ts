import { createRuler, getLastPoint, resampleLine } from '../lib/geometry';
import type { LonLat } from '../lib/types';
import { ARRIVAL_RADIUS_M, OVERLAP_RADIUS_M } from './thresholds';

const OVERLAP_SPACING_M = 10;
const GRID_CELL_M = 60;
const GRID_COLUMN_COUNT = 2 ** 14;
/** The arrival radius plus a margin for GPS noise. */
const END_CLEARANCE_M = ARRIVAL_RADIUS_M + 5;
/** The final part of a leg, in which it may be within `END_CLEARANCE_M` of its end. */
const FINAL_APPROACH_M = 60;

/**
 * Returns a function that measures the percentage of a line, resampled at even spacing, that lies
 * within `OVERLAP_RADIUS_M` of `reference`. The segments of `reference` are put in a grid once.
 */
export function createOverlapMeter(reference: LonLat[]): (line: LonLat[]) => number {
  const origin = reference[0];
  const ruler = createRuler(origin);
  const corner = ruler.offset(origin, GRID_CELL_M, GRID_CELL_M);
  const cellWidthDeg = corner[0] - origin[0];
  const cellHeightDeg = corner[1] - origin[1];
  const toColumn = (lon: number) => Math.floor((lon - origin[0]) / cellWidthDeg);
  const toRow = (lat: number) => Math.floor((lat - origin[1]) / cellHeightDeg);

  const segmentsByCell = new Map<number, number[]>();
  for (let index = 1; index < reference.length; index++) {
    const [from, to] = [reference[index - 1], reference[index]];
    const [west, south, east, north] = ruler.bufferBBox(
      [
        Math.min(from[0], to[0]),
        Math.min(from[1], to[1]),
        Math.max(from[0], to[0]),
        Math.max(from[1], to[1]),
      ],
      OVERLAP_RADIUS_M,
    );
    for (let row = toRow(south); row <= toRow(north); row++) {
      for (let column = toColumn(west); column <= toColumn(east); column++) {
        const cell = row * GRID_COLUMN_COUNT + column;
        segmentsByCell.set(cell, [...(segmentsByCell.get(cell) ?? []), index]);
      }
    }
  }

  const isNearReference = (point: LonLat) =>
    segmentsByCell
      .get(toRow(point[1]) * GRID_COLUMN_COUNT + toColumn(point[0]))
      ?.some(
        index =>
          ruler.pointToSegmentDistance(point, reference[index - 1], reference[index]) <=
          OVERLAP_RADIUS_M,
      );

  return line => {
    const samples = resampleLine(line, OVERLAP_SPACING_M);
    return (100 * samples.filter(isNearReference).length) / Math.max(1, samples.length);
  };
}

/** Whether a walker on `line` would trigger arrival, at its end or at `pin`, well before its end. */
export function passesEndEarly(line: LonLat[], pin?: LonLat): boolean {
  const ruler = createRuler(line[0]);
  const earlyLengthM = ruler.lineDistance(line) - FINAL_APPROACH_M;
  if (earlyLengthM <= 0) {
    return false;
  }
  const earlyPart = ruler.lineSliceAlong(0, earlyLengthM, line);
  const arrivalPoints = pin ? [getLastPoint(line), pin] : [getLastPoint(line)];
  return arrivalPoints.some(
    point => ruler.distance(point, ruler.pointOnLine(earlyPart, point).point) <= END_CLEARANCE_M,
  );
}

/** By the signed area of `ring`, which need not be closed. */
export function isClockwise(ring: LonLat[]): boolean {
  const [originLon, originLat] = ring[0];
  let doubleArea = 0;
  for (let index = 2; index < ring.length; index++) {
    const from = ring[index - 1];
    const to = ring[index];
    doubleArea +=
      (from[0] - originLon) * (to[1] - originLat) - (to[0] - originLon) * (from[1] - originLat);
  }
  return doubleArea < 0;
}

import { createRuler, getLastPoint, measureLengthM, resampleLine } from '../lib/geometry';
import type { LonLat } from '../lib/types';
import { SegmentGrid } from './segmentGrid';
import { ARRIVAL_RADIUS_M, OVERLAP_RADIUS_M } from './thresholds';

const OVERLAP_SAMPLE_COUNT = 250;

/** The width of a large street, from sidewalk to sidewalk. */
const DOUBLING_RADIUS_M = 35;
const DOUBLING_SPACING_M = 25;
/** A sample is not compared with the last few, which are near it on any street. */
const DOUBLING_GAP_SAMPLES = 4;

/** The arrival radius plus a margin for GPS noise. */
const END_CLEARANCE_M = ARRIVAL_RADIUS_M + 5;
/** The final part of a leg, in which it may be within `END_CLEARANCE_M` of its end. */
const FINAL_APPROACH_M = 60;

/** The share of `line`, resampled at even spacing, within `OVERLAP_RADIUS_M` of `reference`. */
export function measureOverlapPct(line: LonLat[], reference: LonLat[]): number {
  const grid = new SegmentGrid(reference[0], OVERLAP_RADIUS_M);
  for (let index = 1; index < reference.length; index++) {
    grid.addSegment(reference[index - 1], reference[index]);
  }
  const samples = resampleLine(line, measureLengthM(line) / OVERLAP_SAMPLE_COUNT);
  const nearCount = samples.filter(sample => grid.isNear(sample)).length;
  return (100 * nearCount) / Math.max(1, samples.length);
}

/**
 * The length of `line` that runs beside an earlier part of itself. Unlike overlap, this includes
 * the way back along the other side of a street, and within one leg.
 */
export function measureDoubledM(line: LonLat[]): number {
  const grid = new SegmentGrid(line[0], DOUBLING_RADIUS_M);
  const samples = resampleLine(line, DOUBLING_SPACING_M);
  let doubledM = 0;
  for (let index = DOUBLING_GAP_SAMPLES + 1; index < samples.length; index++) {
    const earlierIndex = index - DOUBLING_GAP_SAMPLES;
    grid.addSegment(samples[earlierIndex - 1], samples[earlierIndex]);
    doubledM += grid.isNear(samples[index]) ? DOUBLING_SPACING_M : 0;
  }
  return doubledM;
}

/**
 * The distance along `line` at which a walker would trigger arrival, at its end or at `pin`, well
 * before its end. Null if there is no such point.
 */
export function findEarlyArrivalM(line: LonLat[], pin?: LonLat): number | null {
  const ruler = createRuler(line[0]);
  const earlyLengthM = ruler.lineDistance(line) - FINAL_APPROACH_M;
  if (earlyLengthM <= 0) {
    return null;
  }
  const earlyPart = ruler.lineSliceAlong(0, earlyLengthM, line);
  for (const arrivalPoint of pin ? [pin, getLastPoint(line)] : [getLastPoint(line)]) {
    const { point, index } = ruler.pointOnLine(earlyPart, arrivalPoint);
    if (ruler.distance(point, arrivalPoint) <= END_CLEARANCE_M) {
      return ruler.lineDistance([...earlyPart.slice(0, index + 1), point]);
    }
  }
  return null;
}

export function passesEndEarly(line: LonLat[], pin?: LonLat): boolean {
  return findEarlyArrivalM(line, pin) !== null;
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

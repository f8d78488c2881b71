import { measureDistanceM } from '../lib/geometry';
import type { LonLat } from '../lib/types';
import { getMaxAdvanceM } from './legProgress';

const MIN_DEADBAND_M = 15;
const DEADBAND_ACCURACY_FACTOR = 3;
/** A move that is backwards or slower than walking is more likely drift, and must be longer. */
const DRIFT_DEADBAND_FACTOR = 2;
const MIN_WALKING_SPEED_MPS = 0.8;
/** A longer route distance that is also too fast for a walker means a shortcut was taken. */
const MAX_ROUTE_TO_STRAIGHT_RATIO = 2;

export interface OdometerSample {
  point: LonLat;
  /** Null off route. */
  progressM: number | null;
  timeMs: number;
}

export interface Odometer {
  distanceM: number;
  /** The sample up to which the distance is counted. Null at the start and after a pause. */
  anchor: OdometerSample | null;
}

function measureMoveM(from: OdometerSample, to: OdometerSample): number {
  const straightM = measureDistanceM(from.point, to.point);
  // A move back may correct a wrong match, so its length along the route proves nothing.
  if (from.progressM === null || to.progressM === null || to.progressM < from.progressM) {
    return straightM;
  }
  const routeM = to.progressM - from.progressM;
  const maxRouteM = Math.max(
    MAX_ROUTE_TO_STRAIGHT_RATIO * straightM,
    getMaxAdvanceM(to.timeMs - from.timeMs),
  );
  return routeM <= maxRouteM ? routeM : straightM;
}

/** Counts the move to `sample`, however short. */
export function flushOdometer({ distanceM, anchor }: Odometer, sample: OdometerSample): Odometer {
  return { distanceM: distanceM + (anchor ? measureMoveM(anchor, sample) : 0), anchor: sample };
}

/** Counts the move to `sample` once it is longer than GPS error can explain. */
export function updateOdometer(
  odometer: Odometer,
  sample: OdometerSample,
  accuracyM: number,
): Odometer {
  const { anchor } = odometer;
  if (!anchor) {
    return flushOdometer(odometer, sample);
  }
  const moveM = measureMoveM(anchor, sample);
  const isSlow = moveM < (MIN_WALKING_SPEED_MPS * (sample.timeMs - anchor.timeMs)) / 1000;
  const isReversal = sample.progressM !== null && sample.progressM < (anchor.progressM ?? 0);
  const deadbandM =
    Math.max(MIN_DEADBAND_M, DEADBAND_ACCURACY_FACTOR * accuracyM) *
    (isSlow || isReversal ? DRIFT_DEADBAND_FACTOR : 1);
  return moveM < deadbandM ? odometer : flushOdometer(odometer, sample);
}

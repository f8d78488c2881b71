import { readCheckpoint } from '../guidance/checkpoint';
import { measureDistanceM, toLonLat } from '../lib/geometry';
import { snapToRange, STRIDE_RANGE_M } from '../lib/settingRanges';
import type { TrackPoint, Walk } from '../lib/types';
import { countWalkSteps } from './statistics';

/** The number of most recent samples that the offer is based on. */
export const MAX_STRIDE_SAMPLE_COUNT = 5;

const MIN_STRIDE_SAMPLE_COUNT = 3;
const MIN_STRIDE_DIFFERENCE_RATIO = 0.05;
const MIN_TRACK_LENGTH_M = 300;
const MAX_MEDIAN_ACCURACY_M = 20;
const MAX_POINT_SPACING_M = 100;
const MIN_RECORDED_RATIO = 0.9;
/** Steps are counted during a pause and distance is not. */
const MAX_PAUSED_RATIO = 0.05;

function getMedian(values: number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** True if `track` is accurate and complete enough to relate the walk's distance to its steps. */
export function hasGoodTrack(walk: Walk, track: TrackPoint[]): boolean {
  let recordedM = 0;
  for (let index = 1; index < track.length; index++) {
    const spacingM = measureDistanceM(toLonLat(track[index - 1]), toLonLat(track[index]));
    recordedM += spacingM <= MAX_POINT_SPACING_M ? spacingM : 0;
  }
  const elapsedS = (Date.parse(walk.endedAt ?? '') - Date.parse(walk.startedAt ?? '')) / 1000;
  return (
    recordedM >= Math.max(MIN_TRACK_LENGTH_M, MIN_RECORDED_RATIO * walk.actualDistanceM) &&
    getMedian(track.map(point => point.accuracyM)) <= MAX_MEDIAN_ACCURACY_M &&
    walk.durationS >= (1 - MAX_PAUSED_RATIO) * elapsedS
  );
}

/**
 * The ended walk's distance per step, or null if it is no good sample. The health store lags, so
 * only the distance up to the last rise of the step count is used. Later steps may be indoor ones.
 */
export function measureStrideM(walk: Walk, track: TrackPoint[]): number | null {
  const distanceM = readCheckpoint(walk)?.stepLag.reportedDistanceM ?? walk.actualDistanceM;
  const strideM = distanceM / countWalkSteps(walk);
  const isPlausible = strideM >= STRIDE_RANGE_M.min && strideM <= STRIDE_RANGE_M.max;
  return isPlausible && distanceM >= MIN_TRACK_LENGTH_M && hasGoodTrack(walk, track)
    ? strideM
    : null;
}

/** The measured stride, or null if there are too few samples or it agrees with `currentStrideM`. */
export function getStrideOfferM(stridesM: number[], currentStrideM: number): number | null {
  if (stridesM.length < MIN_STRIDE_SAMPLE_COUNT) {
    return null;
  }
  const measuredM = getMedian(stridesM);
  return Math.abs(measuredM / currentStrideM - 1) > MIN_STRIDE_DIFFERENCE_RATIO
    ? snapToRange(measuredM, STRIDE_RANGE_M)
    : null;
}

import { measureDistanceM } from '../lib/geometry';
import type { LonLat } from '../lib/types';
import { MAX_RELIABLE_ACCURACY_M } from './thresholds';

/** A fix with a larger accuracy radius does not even move the position. */
const MAX_USABLE_ACCURACY_M = 100;

const MIN_JUMP_M = 20;
const JUMP_ACCURACY_FACTOR = 2.5;
const JUMP_CONFIRMATION_COUNT = 3;
/** An unconfirmed jump counts as an outlier from this multiple of the jump threshold. */
const OUTLIER_JUMP_FACTOR = 2;

/** An interval between fixes of this length interrupts the stream. */
const SILENCE_MS = 1500;
const STEADY_STREAM_FIX_COUNT = 5;
const PRECISE_ACCURACY_M = 10;
const NOISY_RECEIVER_OUTLIER_COUNT = 2;

/** The filter's expected movement, per fix and per second. It sets the gain against accuracy. */
const MOVEMENT_PER_FIX_M = 4;
const MOVEMENT_PER_SECOND_M = 4;

export interface Position {
  point: LonLat;
  accuracyM: number;
  timeMs: number;
}

export interface PositionFilter {
  /** Replaced whenever a fix is accepted. */
  estimate: Position;
  /** Consecutive fixes too far from the estimate: outliers, or the start of a real jump. */
  jumpFixes: Position[];
  /** The latest fix, until a silence has been handled. */
  latestFix: Position | null;
  /** Fixes since the last silence. */
  streamFixCount: number;
  outlierCount: number;
}

/** The first fix replaces `expectedPoint` at once if it is near, and after confirmation if not. */
export function createPositionFilter(expectedPoint: LonLat, timeMs: number): PositionFilter {
  const estimate = { point: expectedPoint, accuracyM: Infinity, timeMs };
  return { estimate, jumpFixes: [], latestFix: null, streamFixCount: 0, outlierCount: 0 };
}

/** Forgets the fixes that are still awaiting confirmation. */
export function resetStream(filter: PositionFilter): PositionFilter {
  return { ...filter, jumpFixes: [], latestFix: null, streamFixCount: 0 };
}

export function isReliable({ accuracyM }: { accuracyM: number }): boolean {
  return accuracyM <= MAX_RELIABLE_ACCURACY_M;
}

function getMedianPoint(fixes: Position[]): LonLat {
  const getMedian = (axis: 0 | 1) =>
    fixes.map(fix => fix.point[axis]).sort((a, b) => a - b)[Math.floor(fixes.length / 2)];
  return [getMedian(0), getMedian(1)];
}

function blendFix(estimate: Position, fix: Position): Position {
  if (isReliable(fix) && !isReliable(estimate)) {
    return fix;
  }
  const elapsedS = Math.max(0, fix.timeMs - estimate.timeMs) / 1000;
  const movementM = MOVEMENT_PER_FIX_M + MOVEMENT_PER_SECOND_M * elapsedS;
  const gain = movementM / (movementM + fix.accuracyM);
  const [lon, lat] = estimate.point;
  return { ...fix, point: [lon + (fix.point[0] - lon) * gain, lat + (fix.point[1] - lat) * gain] };
}

export function applyFix(filter: PositionFilter, fix: Position): PositionFilter {
  if (fix.accuracyM > MAX_USABLE_ACCURACY_M) {
    return filter;
  }
  const stream = { ...filter, latestFix: fix, streamFixCount: filter.streamFixCount + 1 };
  const jumpThresholdM = Math.max(MIN_JUMP_M, JUMP_ACCURACY_FACTOR * fix.accuracyM);
  const isNear = (other: Position | null, factor = 1) =>
    other !== null && measureDistanceM(other.point, fix.point) <= factor * jumpThresholdM;
  // The estimate lags a fast stream, so a fix may also continue from the last accepted one.
  if (isNear(filter.estimate) || (filter.jumpFixes.length === 0 && isNear(filter.latestFix))) {
    const outliers = filter.jumpFixes.filter(jumpFix => !isNear(jumpFix, OUTLIER_JUMP_FACTOR));
    const outlierCount = filter.outlierCount + outliers.length;
    return { ...stream, estimate: blendFix(filter.estimate, fix), jumpFixes: [], outlierCount };
  }
  const jumpFixes = [...filter.jumpFixes, fix];
  if (jumpFixes.length < JUMP_CONFIRMATION_COUNT) {
    return { ...stream, jumpFixes };
  }
  const accuracyM = Math.max(...jumpFixes.map(jumpFix => jumpFix.accuracyM));
  const estimate = { point: getMedianPoint(jumpFixes), accuracyM, timeMs: fix.timeMs };
  return { ...stream, estimate, jumpFixes: [] };
}

/**
 * Accepts the latest fix as it is once no other has followed to contradict it. With a noisy
 * receiver the silence is a dropout instead, and the fix before it may be an outlier.
 */
export function applySilence(filter: PositionFilter, nowMs: number): PositionFilter {
  const { latestFix, streamFixCount, outlierCount } = filter;
  if (!latestFix || nowMs - latestFix.timeMs < SILENCE_MS) {
    return filter;
  }
  const isReceiverNoisy =
    outlierCount >= NOISY_RECEIVER_OUTLIER_COUNT ||
    (streamFixCount >= STEADY_STREAM_FIX_COUNT && latestFix.accuracyM > PRECISE_ACCURACY_M);
  // Jump fixes are kept, so that a sparse stream still confirms a jump by their number.
  return isReceiverNoisy
    ? { ...filter, latestFix: null, streamFixCount: 0 }
    : { ...resetStream(filter), estimate: latestFix };
}

import { createRuler } from '../../src/lib/geometry';
import type { LonLat } from '../../src/lib/types';

/** Most of a phone's GPS error is slow drift, which averaging cannot remove. */
const DRIFT_VARIANCE_SHARE = 0.8;
const DRIFT_TIME_CONSTANT_S = 30;
/** The radius that holds 68% of fixes, in standard deviations of one axis. */
const ACCURACY_PER_SIGMA = 1.5;
const OUTLIER_PROBABILITY = 0.01;
const OUTLIER_RANGE_M = [30, 150] as const;

export type Random = () => number;

export function drawUniform(random: Random, [min, max]: readonly [number, number]): number {
  return min + (max - min) * random();
}

function drawNormal(random: Random): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

/**
 * A receiver that is read once a second. `sigmaM` is the standard deviation of its error on each
 * axis. An outlier reports the same accuracy as any other fix.
 */
export function createGpsReceiver(sigmaM: number, random: Random) {
  const driftSigmaM = sigmaM * Math.sqrt(DRIFT_VARIANCE_SHARE);
  const whiteSigmaM = sigmaM * Math.sqrt(1 - DRIFT_VARIANCE_SHARE);
  const retention = Math.exp(-1 / DRIFT_TIME_CONSTANT_S);
  const innovationSigmaM = driftSigmaM * Math.sqrt(1 - retention ** 2);
  let driftM = [driftSigmaM * drawNormal(random), driftSigmaM * drawNormal(random)];

  return function readFix(truePoint: LonLat): { point: LonLat; accuracyM: number } {
    driftM = driftM.map(axisM => axisM * retention + innovationSigmaM * drawNormal(random));
    const [eastM, northM] = driftM.map(axisM => axisM + whiteSigmaM * drawNormal(random));
    const ruler = createRuler(truePoint);
    const point = ruler.offset(truePoint, eastM, northM);
    return {
      point:
        random() < OUTLIER_PROBABILITY
          ? ruler.destination(point, drawUniform(random, OUTLIER_RANGE_M), 360 * random())
          : point,
      accuracyM: ACCURACY_PER_SIGMA * sigmaM * drawUniform(random, [0.8, 1.2]),
    };
  };
}

import { createRuler, measureLengthM } from '../lib/geometry';
import type { LonLat, Phase, Route } from '../lib/types';
import { passesEndEarly } from './routeMetrics';
import { estimateDurationS } from './target';
import { ARRIVAL_RADIUS_M, OUTBOUND_SHARE } from './thresholds';

const ARRIVAL_INSTRUCTIONS: Record<Phase, string> = {
  1: 'Arrive at your destination',
  2: 'Arrive home',
};

/** The shares of the target between which the outbound leg may end at a turn. */
const MIN_TURN_SHARE = 0.32;
const MAX_TURN_SHARE = 0.42;
/** The shares of the target at which it ends otherwise, in order of preference. */
const FALLBACK_SHARES = [OUTBOUND_SHARE, 0.35, 0.4];
/** A step that would begin this close to the new end is dropped. */
const MIN_LAST_STEP_M = 1;

/** The fields of `route` that a leg stores, with the arrival worded for `phase`. */
export function toLeg({ geometry, distanceM, durationS, steps }: Route, phase: Phase): Route {
  return {
    geometry,
    distanceM,
    durationS,
    steps: steps.map(step =>
      step.maneuver === 'arrive' ? { ...step, instruction: ARRIVAL_INSTRUCTIONS[phase] } : step,
    ),
  };
}

/** The distance along `line` to each of its vertices. */
function listVertexOffsetsM(line: LonLat[]): number[] {
  const ruler = createRuler(line[0]);
  let offsetM = 0;
  return line.map((point, index) => (offsetM += ruler.distance(line[index - 1] ?? point, point)));
}

function sliceRoute(route: Route, offsetsM: number[], endM: number): Route {
  const keptCount = offsetsM.filter(offsetM => offsetM < endM - MIN_LAST_STEP_M).length;
  const end = createRuler(route.geometry[0]).along(route.geometry, endM);
  const geometry = [...route.geometry.slice(0, keptCount), end];
  const distanceM = measureLengthM(geometry);
  const steps = route.steps
    .filter(step => step.fromIndex < keptCount)
    .map(step => ({
      ...step,
      distanceM: Math.min(step.distanceM, distanceM - offsetsM[step.fromIndex]),
    }));
  steps.push({
    instruction: ARRIVAL_INSTRUCTIONS[1],
    maneuver: 'arrive',
    distanceM: 0,
    fromIndex: keptCount,
  });
  return { geometry, distanceM, durationS: estimateDurationS(distanceM), steps };
}

/**
 * Truncates `route` at about `OUTBOUND_SHARE` of the target, at a turn if one is near: a turn is a
 * junction, so the return leg has another street to leave by. Null if no end point is usable.
 */
export function truncateOutbound(route: Route, targetDistanceM: number): Route | null {
  const offsetsM = listVertexOffsetsM(route.geometry);
  const lengthM = offsetsM[offsetsM.length - 1];
  if (lengthM < 2 * ARRIVAL_RADIUS_M) {
    return null;
  }
  const idealM = targetDistanceM * OUTBOUND_SHARE;
  const turnOffsetsM = route.steps
    .filter(step => step.maneuver !== 'arrive')
    .map(step => offsetsM[step.fromIndex])
    .filter(offsetM => offsetM >= targetDistanceM * MIN_TURN_SHARE)
    .filter(offsetM => offsetM <= targetDistanceM * MAX_TURN_SHARE)
    .sort((a, b) => Math.abs(a - idealM) - Math.abs(b - idealM));
  const fallbackOffsetsM = FALLBACK_SHARES.map(share => Math.min(lengthM, share * targetDistanceM));

  for (const endM of [...turnOffsetsM, ...fallbackOffsetsM]) {
    const leg = sliceRoute(route, offsetsM, endM);
    if (!passesEndEarly(leg.geometry)) {
      return leg;
    }
  }
  return null;
}

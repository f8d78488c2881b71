import type { LonLat, Phase, Route } from '../lib/types';
import { findEarlyArrivalM, passesEndEarly } from './routeMetrics';
import { listVertexOffsetsM, sliceRouteTo } from './routeSlices';
import { ARRIVAL_RADIUS_M } from './thresholds';

const ARRIVAL_INSTRUCTIONS: Record<Phase, string> = {
  1: 'Arrive at your destination',
  2: 'Arrive home',
};

const MIN_LEG_M = 2 * ARRIVAL_RADIUS_M;
/** The outbound leg ends at a turn if one is within this share of its ideal length. */
const TURN_TOLERANCE = 0.12;
/** The shares of the ideal length at which it ends otherwise, in order of preference. */
const FALLBACK_SHARES = [1, 0.93, 1.07];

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

/**
 * Truncates `route` at about `idealLengthM`, at a turn if one is near: a turn is a junction, so the
 * return leg has another street to leave by. Null if no end point is usable.
 */
export function truncateOutbound(route: Route, idealLengthM: number): Route | null {
  const offsetsM = listVertexOffsetsM(route.geometry);
  const routeLengthM = offsetsM[offsetsM.length - 1];
  if (routeLengthM < MIN_LEG_M) {
    return null;
  }
  const measureErrorM = (offsetM: number) => Math.abs(offsetM - idealLengthM);
  const turnOffsetsM = route.steps
    .filter(step => step.maneuver !== 'arrive')
    .map(step => offsetsM[step.fromIndex])
    .filter(offsetM => measureErrorM(offsetM) <= idealLengthM * TURN_TOLERANCE)
    .sort((a, b) => measureErrorM(a) - measureErrorM(b));
  const fallbackOffsetsM = FALLBACK_SHARES.map(share =>
    Math.min(routeLengthM, share * idealLengthM),
  );

  for (const lengthM of [...turnOffsetsM, ...fallbackOffsetsM]) {
    const leg = sliceRouteTo(route, lengthM);
    if (!passesEndEarly(leg.geometry)) {
      return toLeg(leg, 1);
    }
  }
  return null;
}

/** Ends `route` where it comes closest to `home`, if it does so well before its end. */
export function truncateReturn(route: Route, home: LonLat): Route {
  const arrivalM = findEarlyArrivalM(route.geometry, home);
  return arrivalM !== null && arrivalM >= MIN_LEG_M ? sliceRouteTo(route, arrivalM) : route;
}

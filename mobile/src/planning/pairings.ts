import { createRuler } from '../lib/geometry';
import type { LonLat, Route } from '../lib/types';
import { listVertexOffsetsM, sliceRouteFrom, sliceRouteTo } from './routeSlices';
import { LENGTH_TOLERANCE } from './thresholds';

const SAME_POINT_RADIUS_M = 1.5;
/** A shorter spur is rounding, not a U-turn. */
const MIN_SPUR_M = 3;
/** Trimming leaves each leg at least this share of the target. */
const MIN_LEG_SHARE = 0.2;
/** A spur is also trimmed to these shares of the target: just on target, and just accepted. */
const TRIMMED_LENGTH_SHARES = [1.015, 1 - LENGTH_TOLERANCE + 0.015];

/**
 * A way to join the outbound leg to a return route. Where the return route begins by retracing the
 * outbound leg, the destination is the tip of a spur, and can move back along it by `trimM`.
 */
export interface Pairing {
  returnRoute: Route;
  trimM: number;
  distanceM: number;
  hasSpur: boolean;
}

export type Legs = [outbound: Route, inbound: Route];

/** How far `line` follows `reference`, whose vertices are at `offsetsM`, from their common start. */
function measureCommonPrefixM(line: LonLat[], reference: LonLat[], offsetsM: number[]): number {
  const ruler = createRuler(line[0]);
  let prefixM = 0;
  let segmentEnd = 1;
  for (let index = 1; index < line.length; index++) {
    const offsetM = prefixM + ruler.distance(line[index - 1], line[index]);
    while (offsetsM[segmentEnd] < offsetM && segmentEnd < reference.length - 1) {
      segmentEnd++;
    }
    const gapM = ruler.pointToSegmentDistance(
      line[index],
      reference[segmentEnd - 1],
      reference[segmentEnd],
    );
    if (gapM > SAME_POINT_RADIUS_M) {
      break;
    }
    prefixM = offsetM;
  }
  return prefixM;
}

export function listPairings(
  outbound: Route,
  returnRoutes: Route[],
  targetDistanceM: number,
): Pairing[] {
  const reversedOutbound = [...outbound.geometry].reverse();
  const offsetsM = listVertexOffsetsM(reversedOutbound);
  return returnRoutes.flatMap(returnRoute => {
    const fullM = outbound.distanceM + returnRoute.distanceM;
    const spurM = measureCommonPrefixM(returnRoute.geometry, reversedOutbound, offsetsM);
    const spareM =
      Math.min(outbound.distanceM, returnRoute.distanceM) - MIN_LEG_SHARE * targetDistanceM;
    const trimsM = [
      spurM,
      ...TRIMMED_LENGTH_SHARES.map(share => (fullM - share * targetDistanceM) / 2),
    ].filter(trimM => trimM >= MIN_SPUR_M && trimM <= Math.min(spurM, spareM));
    return [0, ...trimsM].map(trimM => ({
      returnRoute,
      trimM,
      distanceM: fullM - 2 * trimM,
      hasSpur: spurM - trimM >= MIN_SPUR_M,
    }));
  });
}

export function buildLegs(outbound: Route, { returnRoute, trimM }: Pairing): Legs {
  return trimM === 0
    ? [outbound, returnRoute]
    : [sliceRouteTo(outbound, outbound.distanceM - trimM), sliceRouteFrom(returnRoute, trimM)];
}

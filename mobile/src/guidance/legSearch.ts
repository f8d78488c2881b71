import type { LonLat } from '../lib/types';
import { findVertexIndex, getPointAt, type LegProfile } from './legProfile';

interface LegMatch {
  progressM: number;
  /** Distance from the searched position to the leg at `progressM`. */
  offsetM: number;
}

interface LegSearch {
  position: LonLat;
  /** The part of the leg before this distance is not searched. */
  minProgressM: number;
  /** The first candidate. It has no penalty, and the nearer it is, the faster the search. */
  progressM: number;
  /** Other candidates are considered only below this cost. */
  maxCostM?: number;
  /** A non-negative cost in metres, added to a candidate's offset. */
  getPenaltyM?(candidateProgressM: number): number;
}

/**
 * The point of the leg with the lowest offset plus penalty.
 *
 * No point within `d - cost` along the leg of a vertex at distance `d` can beat `cost`, so the
 * search skips that part and visits only a few vertices far from `position`.
 */
export function searchLeg(profile: LegProfile, search: LegSearch): LegMatch {
  const { leg, ruler, vertexDistancesM } = profile;
  const { position, minProgressM, maxCostM = Infinity, getPenaltyM } = search;
  let best = {
    progressM: search.progressM,
    offsetM: ruler.distance(position, getPointAt(profile, search.progressM)),
  };
  let bestCostM = Math.min(best.offsetM, maxCostM);

  let index = findVertexIndex(profile, minProgressM);
  while (index < leg.geometry.length - 1) {
    const segmentStartM = vertexDistancesM[index];
    const segmentLengthM = vertexDistancesM[index + 1] - segmentStartM;
    const skippableM = ruler.distance(position, leg.geometry[index]) - bestCostM;
    if (skippableM >= segmentLengthM) {
      index = Math.max(index + 1, findVertexIndex(profile, segmentStartM + skippableM));
      continue;
    }
    const { point, t } = ruler.pointOnLine(leg.geometry.slice(index, index + 2), position);
    const progressM = segmentStartM + t * segmentLengthM;
    const offsetM = ruler.distance(position, point);
    const costM = offsetM + (getPenaltyM?.(progressM) ?? 0);
    if (costM < bestCostM) {
      best = { progressM, offsetM };
      bestCostM = costM;
    }
    index++;
  }
  return best;
}

import type CheapRuler from 'cheap-ruler';
import {
  createLegProfile,
  findVertexIndex,
  getPointAt,
  type LegProfile,
} from '../guidance/legProfile';
import { MAX_RELIABLE_ACCURACY_M, OFF_ROUTE_DISTANCE_M } from '../guidance/thresholds';
import { toLonLat } from '../lib/geometry';
import { simplifyLine } from '../lib/simplifyLine';
import { splitRuns } from '../lib/splitRuns';
import type { LegPair, LonLat, Phase, TrackPoint } from '../lib/types';

/** A stretch that was walked: part of a leg, or the track itself where it left the legs. */
export interface WalkedPath {
  phase: Phase;
  coordinates: LonLat[];
}

const MIN_SAMPLE_SPACING_M = 15;
const MAX_SPEED_M_PER_S = 2.5;
/** A gap up to this length is bridged whatever its duration, since fixes can arrive in bursts. */
const MAX_SHORT_GAP_M = 200;
/** Allows for position noise, and for the 25 m that arrival cuts from each leg at a destination. */
const PROGRESS_TOLERANCE_M = 80;
/** Cost per metre of deviation from the expected progress, relative to a metre off the line. */
const PROGRESS_COST_WEIGHT = 0.3;
/** Cost of a segment that runs against the walker, which separates legs that share a street. */
const REVERSE_DIRECTION_COST_M = 30;
const END_SNAP_DISTANCE_M = 45;
const MIN_PATH_LENGTH_M = 10;
/** Shorter runs of unmatched samples are outliers. */
const MIN_DETOUR_SAMPLE_COUNT = 4;
/** The path between samples farther apart than this is unknown. */
const MAX_DETOUR_GAP_M = 80;
const DETOUR_TOLERANCE_M = 6;

/** Both legs as one line. */
interface MeasuredRoute extends LegProfile {
  outboundLengthM: number;
}

interface Sample {
  point: LonLat;
  timeS: number;
}

interface Match extends Sample {
  progressM: number;
}

type Interval = [startM: number, endM: number];

function measureRoute([outbound, inbound]: LegPair): MeasuredRoute {
  const profile = createLegProfile({
    ...outbound,
    geometry: [...outbound.geometry, ...inbound.geometry],
  });
  return { ...profile, outboundLengthM: profile.vertexDistancesM[outbound.geometry.length - 1] };
}

function sampleTrack(track: TrackPoint[], ruler: CheapRuler): Sample[] {
  const accuratePoints = track.filter(({ accuracyM }) => accuracyM <= MAX_RELIABLE_ACCURACY_M);
  const samples: Sample[] = [];
  accuratePoints.forEach((trackPoint, index) => {
    const point = toLonLat(trackPoint);
    const isEndPoint = index === 0 || index === accuratePoints.length - 1;
    if (isEndPoint || ruler.distance(samples.at(-1)!.point, point) >= MIN_SAMPLE_SPACING_M) {
      samples.push({ point, timeS: Date.parse(trackPoint.t) / 1000 });
    }
  });
  return samples;
}

/** The best projection of `point` within `range`, or null if the route there is out of reach. */
function projectPoint(
  route: MeasuredRoute,
  point: LonLat,
  range: Interval,
  previous: Match,
): number | null {
  const { ruler, vertexDistancesM } = route;
  const vertices = route.leg.geometry;
  const expectedProgressM = previous.progressM + ruler.distance(previous.point, point);
  const headingDeg = ruler.bearing(previous.point, point);
  const lastIndex = Math.min(findVertexIndex(route, range[1]), vertices.length - 2);
  let bestProgressM: number | null = null;
  let bestCost = Infinity;
  for (let index = findVertexIndex(route, range[0]); index <= lastIndex; index++) {
    const distanceM = ruler.pointToSegmentDistance(point, vertices[index], vertices[index + 1]);
    if (distanceM > OFF_ROUTE_DISTANCE_M) {
      continue;
    }
    const { t } = ruler.pointOnLine([vertices[index], vertices[index + 1]], point);
    const progressM =
      vertexDistancesM[index] + t * (vertexDistancesM[index + 1] - vertexDistancesM[index]);
    const segmentBearingDeg = ruler.bearing(vertices[index], vertices[index + 1]);
    const isReverse = Math.cos(((segmentBearingDeg - headingDeg) * Math.PI) / 180) < 0;
    const cost =
      distanceM +
      PROGRESS_COST_WEIGHT * Math.abs(progressM - expectedProgressM) +
      (isReverse ? REVERSE_DIRECTION_COST_M : 0);
    if (cost < bestCost && progressM >= range[0] && progressM <= range[1]) {
      bestProgressM = progressM;
      bestCost = cost;
    }
  }
  return bestProgressM;
}

/** `isContinuous` is true if the route from `previous` to the match is walkable in the time. */
function matchSample(
  route: MeasuredRoute,
  sample: Sample,
  previous: Match,
): { progressM: number; isContinuous: boolean } | null {
  const shortGapM = Math.min(route.ruler.distance(previous.point, sample.point), MAX_SHORT_GAP_M);
  const reachM = Math.max(shortGapM, (sample.timeS - previous.timeS) * MAX_SPEED_M_PER_S);
  const range: Interval = [
    previous.progressM - PROGRESS_TOLERANCE_M,
    previous.progressM + reachM + PROGRESS_TOLERANCE_M,
  ];
  const reachedM = projectPoint(route, sample.point, range, previous);
  const progressM = reachedM ?? projectPoint(route, sample.point, [0, Infinity], previous);
  return progressM === null ? null : { progressM, isContinuous: reachedM !== null };
}

function sliceRoute(route: MeasuredRoute, [startM, endM]: Interval): LonLat[] {
  const { leg, vertexDistancesM } = route;
  const innerVertices = leg.geometry.filter(
    (_, index) => vertexDistancesM[index] > startM && vertexDistancesM[index] < endM,
  );
  return [getPointAt(route, startM), ...innerVertices, getPointAt(route, endM)];
}

function mergeIntervals(intervals: Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const [startM, endM] of [...intervals].sort((first, second) => first[0] - second[0])) {
    const last = merged.at(-1);
    if (last && startM <= last[1]) {
      last[1] = Math.max(last[1], endM);
    } else {
      merged.push([startM, endM]);
    }
  }
  return merged;
}

function toLegPaths(route: MeasuredRoute, intervals: Interval[]): WalkedPath[] {
  const { lengthM } = route;
  return mergeIntervals(intervals)
    .filter(([startM, endM]) => endM - startM >= MIN_PATH_LENGTH_M)
    .flatMap(interval => {
      const startM = interval[0] <= END_SNAP_DISTANCE_M ? 0 : interval[0];
      const endM = interval[1] >= lengthM - END_SNAP_DISTANCE_M ? lengthM : interval[1];
      const parts: [Phase, Interval][] = [
        [1, [startM, Math.min(endM, route.outboundLengthM)]],
        [2, [Math.max(startM, route.outboundLengthM), endM]],
      ];
      return parts
        .filter(([, part]) => part[1] - part[0] >= MIN_PATH_LENGTH_M)
        .map(([phase, part]) => ({ phase, coordinates: sliceRoute(route, part) }));
    });
}

/** Joins `detour` to the route at both ends, and splits it where the track has a gap. */
function toDetourPaths(
  route: MeasuredRoute,
  detour: LonLat[],
  exitProgressM: number,
  entryProgressM?: number,
): WalkedPath[] {
  const entryPoints = entryProgressM === undefined ? [] : [getPointAt(route, entryProgressM)];
  const points = [getPointAt(route, exitProgressM), ...detour, ...entryPoints];
  const runs = splitRuns(points, (from, to) => route.ruler.distance(from, to) > MAX_DETOUR_GAP_M);
  const phase = exitProgressM < route.outboundLengthM ? 1 : 2;
  return runs
    .filter(run => run.length >= MIN_DETOUR_SAMPLE_COUNT)
    .map(run => ({ phase, coordinates: simplifyLine(run, DETOUR_TOLERANCE_M) }));
}

/**
 * Reduces `track`, oldest point first, to the paths that were walked. Where the track follows the
 * legs the paths have the legs' vertices, so that walks along one street yield identical segments.
 */
export function matchTrack(legs: LegPair, startedAt: string, track: TrackPoint[]): WalkedPath[] {
  const route = measureRoute(legs);
  const intervals: Interval[] = [];
  const detourPaths: WalkedPath[] = [];
  // A walk begins at the start of its route, which covers the wait for the first fix.
  let previous: Match = {
    point: legs[0].geometry[0],
    timeS: Date.parse(startedAt) / 1000,
    progressM: 0,
  };
  let detour: LonLat[] = [];

  const samples = sampleTrack(track, route.ruler);
  for (const [index, sample] of samples.entries()) {
    const match = matchSample(route, sample, previous);
    if (!match) {
      detour.push(sample.point);
      continue;
    }
    const { progressM, isContinuous } = match;
    const next = samples.at(index + 1);
    if (!isContinuous && next && matchSample(route, next, previous)?.isContinuous) {
      // An outlier that landed on another part of the route.
      continue;
    }
    if (detour.length >= MIN_DETOUR_SAMPLE_COUNT) {
      detourPaths.push(...toDetourPaths(route, detour, previous.progressM, progressM));
    } else if (isContinuous) {
      intervals.push([
        Math.min(previous.progressM, progressM),
        Math.max(previous.progressM, progressM),
      ]);
    }
    previous = { ...sample, progressM };
    detour = [];
  }
  if (detour.length >= MIN_DETOUR_SAMPLE_COUNT) {
    detourPaths.push(...toDetourPaths(route, detour, previous.progressM));
  }
  return [...toLegPaths(route, intervals), ...detourPaths];
}

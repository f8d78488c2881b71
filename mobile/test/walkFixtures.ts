import { createRuler, measureLengthM, resampleLine } from '../src/lib/geometry';
import type { LonLat, Phase, RouteLeg, Settings, TrackPoint, Walk } from '../src/lib/types';
import type { Repositories, WalkWithLegs } from '../src/storage/types';

const WALKING_SPEED_M_PER_S = 1.4;
const TRACK_SPACING_M = 8;
const ORIGIN: LonLat = [13.2612, 53.5574];

type PointM = [eastM: number, northM: number];

export const SETTINGS_FIXTURE: Settings = {
  dailyGoal: 10000,
  strideM: 0.75,
  homeLon: ORIGIN[0],
  homeLat: ORIGIN[1],
  units: 'km',
  onboarded: true,
};

/** Converts offsets from the home point of `SETTINGS_FIXTURE` to coordinates. */
export function createLine(...points: PointM[]): LonLat[] {
  const ruler = createRuler(ORIGIN);
  return points.map(([eastM, northM]) => ruler.offset(ORIGIN, eastM, northM));
}

export interface WalkFixtureOptions extends Partial<Walk> {
  /** The legs default to a 3 km square. */
  outbound?: LonLat[];
  inbound?: LonLat[];
}

let walkCount = 0;

function createLeg(walkId: string, phase: Phase, geometry: LonLat[]): RouteLeg {
  const distanceM = measureLengthM(geometry);
  return {
    id: `${walkId}-${phase}`,
    walkId,
    phase,
    geometry,
    distanceM,
    durationS: Math.round(distanceM / WALKING_SPEED_M_PER_S),
    steps: [
      { instruction: 'Head east on Mill Lane', distanceM, fromIndex: 0, maneuver: 'depart' },
      { instruction: 'Arrive', distanceM: 0, fromIndex: geometry.length - 1, maneuver: 'arrive' },
    ],
  };
}

export function createPlannedWalk({
  outbound = createLine([0, 0], [750, 0], [750, 750]),
  inbound = createLine([750, 750], [0, 750], [0, 0]),
  ...overrides
}: WalkFixtureOptions = {}): WalkWithLegs {
  const [destLon, destLat] = outbound[outbound.length - 1];
  const [homeLon, homeLat] = inbound[inbound.length - 1];
  const walk: Walk = {
    id: `walk-${++walkCount}`,
    createdAt: new Date().toISOString(),
    strategy: 'loop-anticlockwise',
    status: 'planned',
    targetSteps: 4000,
    plannedDistanceM: measureLengthM(outbound) + measureLengthM(inbound),
    destLat,
    destLon,
    startSteps: 0,
    endSteps: null,
    actualDistanceM: 0,
    startedAt: null,
    endedAt: null,
    overlapPct: 0,
    note: null,
    dailyGoal: SETTINGS_FIXTURE.dailyGoal,
    bearingDeg: 45,
    homeLat,
    homeLon,
    durationS: 0,
    newDistanceM: 0,
    checkpoint: null,
    ...overrides,
  };
  return { walk, legs: [createLeg(walk.id, 1, outbound), createLeg(walk.id, 2, inbound)] };
}

/** An exact track along `line` at walking speed. */
export function createTrack(walkId: string, line: LonLat[], startedAt: string): TrackPoint[] {
  const intervalMs = (1000 * TRACK_SPACING_M) / WALKING_SPEED_M_PER_S;
  return resampleLine(line, TRACK_SPACING_M).map(([lon, lat], index) => ({
    walkId,
    t: new Date(Date.parse(startedAt) + index * intervalMs).toISOString(),
    lat,
    lon,
    accuracyM: 5,
  }));
}

export interface EndedWalkOptions extends WalkFixtureOptions {
  /** Defaults to both legs in full. */
  walkedLine?: LonLat[];
}

/** Stores a walk with its track. By default it started now, is completed and took 4,000 steps. */
export async function storeEndedWalk(
  repositories: Repositories,
  { walkedLine, outbound, inbound, ...overrides }: EndedWalkOptions = {},
): Promise<Walk> {
  const startedAt = overrides.startedAt ?? new Date().toISOString();
  const planned = createPlannedWalk({
    outbound,
    inbound,
    createdAt: startedAt,
    ...(overrides.id && { id: overrides.id }),
  });
  const line = walkedLine ?? planned.legs.flatMap(leg => leg.geometry);
  const actualDistanceM = measureLengthM(line);
  const durationS = Math.round(actualDistanceM / WALKING_SPEED_M_PER_S);
  const walk: Walk = {
    ...planned.walk,
    status: 'completed',
    startSteps: 6000,
    endSteps: 10000,
    actualDistanceM,
    durationS,
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + durationS * 1000).toISOString(),
    ...overrides,
  };
  await repositories.walks.savePlanned(planned);
  await repositories.walks.saveEnded({ walk, trackPoints: createTrack(walk.id, line, startedAt) });
  return (await repositories.walks.findById(walk.id))!.walk;
}

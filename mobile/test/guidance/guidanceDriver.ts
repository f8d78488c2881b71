import { listCues, type Cue } from '../../src/guidance/cues';
import { createGuidanceState } from '../../src/guidance/guidanceState';
import { reduceGuidance, type GuidanceEvent } from '../../src/guidance/reduceGuidance';
import { createRuler, measureLengthM } from '../../src/lib/geometry';
import type { LonLat, Units, Walk } from '../../src/lib/types';
import { toWalkView } from '../../src/session/walkView';
import type { WalkWithLegs } from '../../src/storage/types';
import { createRoute } from '../syntheticRouter';
import { createLine, createPlannedWalk } from '../walkFixtures';

export type PointM = [eastM: number, northM: number];

/** Points as in an SVG polyline, in metres east and north of home: '0,0 100,0 100,50'. */
export type PathM = string;

export const START_DAY = '2027-01-10';
const WALKING_SPEED_MPS = 1.4;

export interface WalkOptions extends Partial<Walk> {
  outbound?: PathM;
  inbound?: PathM;
}

export function toPoint(pointM: PointM): LonLat {
  return createLine(pointM)[0];
}

export function parsePath(path: PathM): LonLat[] {
  return path.split(' ').map(point => toPoint(point.split(',').map(Number) as PointM));
}

/** Points `spacingM` apart along `path`, after its first point and up to its last. */
export function samplePath(path: PathM, spacingM = WALKING_SPEED_MPS): LonLat[] {
  const line = parsePath(path);
  const ruler = createRuler(line[0]);
  const length = Math.ceil(measureLengthM(line) / spacingM);
  return Array.from({ length }, (_, index) => ruler.along(line, (index + 1) * spacingM));
}

/** A planned walk with an instruction at every corner; by default, round a 300 m square. */
export function createTestWalk({
  outbound = '0,0 300,0 300,300',
  inbound = `${outbound.split(' ').pop()} 0,300 0,0`,
  ...overrides
}: WalkOptions = {}): WalkWithLegs {
  const lines = { outbound: parsePath(outbound), inbound: parsePath(inbound) };
  const { walk, legs } = createPlannedWalk({ ...lines, ...overrides });
  return {
    walk,
    legs: [
      { ...legs[0], ...createRoute(lines.outbound) },
      { ...legs[1], ...createRoute(lines.inbound) },
    ],
  };
}

/** Runs the reducer on a clock of its own, for a walk that starts at 6,000 of 10,000 steps. */
export function startGuidance(options: WalkOptions = {}, units: Units = 'km') {
  const { walk, legs } = createTestWalk({ status: 'outbound', startSteps: 6000, ...options });
  let nowMs = 0;

  const driver = {
    state: createGuidanceState(walk, legs, { nowMs, day: START_DAY }),
    cues: [] as Cue[],
    getView: () => toWalkView(driver.state, 'granted', undefined),

    dispatch(event: GuidanceEvent) {
      const previous = driver.state;
      driver.state = reduceGuidance(previous, event, nowMs);
      driver.cues.push(...listCues(previous, driver.state, units));
    },

    /** Lets time pass with no event, as while the app is suspended. */
    skipTime(seconds: number) {
      nowMs += seconds * 1000;
    },

    wait(seconds: number) {
      for (let second = 0; second < seconds; second++) {
        driver.skipTime(1);
        driver.dispatch({ type: 'tick' });
      }
    },

    emitFix(pointM: PointM, accuracyM = 5) {
      driver.dispatch({ type: 'fix', point: toPoint(pointM), accuracyM });
    },

    /** One fix, followed by enough silence for it to be accepted. */
    jumpTo(pointM: PointM, accuracyM = 5) {
      driver.emitFix(pointM, accuracyM);
      driver.wait(2);
    },

    /** A fix every second along `path`. */
    walk(path: PathM, accuracyM = 5) {
      for (const point of samplePath(path)) {
        driver.wait(1);
        driver.dispatch({ type: 'fix', point, accuracyM });
      }
    },

    stand(pointM: PointM, seconds: number, accuracyM = 5) {
      for (let second = 0; second < seconds; second++) {
        driver.wait(1);
        driver.emitFix(pointM, accuracyM);
      }
    },

    lockScreen(seconds: number) {
      driver.dispatch({ type: 'interrupt' });
      driver.skipTime(seconds);
      driver.dispatch({ type: 'tick' });
      driver.dispatch({ type: 'interrupt' });
    },

    readSteps(todaySteps: number, day = START_DAY) {
      driver.dispatch({ type: 'steps', reading: { todaySteps, day }, strideM: 0.75 });
    },
  };
  return driver;
}

export function expectWithin(actual: number, expected: number, tolerance: number): void {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

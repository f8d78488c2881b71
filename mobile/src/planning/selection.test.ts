import { createRoute } from '../../test/syntheticRouter';
import { createLine } from '../../test/walkFixtures';
import { EMPTY_COVERAGE, listLineCells } from '../coverage/coverageIndex';
import { measureDistanceM } from '../lib/geometry';
import { selectBestCandidate } from './selection';

const [HOME] = createLine([0, 0]);
const OUTBOUND = createRoute(createLine([0, 0], [0, 1000]));

/** A return route to the east that makes the walk `totalM` long and retraces its first `overlapM`. */
function createReturn(totalM, { overlapM = 0, side = 1 } = {}) {
  const eastM = (side * (totalM - 2000)) / 2;
  return createRoute(
    createLine([0, 1000], [eastM, 1000], [eastM, overlapM], [0, overlapM], [0, 0]),
  );
}

function selectPlan(returnRoutes, { walked = null, strategy = 'out-and-back' } = {}) {
  const coverage = walked ? new Set(listLineCells(walked.geometry)) : EMPTY_COVERAGE;
  const request = { start: HOME, home: HOME, targetDistanceM: 3000, coverage };
  return selectBestCandidate(request, { strategy, outbound: OUTBOUND, returnRoutes }, null)?.plan;
}

it('prefers 108% of the target to 99%', () => {
  expect(selectPlan([createReturn(2970), createReturn(3240)]).distanceM).toBeCloseTo(3240, -1);
});

it('prefers a long walk to an equally short one', () => {
  expect(selectPlan([createReturn(2650), createReturn(3350)]).distanceM).toBeCloseTo(3350, -1);
});

it('prefers the lower overlap among pairs on target', () => {
  const plan = selectPlan([createReturn(3100, { overlapM: 300 }), createReturn(3200)]);

  expect(plan.overlapPct).toBeLessThan(2);
});

it('prefers an accepted short pair to one on target with over 30% overlap', () => {
  const plan = selectPlan([createReturn(3100, { overlapM: 700 }), createReturn(2600)]);

  expect(plan.issues).toEqual([]);
});

it('prefers an accepted short pair to one on target at the very limit of overlap', () => {
  const plan = selectPlan([createReturn(3100, { overlapM: 605 }), createReturn(2900)]);

  expect(plan.distanceM).toBeCloseTo(2900, -1);
});

it('prefers new streets among pairs on target', () => {
  const walked = createReturn(3050);

  expect(selectPlan([walked, createReturn(3250)], { walked }).distanceM).toBeCloseTo(3250, -1);
});

it('does not leave the target length for new streets', () => {
  const walked = createReturn(3050);

  expect(selectPlan([walked, createReturn(2900)], { walked }).distanceM).toBeCloseTo(3050, -1);
});

it('does not exceed the overlap limit for new streets', () => {
  const walked = createReturn(3050);

  const plan = selectPlan([walked, createReturn(3250, { overlapM: 700 })], { walked });

  expect(plan.issues).toEqual([]);
});

it('prefers fewer turns among otherwise equal pairs', () => {
  const zigzag = createRoute(
    createLine([0, 1000], [300, 1000], [300, 600], [550, 600], [550, 0], [0, 0]),
  );
  const rectangle = createRoute(createLine([0, 1000], [550, 1000], [550, 0], [0, 0]));

  expect(selectPlan([zigzag, rectangle]).inbound.geometry).toEqual(rectangle.geometry);
});

it('prefers a loop to one with a hairpin along both sides of a street', () => {
  const hairpin = createRoute(
    createLine([0, 1000], [550, 1000], [550, 980], [250, 980], [250, 0], [0, 0]),
  );
  const zigzag = createRoute(
    createLine([0, 1000], [300, 1000], [300, 600], [550, 600], [550, 0], [0, 0]),
  );

  expect(selectPlan([hairpin, zigzag]).inbound.geometry).toEqual(zigzag.geometry);
});

describe('a return route that begins by retracing 200 m', () => {
  const createSpurReturn = eastM =>
    createRoute(createLine([0, 1000], [0, 800], [eastM, 800], [eastM, 0], [0, 0]));

  it('moves the destination back to the junction when the walk stays on target', () => {
    const plan = selectPlan([createSpurReturn(750)]);

    expect(measureDistanceM(plan.destination, createLine([0, 800])[0])).toBeLessThan(0.1);
    expect(plan.distanceM).toBeCloseTo(3100, 0);
  });

  it('keeps as much of the spur as the target needs', () => {
    const plan = selectPlan([createSpurReturn(680)]);

    expect(plan.distanceM).toBeCloseTo(3045, 0);
    expect(measureDistanceM(plan.destination, plan.inbound.geometry[0])).toBeLessThan(0.1);
  });
});

it('reports the share of new streets over both legs', () => {
  const plan = selectPlan([createReturn(3000)], { walked: OUTBOUND });

  expect(Math.abs(plan.newStreetsPct - 66)).toBeLessThanOrEqual(2);
});

it('prefers the requested direction to the target length', () => {
  const routes = [createReturn(3100, { side: -1 }), createReturn(2900)];

  expect(selectPlan(routes, { strategy: 'loop-clockwise' }).distanceM).toBeCloseTo(2900, -1);
});

it('names a loop after its real direction when the requested one is not available', () => {
  const plan = selectPlan([createReturn(3100, { side: -1 })], { strategy: 'loop-clockwise' });

  expect(plan.strategy).toBe('loop-anticlockwise');
});

it('rejects a return leg that passes home before its end', () => {
  const route = createRoute(createLine([0, 1000], [300, 1000], [10, -10], [10, -400], [0, 0]));

  expect(selectPlan([route])).toBeUndefined();
});

it.each([
  [2500, 0, ['too-short']],
  [2560, 0, []],
  [3440, 0, []],
  [3500, 0, ['too-long']],
  [3030, 650, ['high-overlap']],
  [2400, 650, ['too-short', 'high-overlap']],
])('gives a %d m walk that retraces %d m the issues %j', (totalM, overlapM, expected) => {
  expect(selectPlan([createReturn(totalM, { overlapM })]).issues).toEqual(expected);
});

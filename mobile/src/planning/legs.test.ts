import { createRoute } from '../../test/syntheticRouter';
import { createLine } from '../../test/walkFixtures';
import { measureLengthM } from '../lib/geometry';
import { truncateOutbound } from './legs';

const IDEAL_LENGTH_M = 375;

function truncateLine(...points) {
  return truncateOutbound(createRoute(createLine(...points)), IDEAL_LENGTH_M);
}

it('ends at the turn nearest to the ideal length', () => {
  expect(truncateLine([0, 0], [330, 0], [330, 60], [600, 60]).distanceM).toBeCloseTo(390, 0);
});

it('ends at the ideal length when no turn is near', () => {
  expect(truncateLine([0, 0], [100, 0], [100, 500]).distanceM).toBeCloseTo(375, 0);
});

it('keeps the whole of a route that is shorter than that', () => {
  expect(truncateLine([0, 0], [100, 0], [100, 150]).distanceM).toBeCloseTo(250, 0);
});

it('replaces the steps from the cut on with an arrival at the last vertex', () => {
  const leg = truncateLine([0, 0], [100, 0], [100, 270], [400, 270]);

  expect(leg.geometry).toHaveLength(3);
  expect(leg.steps).toMatchObject([
    { maneuver: 'depart', fromIndex: 0 },
    { maneuver: 'left', fromIndex: 1 },
    { maneuver: 'arrive', fromIndex: 2, instruction: 'Arrive at your destination', distanceM: 0 },
  ]);
});

it('shortens the last step, so that the steps add up to the leg', () => {
  const leg = truncateLine([0, 0], [100, 0], [100, 500]);

  const stepSumM = leg.steps.reduce((sum, step) => sum + step.distanceM, 0);
  expect(stepSumM).toBeCloseTo(measureLengthM(leg.geometry), 0);
});

it('skips a turn that the leg would pass earlier', () => {
  const leg = truncateLine([0, 0], [310, 0], [310, 20], [265, 20], [265, 300]);

  expect(leg.distanceM).toBeCloseTo(330, 0);
});

it('gives no leg when every end point is passed earlier', () => {
  expect(truncateLine([0, 0], [250, 0], [250, 10], [0, 10])).toBeNull();
});

it('gives no leg for a route that ends where it starts', () => {
  expect(truncateLine([0, 0], [0, 0])).toBeNull();
});

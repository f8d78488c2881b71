import { createRoute } from '../../test/syntheticRouter';
import { createLine } from '../../test/walkFixtures';
import { sliceRouteFrom } from './routeSlices';

const ROUTE = createRoute(createLine([0, 0], [0, 100], [200, 100], [200, 400]));

it('replaces the turn at the new start with a departure along the same street', () => {
  expect(sliceRouteFrom(ROUTE, 100).steps).toMatchObject([
    { maneuver: 'depart', fromIndex: 0, instruction: 'Head east on Street 1' },
    { maneuver: 'left', fromIndex: 1, instruction: 'Turn left onto Street 2' },
    { maneuver: 'arrive', fromIndex: 2 },
  ]);
});

it('shortens the first step when the new start is between two turns', () => {
  const { distanceM, steps } = sliceRouteFrom(ROUTE, 150);

  expect(distanceM).toBeCloseTo(450, 0);
  expect(steps.map(step => Math.round(step.distanceM))).toEqual([150, 300, 0]);
});

it('gives only the compass point when the step names no way', () => {
  const steps = ROUTE.steps.map(step => ({ ...step, instruction: 'Take the steps' }));

  expect(sliceRouteFrom({ ...ROUTE, steps }, 350).steps[0].instruction).toBe('Head north');
});

import { createLine } from '../../test/walkFixtures';
import { measureDistanceM } from '../lib/geometry';
import { getViaPoint, resolveStrategy, ROUTE_STRATEGIES } from './strategies';

const RANDOM_VALUES = [0, 0.4, 0.7, 0.999];

function listResolved(request) {
  return new Set(RANDOM_VALUES.map(value => resolveStrategy(request, () => value)));
}

it('keeps an explicit strategy, even that of the last walk', () => {
  const request = { strategy: 'out-and-back', recentWalks: [{ strategy: 'out-and-back' }] };

  expect(listResolved(request)).toEqual(new Set(['out-and-back']));
});

it.each(ROUTE_STRATEGIES)('resolves auto to both other strategies after %s', strategy => {
  const resolved = listResolved({ strategy: 'auto', recentWalks: [{ strategy }] });

  expect(resolved).toEqual(new Set(ROUTE_STRATEGIES.filter(other => other !== strategy)));
});

it('resolves auto to a strategy other than that of the replaced plan', () => {
  const resolved = listResolved({
    strategy: 'auto',
    recentWalks: [{ strategy: 'out-and-back' }],
    replacedPlan: { strategy: 'loop-clockwise' },
  });

  expect(resolved).toEqual(new Set(['loop-anticlockwise']));
});

it.each([
  ['loop-clockwise', 1, [606, 350]],
  ['loop-anticlockwise', -1, [-606, 350]],
  ['out-and-back', 1, [400, 500]],
])('places the via point of %s on side %d at %j', (strategy, side, expectedM) => {
  const [home, destination, expected] = createLine([0, 0], [0, 1000], expectedM);

  expect(measureDistanceM(getViaPoint(strategy, side, home, destination), expected)).toBeLessThan(
    1,
  );
});

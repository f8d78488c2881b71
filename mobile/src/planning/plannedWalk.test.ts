import { createRoute } from '../../test/syntheticRouter';
import { createLine } from '../../test/walkFixtures';
import { getDestination, getHomePoint } from '../lib/geometry';
import { createPlannedWalk } from './plannedWalk';

const [HOME, DESTINATION, CORNER] = createLine([0, 0], [0, 1000], [800, 500]);
const PLAN = {
  outbound: createRoute([HOME, DESTINATION]),
  inbound: createRoute([DESTINATION, CORNER, HOME]),
  destination: DESTINATION,
  home: HOME,
  bearingDeg: 12,
  strategy: 'loop-clockwise',
  distanceM: 2887,
  overlapPct: 2,
};

function createRows() {
  let idCount = 0;
  const createId = () => `id-${++idCount}`;
  return createPlannedWalk(PLAN, { targetSteps: 4000, dailyGoal: 10_000, nowMs: 0, createId });
}

it("creates a walk in status planned with the plan's figures", () => {
  expect(createRows().walk).toMatchObject({
    status: 'planned',
    createdAt: '1970-01-01T00:00:00.000Z',
    startedAt: null,
    strategy: 'loop-clockwise',
    targetSteps: 4000,
    dailyGoal: 10_000,
    plannedDistanceM: 2887,
    overlapPct: 2,
    bearingDeg: 12,
  });
});

it('stores the destination and the end point', () => {
  const { walk } = createRows();

  expect([getDestination(walk), getHomePoint(walk)]).toEqual([DESTINATION, HOME]);
});

it('creates a leg for each phase that refers to the walk', () => {
  expect(createRows().legs).toEqual([
    { ...PLAN.outbound, id: 'id-2', walkId: 'id-1', phase: 1 },
    { ...PLAN.inbound, id: 'id-3', walkId: 'id-1', phase: 2 },
  ]);
});

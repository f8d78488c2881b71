import { answerRouteRequest, createRoute } from '../../test/syntheticRouter';
import { createLine } from '../../test/walkFixtures';
import { recomputeLeg } from './recomputeLeg';

const [HOME, POSITION] = createLine([0, 0], [100, 1060]);
const RETURN_REQUEST = {
  phase: 2,
  position: POSITION,
  walkedGeometry: createLine([0, 0], [0, 1000], [100, 1000]),
  remainingGeometry: createLine([100, 1000], [500, 1000], [500, 0], [0, 0]),
};

async function recordRecompute(request, answer = answerRouteRequest) {
  const requestRoute = jest.fn(async routeRequest => answer(routeRequest));
  const leg = await recomputeLeg(request, { router: { requestRoute } });
  return { leg, requests: requestRoute.mock.calls.map(call => call[0]) };
}

function answerWith(...lines) {
  const [route, ...alternatives] = lines.map(createRoute);
  return () => ({ ...route, alternatives });
}

it('routes the outbound leg directly to the destination', async () => {
  const remainingGeometry = createLine([0, 500], [0, 2000]);

  const { leg, requests } = await recordRecompute({
    ...RETURN_REQUEST,
    phase: 1,
    remainingGeometry,
  });

  expect(requests).toEqual([{ from: POSITION, to: remainingGeometry[1] }]);
  expect(leg.steps.at(-1).instruction).toBe('Arrive at your destination');
});

it('keeps about the remaining length of the return leg', async () => {
  const { leg } = await recordRecompute(RETURN_REQUEST);

  expect(Math.abs(leg.distanceM / 1900 - 1)).toBeLessThan(0.05);
});

it('keeps about the remaining length near the end of a long walk', async () => {
  const { leg } = await recordRecompute({
    phase: 2,
    position: createLine([200, 60])[0],
    walkedGeometry: createLine([0, 0], [0, 3000], [2000, 3000], [2000, 0], [400, 0]),
    remainingGeometry: createLine([400, 0], [0, 0]),
  });

  expect(Math.abs(leg.distanceM / 400 - 1)).toBeLessThan(0.15);
});

it('asks once for a way home that avoids what was walked', async () => {
  const { requests } = await recordRecompute(RETURN_REQUEST);

  expect(requests).toMatchObject([
    { from: POSITION, to: HOME, avoid: RETURN_REQUEST.walkedGeometry },
  ]);
});

it('prefers a return leg that does not retrace the outbound leg', async () => {
  const retracing = createLine([100, 1060], [500, 1060], [500, 960], [0, 960], [0, 0]);
  const separate = createLine([100, 1060], [540, 1060], [540, 0], [0, 0]);

  const { leg } = await recordRecompute(RETURN_REQUEST, answerWith(retracing, separate));

  expect(leg.geometry).toEqual(separate);
});

it('prefers a short return leg to one that passes home early', async () => {
  const passing = createLine([100, 1060], [100, 90], [-10, -20], [-10, -380], [0, 0]);
  const short = createLine([100, 1060], [100, 0], [0, 0]);

  const { leg } = await recordRecompute(RETURN_REQUEST, answerWith(passing, short));

  expect(leg.geometry).toEqual(short);
});

it('returns a plain route, without the alternatives', async () => {
  const { leg } = await recordRecompute({ ...RETURN_REQUEST, phase: 1 });

  expect(Object.keys(leg).sort()).toEqual(['distanceM', 'durationS', 'geometry', 'steps']);
});

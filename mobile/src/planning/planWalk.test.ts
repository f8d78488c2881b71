import { createSeededRandom } from '../../test/seededRandom';
import { answerRouteRequest, createRoute } from '../../test/syntheticRouter';
import { createLine } from '../../test/walkFixtures';
import { RoutingError } from '../api/routingClient';
import { EMPTY_COVERAGE, listLineCells } from '../coverage/coverageIndex';
import { getLastPoint, measureBearingDeg, measureDistanceM, movePoint } from '../lib/geometry';
import { getPlanningArea, planWalk } from './planWalk';
import { isClockwise, passesEndEarly } from './routeMetrics';

const [HOME] = createLine([0, 0]);
const SEEDS = Array.from({ length: 30 }, (_, seed) => seed);

/** Starts a 3 km plan from home. `requests` fills as the planner calls `answer`. */
function startPlan({ answer = answerRouteRequest, seed = 1, signal, ...overrides } = {}) {
  const requests = [];
  const requestRoute = jest.fn(async request => answer(request, requests.push(request)));
  const request = {
    start: HOME,
    home: HOME,
    targetDistanceM: 3000,
    strategy: 'auto',
    recentWalks: [],
    coverage: EMPTY_COVERAGE,
    ...overrides,
  };
  const context = { router: { requestRoute }, random: createSeededRandom(seed), signal };
  return { result: planWalk(request, context), requests, requestRoute };
}

async function recordPlan(options?) {
  const { result, requests } = startPlan(options);
  return { plan: await result, requests };
}

async function listFirstBearings(options) {
  const recordings = await Promise.all(SEEDS.map(seed => recordPlan({ ...options, seed })));
  return recordings.map(({ requests }) => measureBearingDeg(HOME, requests[0].to));
}

function failRequests(error, shouldFail = () => true) {
  return (request, requestCount) => {
    if (shouldFail(request, requestCount)) {
      throw error;
    }
    return answerRouteRequest(request);
  };
}

/** Offers only the way back along the outbound leg. */
function retraceOutbound(request) {
  return request.avoid
    ? { ...createRoute([...request.avoid].reverse()), alternatives: [] }
    : answerRouteRequest(request);
}

function indexArea(westM, eastM) {
  const rows = Array.from({ length: 100 }, (_, index) => 40 * index - 2000);
  return new Set(
    rows.flatMap(northM => listLineCells(createLine([westM, northM], [eastM, northM]))),
  );
}

describe('the plan', () => {
  it.each([375, 3000, 24_000])('is accepted and 100-110%% of a %d m target', async targetM => {
    const { plan } = await recordPlan({ targetDistanceM: targetM });

    expect(plan.issues).toEqual([]);
    expect(plan.distanceM / targetM).toBeGreaterThanOrEqual(1);
    expect(plan.distanceM / targetM).toBeLessThanOrEqual(1.1);
  });

  it('has legs that meet at the destination', async () => {
    const { plan } = await recordPlan();

    expect(getLastPoint(plan.outbound.geometry)).toEqual(plan.destination);
    expect(plan.inbound.geometry[0]).toEqual(plan.destination);
  });

  it('words the last step of the return leg as arriving home', async () => {
    const { plan } = await recordPlan();

    expect(plan.inbound.steps.at(-1).instruction).toBe('Arrive home');
  });

  it.each([
    ['loop-clockwise', true],
    ['loop-anticlockwise', false],
  ])('runs in the direction of %s', async (strategy, expected) => {
    const { plan } = await recordPlan({ strategy });

    expect(isClockwise([...plan.outbound.geometry, ...plan.inbound.geometry])).toBe(expected);
  });

  it.each([300, 1000, 2000])('leads home at the target length from %d m away', async offsetM => {
    const start = movePoint(HOME, offsetM, 70);

    for (const seed of SEEDS) {
      const { plan } = await recordPlan({ start, seed });

      expect(plan.issues).toEqual([]);
      expect([plan.outbound.geometry[0], getLastPoint(plan.inbound.geometry)]).toEqual([
        start,
        HOME,
      ]);
    }
  });

  it('stays within the planning area', async () => {
    const start = movePoint(HOME, 1000, 70);
    const { center, radiusM } = getPlanningArea(start, HOME, 3000);

    const { plan } = await recordPlan({ start });

    const points = [...plan.outbound.geometry, ...plan.inbound.geometry];
    expect(points.filter(point => measureDistanceM(center, point) > radiusM)).toEqual([]);
  });

  it('is the best attempt, with its issues, when none is accepted', async () => {
    const { plan } = await recordPlan({ answer: retraceOutbound });

    expect(plan.issues).toEqual(['high-overlap']);
  });

  it('still reaches the target where the only way home is the way out', async () => {
    const { plan } = await recordPlan({ answer: retraceOutbound });

    expect(plan.distanceM / 3000).toBeCloseTo(1.015, 2);
  });

  it('ends where it first passes home when every return route does', async () => {
    const hook = createLine([-20, 0], [-20, -100], [0, -100], [0, 0]);
    const answer = request =>
      request.via
        ? { ...createRoute([request.from, ...hook]), alternatives: [] }
        : answerRouteRequest(request);

    const { plan } = await recordPlan({ answer });

    expect(measureDistanceM(getLastPoint(plan.inbound.geometry), HOME)).toBeLessThan(21);
    expect(passesEndEarly(plan.inbound.geometry, HOME)).toBe(false);
  });

  it.each([
    ['the streets end within', 3000, distanceM => distanceM > 1000],
    ['the nearest street is beyond', 375, distanceM => distanceM > 0 && distanceM < 300],
  ])('is found where %s the usual radius', async (_, targetDistanceM, isStreetless) => {
    const answer = failRequests(new RoutingError('no-route', 'Refused'), request =>
      isStreetless(measureDistanceM(HOME, request.to)),
    );

    expect((await recordPlan({ answer, targetDistanceM })).plan.issues).toEqual([]);
  });
});

describe('the requests', () => {
  it('aim the outbound leg at half the target divided by 1.3', async () => {
    const { requests } = await recordPlan();

    expect(measureDistanceM(HOME, requests[0].to)).toBeCloseTo(3000 / 2 / 1.3);
  });

  it('are two, of coordinates only, when the first attempt is on target', async () => {
    const { plan, requests } = await recordPlan();

    const anyPoint = [expect.any(Number), expect.any(Number)];
    expect(requests).toEqual([
      { from: HOME, to: anyPoint },
      { from: plan.destination, to: HOME, via: anyPoint, avoid: plan.outbound.geometry },
    ]);
  });

  it('stop after five attempts, each with a new bearing', async () => {
    const { requests } = await recordPlan({ answer: retraceOutbound });

    const targets = requests.filter(request => !request.via).map(request => String(request.to));
    expect([requests.length, new Set(targets).size]).toEqual([10, 5]);
  });

  it('carry the abort signal', async () => {
    const { signal } = new AbortController();
    const { result, requestRoute } = startPlan({ signal });

    await result;

    expect(requestRoute.mock.calls.map(call => call[1])).toEqual([signal, signal]);
  });
});

describe('the bearing', () => {
  const toWalks = bearings =>
    bearings.map(bearingDeg => ({ bearingDeg, strategy: 'out-and-back' }));

  it('is over 45 degrees from those of the last three walks only', async () => {
    const bearings = await listFirstBearings({ recentWalks: toWalks([0, 90, 180, 270]) });

    expect(bearings.filter(bearingDeg => bearingDeg <= 225 || bearingDeg >= 315)).toEqual([]);
  });

  it('is over 45 degrees from that of the replaced plan', async () => {
    const bearings = await listFirstBearings({ replacedPlan: toWalks([350])[0] });

    expect(bearings.filter(bearingDeg => bearingDeg <= 35 || bearingDeg >= 305)).toEqual([]);
  });

  it('points away from the side that was walked', async () => {
    const bearings = await listFirstBearings({ coverage: indexArea(0, 2000) });

    expect(bearings.filter(bearingDeg => bearingDeg > 20 && bearingDeg < 160)).toEqual([]);
  });

  it('turns towards the return leg of a loop that ran in the wrong direction', async () => {
    const answer = request =>
      answerRouteRequest(
        request.via
          ? { ...request, via: movePoint(HOME, -500, measureBearingDeg(HOME, request.via)) }
          : request,
      );

    const { requests } = await recordPlan({ answer, strategy: 'loop-clockwise' });

    const turnDeg =
      measureBearingDeg(HOME, requests[1].from) - measureBearingDeg(HOME, requests[2].to);
    expect((turnDeg + 360) % 360).toBeLessThan(90);
  });

  it('is redrawn in every spare attempt while the streets are not new', async () => {
    const { plan, requests } = await recordPlan({ coverage: indexArea(-2000, 2000) });

    expect([requests.length, plan.newStreetsPct, plan.issues]).toEqual([10, 0, []]);
  });
});

describe('a failure', () => {
  it.each([
    ['no-route', undefined, 1],
    ['outside-coverage', 'to', 1],
    ['no-route', undefined, 2],
    ['outside-coverage', 'via', 2],
  ])(
    'of kind %s (field %s) in request %d uses up one attempt',
    async (kind, field, failingCount) => {
      const error = new RoutingError(kind, 'Refused', field);
      const answer = failRequests(error, (_, requestCount) => requestCount === failingCount);

      const { plan, requests } = await recordPlan({ answer });

      expect([requests.length, plan.issues]).toEqual([failingCount + 2, []]);
    },
  );

  it('on every bearing is reported as no route', async () => {
    const { result, requests } = startPlan({
      answer: failRequests(new RoutingError('outside-coverage', 'Refused', 'to')),
    });

    await expect(result).rejects.toMatchObject({ kind: 'no-route' });
    expect(requests).toHaveLength(5);
  });

  it.each([
    ['timeout', undefined, 1],
    ['unreachable', undefined, 1],
    ['server-error', undefined, 2],
    ['aborted', undefined, 2],
    ['outside-coverage', 'from', 1],
    ['outside-coverage', 'to', 2],
  ])('of kind %s (field %s) in request %d ends planning', async (kind, field, failingCount) => {
    const error = new RoutingError(kind, 'Refused', field);
    const answer = failRequests(error, (_, requestCount) => requestCount === failingCount);

    const { result, requests } = startPlan({ answer });

    await expect(result).rejects.toBe(error);
    expect(requests).toHaveLength(failingCount);
  });
});

it('loops on the home bank when the route to the target detours over a distant bridge', async () => {
  const riverLat = movePoint(HOME, 100, 0)[1];
  const viaBridge = createLine([0, 0], [0, 80], [3000, 80], [3000, 120]);
  const answer = request =>
    !request.via && request.to[1] > riverLat
      ? { ...createRoute([...viaBridge, request.to]), alternatives: [] }
      : answerRouteRequest(request);
  const recentWalks = [90, 180, 270].map(bearingDeg => ({ bearingDeg, strategy: 'out-and-back' }));

  const { plan } = await recordPlan({
    answer,
    recentWalks,
    targetDistanceM: 2000,
    strategy: 'loop-clockwise',
  });

  const points = [...plan.outbound.geometry, ...plan.inbound.geometry];
  expect([plan.issues, points.filter(point => point[1] > riverLat)]).toEqual([[], []]);
});

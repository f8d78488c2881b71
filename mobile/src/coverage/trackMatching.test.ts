import { readSamplePlans } from '../../test/guidance/samplePlans';
import { createSeededRandom } from '../../test/seededRandom';
import { createLine, createPlannedWalk, createTrack } from '../../test/walkFixtures';
import { createRuler, measureLengthM } from '../lib/geometry';
import { listSegments } from './streetMap';
import { matchTrack } from './trackMatching';

const STARTED_AT = '2027-01-10T09:00:00.000Z';
const OUTBOUND = createLine([0, 0], [600, 0], [600, 600]);
const INBOUND = createLine([600, 600], [0, 600], [0, 0]);
const FULL_TRACK = createTrack('walk', [...OUTBOUND, ...INBOUND], STARTED_AT);

function createTrackThrough(...points) {
  return createTrack('walk', createLine(...points), STARTED_AT);
}

function moveTrackPoint(point, eastM, northM) {
  const [lon, lat] = createRuler(OUTBOUND[0]).offset([point.lon, point.lat], eastM, northM);
  return { ...point, lon, lat };
}

/** Each path as its phase and its length to the nearest 100 m. */
function describePaths(track, outbound = OUTBOUND, inbound = INBOUND) {
  return matchTrack(createPlannedWalk({ outbound, inbound }).legs, STARTED_AT, track).map(
    ({ phase, coordinates }) => [phase, 100 * Math.round(measureLengthM(coordinates) / 100)],
  );
}

const BOTH_LEGS = [
  [1, 1200],
  [2, 1200],
];

it('returns no path for an empty track', () => {
  expect(describePaths([])).toEqual([]);
});

it('returns no path for a walker who never moved', () => {
  expect(describePaths([FULL_TRACK[0], { ...FULL_TRACK[0], t: FULL_TRACK[50].t }])).toEqual([]);
});

it.each([1, 2, 3, 4, 5])(
  'returns exactly the legs for a track with 15 m of noise (seed %i)',
  seed => {
    const random = createSeededRandom(seed);
    const getNoiseM = () => 30 * random() - 15;
    const track = FULL_TRACK.map(point => moveTrackPoint(point, getNoiseM(), getNoiseM()));
    const lines = matchTrack(
      createPlannedWalk({ outbound: OUTBOUND, inbound: INBOUND }).legs,
      STARTED_AT,
      track,
    ).map(path => path.coordinates);
    expect(listSegments(lines)).toEqual(listSegments([OUTBOUND, INBOUND]));
  },
);

it('returns the full length of both legs on real streets', () => {
  for (const { legs } of readSamplePlans()) {
    const track = createTrack(
      'walk',
      legs.flatMap(leg => leg.geometry),
      STARTED_AT,
    );
    expect(
      matchTrack(legs, STARTED_AT, track).map(path => measureLengthM(path.coordinates)),
    ).toEqual(legs.map(leg => expect.closeTo(leg.distanceM, -1)));
  }
});

it('stops where the walk was abandoned', () => {
  expect(describePaths(createTrackThrough([0, 0], [600, 0], [600, 200]))).toEqual([[1, 800]]);
});

it('does not mark the return leg as walked where it shares the outbound street', () => {
  const outbound = createLine([0, 0], [600, 0]);
  const inbound = createLine([600, 0], [0, 0]);
  expect(describePaths(createTrackThrough([0, 0], [400, 0]), outbound, inbound)).toEqual([
    [1, 400],
  ]);
});

it('follows a walker who turns back short of the destination on the same street', () => {
  const outbound = createLine([0, 0], [600, 0]);
  const inbound = createLine([600, 0], [0, 0]);
  const track = createTrackThrough([0, 0], [578, 0], [20, 0]);
  expect(describePaths(track, outbound, inbound)).toEqual([
    [1, 600],
    [2, 600],
  ]);
});

it('bridges a gap along the route when there was time to walk it', () => {
  expect(describePaths([...FULL_TRACK.slice(0, 50), ...FULL_TRACK.slice(100)])).toEqual(BOTH_LEGS);
});

it('does not bridge a gap that was crossed faster than walking speed', () => {
  const ride = FULL_TRACK.slice(100).map((point, index) => ({
    ...point,
    t: FULL_TRACK[55 + index].t,
  }));
  expect(describePaths([...FULL_TRACK.slice(0, 50), ...ride])).toEqual([
    [1, 400],
    [1, 400],
    [2, 1200],
  ]);
});

it('covers the start of the route when the first fix comes late', () => {
  expect(describePaths(FULL_TRACK.slice(20))).toEqual(BOTH_LEGS);
});

it('ignores an outlier', () => {
  const track = FULL_TRACK.map((point, index) =>
    index === 30 ? moveTrackPoint(point, 0, 200) : point,
  );
  expect(describePaths(track)).toEqual(BOTH_LEGS);
});

it('ignores an outlier that lands on the other leg', () => {
  const track = FULL_TRACK.map((point, index) =>
    index === 30 ? moveTrackPoint(point, 0, 600) : point,
  );
  expect(describePaths(track)).toEqual(BOTH_LEGS);
});

it('ignores points with an accuracy worse than 50 m', () => {
  expect(describePaths(FULL_TRACK.map(point => ({ ...point, accuracyM: 65 })))).toEqual([]);
});

it('replaces the skipped part of a leg with the detour that was walked', () => {
  const track = createTrackThrough([0, 0], [100, 0], [100, -200], [500, -200], [500, 0], [600, 0]);
  expect(describePaths(track)).toEqual([
    [1, 100],
    [1, 100],
    [1, 800],
  ]);
});

it('does not count the route that a shortcut skipped', () => {
  const track = createTrackThrough([0, 0], [300, 0], [300, 600], [0, 600], [0, 0]);
  expect(describePaths(track)).toEqual([
    [1, 300],
    [2, 900],
    [1, 600],
  ]);
});

it('draws no line across a gap away from the route', () => {
  const track = createTrackThrough([0, 0], [0, -1000]);
  expect(describePaths([...track.slice(0, 25), ...track.slice(100)])).toEqual([
    [1, 200],
    [1, 200],
  ]);
});

import fc from 'fast-check';
import { START_DAY, startGuidance, toPoint } from '../../test/guidance/guidanceDriver';
import { createRoute } from '../../test/syntheticRouter';
import { createLine } from '../../test/walkFixtures';
import { measureDistanceM } from '../lib/geometry';
import { restoreGuidanceState, toWalkRecord } from './checkpoint';
import { getStepsToGoal, getWalkSteps, type GuidanceState } from './guidanceState';
import type { GuidanceEvent } from './reduceGuidance';

const HOUR_S = 3600;
const DESTINATION = toPoint([300, 300]);
const HOME = toPoint([0, 0]);

const coordinateM = fc.oneof(fc.constantFrom(0, 300), fc.integer({ min: -100, max: 400 }));
const pointM = fc.tuple(coordinateM, coordinateM);
const fixEvent = fc.record({
  type: fc.constant('fix'),
  point: pointM.map(toPoint),
  accuracyM: fc.constantFrom(5, 5, 20, 50, 51, 500),
});
const stepsEvent = fc.record({
  type: fc.constant('steps'),
  reading: fc.option(
    fc.record({ todaySteps: fc.nat(14_000), day: fc.constantFrom(START_DAY, '2027-01-11') }),
  ),
  strideM: fc.constant(0.75),
});
const otherEvent = fc.constantFrom<GuidanceEvent>(
  { type: 'pause' },
  { type: 'resume' },
  { type: 'resume' },
  { type: 'head-home' },
  { type: 'interrupt' },
  { type: 'connectivity', isOnline: true },
  { type: 'connectivity', isOnline: false },
  { type: 'recompute-failed' },
);
const recomputeEvent = pointM.map(start => (state: GuidanceState): GuidanceEvent => ({
  type: 'recompute-succeeded',
  route: createRoute([...createLine(start), state.profiles[state.legIndex].end]),
}));
const timedEvent = fc.record({
  delayS: fc.oneof(
    { arbitrary: fc.constantFrom(0, 1, 2, 2, 5, 25, 300), weight: 200 },
    { arbitrary: fc.constantFrom(11 * HOUR_S, 12 * HOUR_S), weight: 1 },
  ),
  event: fc.oneof(
    { arbitrary: fixEvent, weight: 40 },
    { arbitrary: fc.constant({ type: 'tick' } as const), weight: 40 },
    { arbitrary: otherEvent, weight: 15 },
    { arbitrary: recomputeEvent, weight: 10 },
    { arbitrary: stepsEvent, weight: 8 },
    { arbitrary: fc.constant({ type: 'end' } as const), weight: 2 },
  ),
});

interface Move {
  before: GuidanceState;
  after: GuidanceState;
  event: GuidanceEvent;
  delayS: number;
}

/** Every step of 300 random walks. The tests below filter it, and check that cases remain. */
const moves = fc
  .sample(fc.array(timedEvent, { minLength: 80, maxLength: 80 }), { seed: 1, numRuns: 300 })
  .flatMap(timedEvents => {
    const guidance = startGuidance();
    return timedEvents.map(({ delayS, event: generated }): Move => {
      const before = guidance.state;
      const event = typeof generated === 'function' ? generated(before) : generated;
      guidance.skipTime(delayS);
      guidance.dispatch(event);
      return { before, after: guidance.state, event, delayS };
    });
  });

const getName = ({ before, after }: Move) => `${before.status} > ${after.status}`;

function expectEvery(selected: Move[], predicate: (move: Move) => boolean) {
  expect(selected.length).toBeGreaterThan(0);
  expect(selected.find(move => !predicate(move))).toBeUndefined();
}

function isReliablyNear({ filter: { estimate } }: GuidanceState, target: typeof HOME) {
  return estimate.accuracyM <= 50 && measureDistanceM(estimate.point, target) <= 25;
}

describe('on random events, the state machine', () => {
  it('makes all of the allowed moves and no other', () => {
    const changes = moves.filter(move => move.before.status !== move.after.status);
    expect([...new Set(changes.map(getName))].sort()).toEqual([
      'arrived > abandoned',
      'arrived > completed',
      'arrived > returning',
      'outbound > abandoned',
      'outbound > arrived',
      'outbound > completed',
      'returning > abandoned',
      'returning > completed',
    ]);
  });

  it('arrives only at the destination, or past it on the return leg', () => {
    expectEvery(
      moves.filter(move => getName(move) === 'outbound > arrived'),
      ({ after }) => isReliablyNear(after, DESTINATION) || after.progress.hasJoined,
    );
  });

  it('heads home only on a tap or when the countdown has run out', () => {
    expectEvery(
      moves.filter(move => getName(move) === 'arrived > returning'),
      ({ event, after }) => event.type === 'head-home' || after.countdownMs <= 0,
    );
  });

  it('completes only at home on the return leg, or on End walk with the goal met', () => {
    expectEvery(
      moves.filter(move => move.after.status === 'completed' && move.before !== move.after),
      ({ event, before, after }) =>
        event.type === 'end'
          ? getStepsToGoal(after) === 0
          : before.status === 'returning' && isReliablyNear(after, HOME),
    );
  });

  it('abandons only on End walk with the goal unmet, or after 12 hours', () => {
    expectEvery(
      moves.filter(move => move.after.status === 'abandoned' && move.before !== move.after),
      ({ event, after, delayS }) =>
        delayS >= 12 * HOUR_S || (event.type === 'end' && getStepsToGoal(after) > 0),
    );
  });

  it('never changes an ended walk', () => {
    expectEvery(
      moves.filter(move => ['completed', 'abandoned'].includes(move.before.status)),
      ({ before, after }) => after === before,
    );
  });

  it('never lowers the steps, the distance or the duration', () => {
    expectEvery(
      moves,
      ({ before, after }) =>
        getWalkSteps(after) >= getWalkSteps(before) &&
        after.odometer.distanceM >= before.odometer.distanceM &&
        after.clock.durationMs >= before.clock.durationMs,
    );
  });

  it('records and recomputes nothing while paused', () => {
    expectEvery(
      moves.filter(move => move.before.isPaused && move.after.isPaused),
      ({ before, after }) =>
        after.trackPosition === before.trackPosition &&
        after.odometer === before.odometer &&
        after.clock.durationMs === before.clock.durationMs &&
        after.legIndex === before.legIndex &&
        !after.deviation?.isRecomputing,
    );
  });

  it('can be stored and restored after any event', () => {
    expectEvery(moves, ({ after }) => {
      const record = toWalkRecord(after);
      const legs = [after.profiles[0].leg, after.profiles[1].leg] as const;
      const restored = restoreGuidanceState(record, [...legs], { nowMs: 0, day: START_DAY });
      return JSON.stringify(toWalkRecord(restored)) === JSON.stringify(record);
    });
  });
});

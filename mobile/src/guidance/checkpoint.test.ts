import { createTestWalk, START_DAY, toPoint } from '../../test/guidance/guidanceDriver';
import { restoreGuidanceState, toWalkRecord } from './checkpoint';
import { getWalkSteps } from './guidanceState';
import { reduceGuidance } from './reduceGuidance';

const START = { nowMs: 0, day: START_DAY };

/** Every later release must still open this value. */
const VERSION_1_CHECKPOINT = {
  version: 1,
  isPaused: false,
  clock: { nowMs: 150_000, durationMs: 150_000, unverifiedMs: 0 },
  countdownMs: 10_000,
  progress: {
    progressM: 200,
    minProgressM: 0,
    offsetM: 0,
    offsetProgressM: 200,
    isOnRoute: true,
    hasJoined: true,
    matchedAtMs: 150_000,
  },
  directions: { stepIndex: 1, shownAtMs: 12_000, announcedIndices: [0] },
  odometer: {
    distanceM: 200,
    anchor: { point: toPoint([200, 0]), progressM: 200, timeMs: 150_000 },
  },
  stepCounter: { todaySteps: 6270, day: START_DAY, earlierDaysSteps: 0 },
  lastSeen: { point: toPoint([200, 0]), timeMs: 150_000 },
};

it('continues a walk from a version 1 checkpoint', () => {
  const checkpoint = JSON.stringify(VERSION_1_CHECKPOINT);
  const { walk, legs } = createTestWalk({ status: 'outbound', startSteps: 6000, checkpoint });
  const fix = { type: 'fix', point: toPoint([218, 0]), accuracyM: 5 } as const;
  const state = reduceGuidance(restoreGuidanceState(walk, legs, START), fix, 163_000);
  expect(toWalkRecord(state)).toMatchObject({
    durationS: 163,
    actualDistanceM: expect.closeTo(218),
  });
  expect(getWalkSteps(state)).toBe(270);
});

it('reopens a walk without a checkpoint at the start of its current leg', () => {
  const { walk, legs } = createTestWalk({ status: 'returning' });
  expect(restoreGuidanceState(walk, legs, START)).toMatchObject({
    legIndex: 1,
    progress: { progressM: 0 },
  });
});

import { readSamplePlans } from '../../test/guidance/samplePlans';
import { simulateWalk } from '../../test/guidance/simulateWalk';
import { createGuidanceState } from './guidanceState';
import { getPointAt } from './legProfile';
import { reduceGuidance } from './reduceGuidance';

const WALK_COUNT = 30;

it('guides noisy walks on real routes without a failure', () => {
  const plans = readSamplePlans().slice(0, WALK_COUNT);
  const failures = plans.map((plan, seed) => simulateWalk(plan, seed).failures);
  expect(failures).toEqual(Array(WALK_COUNT).fill([]));
});

it.each([
  [28, 7],
  [70, 17],
])('completes real routes at %i m/s with fixes %i m apart', (speedMps, spacingM) => {
  for (const { walk, legs } of readSamplePlans().slice(0, WALK_COUNT)) {
    let nowMs = 0;
    let state = createGuidanceState({ ...walk, status: 'outbound' }, legs, { nowMs, day: '' });
    for (const profile of state.profiles) {
      for (let progressM = 0; progressM < profile.lengthM + spacingM; progressM += spacingM) {
        const fix = { type: 'fix', point: getPointAt(profile, progressM), accuracyM: 5 } as const;
        state = reduceGuidance(state, fix, (nowMs += (1000 * spacingM) / speedMps));
      }
      state = reduceGuidance(state, { type: 'tick' }, (nowMs += 2000));
    }
    expect(state.status).toBe('completed');
    expect(Math.abs(state.odometer.distanceM / walk.plannedDistanceM - 1)).toBeLessThan(0.05);
  }
});

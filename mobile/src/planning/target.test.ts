import {
  canStartWalk,
  estimateDistanceM,
  estimateDurationS,
  estimateSteps,
  getRemainingSteps,
} from './target';

it('leaves 4,000 steps of 10,000 after 6,000', () => {
  expect(getRemainingSteps(10_000, 6000)).toBe(4000);
});

it('leaves no steps once the goal is exceeded', () => {
  expect(getRemainingSteps(10_000, 12_000)).toBe(0);
});

it('allows a walk from 500 remaining steps', () => {
  expect([canStartWalk(499), canStartWalk(500)]).toEqual([false, true]);
});

it('converts between steps and distance by the stride', () => {
  expect([estimateDistanceM(4000, 0.75), estimateSteps(3070, 0.75)]).toEqual([3000, 4093]);
});

it('estimates the duration at 5 km/h', () => {
  expect(estimateDurationS(2500)).toBe(1800);
});

import { readSamplePlans } from '../../test/guidance/samplePlans';
import { simulateWalk } from '../../test/guidance/simulateWalk';

const WALK_COUNT = 30;

it('guides noisy walks on real routes without a failure', () => {
  const plans = readSamplePlans().slice(0, WALK_COUNT);
  const failures = plans.map((plan, seed) => simulateWalk(plan, seed).failures);
  expect(failures).toEqual(Array(WALK_COUNT).fill([]));
});

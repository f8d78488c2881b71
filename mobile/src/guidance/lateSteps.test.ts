import { START_DAY, startGuidance } from '../../test/guidance/guidanceDriver';
import { toWalkRecord } from './checkpoint';
import { applyLateSteps } from './lateSteps';

const MINUTE_MS = 60_000;

function createAbandonedWalk() {
  const guidance = startGuidance();
  guidance.readSteps(9700);
  guidance.dispatch({ type: 'end' });
  return toWalkRecord(guidance.state);
}

describe('late steps', () => {
  it('raise the end steps of a walk whose goal stays unmet', () => {
    const reading = { todaySteps: 9900, day: START_DAY };
    expect(applyLateSteps(createAbandonedWalk(), reading, MINUTE_MS)).toEqual({
      endSteps: 9900,
      status: 'abandoned',
    });
  });

  it('complete an abandoned walk whose goal they meet, also after midnight', () => {
    const reading = { todaySteps: 300, day: '2027-01-11' };
    expect(applyLateSteps(createAbandonedWalk(), reading, MINUTE_MS)).toEqual({
      endSteps: 10000,
      status: 'completed',
    });
  });

  it('never lower the end steps', () => {
    const reading = { todaySteps: 9000, day: START_DAY };
    expect(applyLateSteps(createAbandonedWalk(), reading, MINUTE_MS)).toBeNull();
  });

  it('are not attributed to a walk that ended over an hour ago', () => {
    const reading = { todaySteps: 12000, day: START_DAY };
    expect(applyLateSteps(createAbandonedWalk(), reading, 61 * MINUTE_MS)).toBeNull();
  });
});

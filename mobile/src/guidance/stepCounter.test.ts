import { startGuidance } from '../../test/guidance/guidanceDriver';

const NEXT_DAY = '2027-01-11';

describe('the steps of a walk', () => {
  it('are the health store total minus the steps at the start', () => {
    const guidance = startGuidance();
    guidance.readSteps(6690);
    expect(guidance.getView()).toMatchObject({ walkSteps: 690, stepsToGoal: 3310 });
  });

  it("continue across midnight from the previous day's last reading", () => {
    const guidance = startGuidance();
    guidance.readSteps(7000);
    guidance.readSteps(0, NEXT_DAY);
    guidance.readSteps(250, NEXT_DAY);
    expect(guidance.getView().walkSteps).toBe(1250);
  });

  it("continue when the new day's first reading is higher than the last", () => {
    const guidance = startGuidance({ startSteps: 100 });
    guidance.readSteps(300);
    guidance.readSteps(900, NEXT_DAY);
    expect(guidance.getView().walkSteps).toBe(1100);
  });

  it('count towards the goal of the day on which the walk began', () => {
    const guidance = startGuidance();
    guidance.readSteps(9500);
    guidance.readSteps(500, NEXT_DAY);
    guidance.dispatch({ type: 'end' });
    expect(guidance.state.status).toBe('completed');
  });

  it('do not take a lower reading on the same day for midnight', () => {
    const guidance = startGuidance();
    guidance.readSteps(7000);
    guidance.readSteps(6900);
    guidance.readSteps(7100);
    expect(guidance.getView().walkSteps).toBe(1100);
  });

  it('are never negative', () => {
    const guidance = startGuidance();
    guidance.readSteps(0);
    expect(guidance.getView().walkSteps).toBe(0);
  });

  it('ignore a late answer for the previous day', () => {
    const guidance = startGuidance();
    guidance.readSteps(20, NEXT_DAY);
    guidance.readSteps(6010);
    expect(guidance.getView().walkSteps).toBe(20);
  });
});

describe('steps are catching up', () => {
  it('when the count has not risen over the last 100 m', () => {
    const guidance = startGuidance();
    guidance.walk('0,0 200,0');
    guidance.readSteps(6270);
    guidance.walk('200,0 300,0');
    guidance.readSteps(6270);
    expect(guidance.getView().areStepsCatchingUp).toBe(true);
  });

  it('when the count rises but is far below the distance', () => {
    const guidance = startGuidance();
    guidance.walk('0,0 300,0');
    guidance.readSteps(6040);
    expect(guidance.getView().areStepsCatchingUp).toBe(true);
  });

  it('only until the health store has caught up', () => {
    const guidance = startGuidance();
    guidance.walk('0,0 300,0');
    guidance.readSteps(6000);
    guidance.readSteps(6390);
    expect(guidance.getView().areStepsCatchingUp).toBe(false);
  });

  it("not when a detour's distance is counted after its steps", () => {
    const guidance = startGuidance();
    guidance.walk('0,0 100,0');
    guidance.jumpTo([100, -70]);
    guidance.readSteps(6227);
    guidance.stand([100, -70], 30);
    guidance.readSteps(6227);
    expect(guidance.getView().areStepsCatchingUp).toBe(false);
  });

  it('never while the walker stands still', () => {
    const guidance = startGuidance();
    guidance.stand([0, 0], 120);
    guidance.readSteps(6000);
    expect(guidance.getView().areStepsCatchingUp).toBe(false);
  });
});

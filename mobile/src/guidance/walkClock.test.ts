import { expectWithin, startGuidance } from '../../test/guidance/guidanceDriver';
import { toWalkRecord } from './checkpoint';

describe('while paused', () => {
  function startPaused() {
    const guidance = startGuidance();
    guidance.walk('0,0 100,0');
    guidance.dispatch({ type: 'pause' });
    return guidance;
  }

  it('no track point is recorded', () => {
    const guidance = startPaused();
    const { trackPosition } = guidance.state;
    guidance.walk('100,0 200,0');
    expect(guidance.state.trackPosition).toBe(trackPosition);
  });

  it('the distance covered is not counted, even after resuming', () => {
    const guidance = startPaused();
    guidance.walk('100,0 250,0');
    guidance.dispatch({ type: 'resume' });
    guidance.stand([250, 0], 5);
    expectWithin(guidance.state.odometer.distanceM, 100, 3);
  });

  it('arrival waits for Resume', () => {
    const guidance = startPaused();
    guidance.stand([300, 300], 10);
    expect(guidance.state.status).toBe('outbound');
    guidance.dispatch({ type: 'resume' });
    expect(guidance.state.status).toBe('arrived');
  });

  it('nothing is recomputed', () => {
    const guidance = startPaused();
    guidance.stand([100, 100], 60);
    expect(guidance.getView().routeStatus).toBe('on-route');
  });

  it('the countdown stops', () => {
    const guidance = startGuidance();
    guidance.jumpTo([300, 300]);
    guidance.wait(3);
    guidance.dispatch({ type: 'pause' });
    guidance.wait(60);
    expect(guidance.getView()).toMatchObject({ status: 'arrived', countdownS: 7 });
  });

  it('time is not added to the duration', () => {
    const guidance = startGuidance();
    guidance.wait(30);
    guidance.dispatch({ type: 'pause' });
    guidance.wait(600);
    guidance.dispatch({ type: 'resume' });
    guidance.wait(15);
    expect(toWalkRecord(guidance.state).durationS).toBe(45);
  });
});

describe('the duration', () => {
  it('includes 5 minutes with the screen locked', () => {
    const guidance = startGuidance();
    guidance.lockScreen(300);
    expect(toWalkRecord(guidance.state).durationS).toBe(300);
  });

  it('includes 20 locked minutes in which the walker kept going', () => {
    const guidance = startGuidance({ outbound: '0,0 3000,0' });
    guidance.emitFix([0, 0]);
    guidance.lockScreen(1200);
    guidance.jumpTo([1600, 0]);
    expect(toWalkRecord(guidance.state).durationS).toBe(1202);
  });

  it('includes only 5 minutes of 3 locked hours in one spot', () => {
    const guidance = startGuidance();
    guidance.emitFix([0, 0]);
    guidance.lockScreen(3 * 3600);
    guidance.emitFix([0, 0]);
    expect(toWalkRecord(guidance.state).durationS).toBe(300);
  });

  it('does not shrink when the system clock is set back', () => {
    const guidance = startGuidance();
    guidance.wait(60);
    guidance.skipTime(-3600);
    guidance.wait(11);
    expect(toWalkRecord(guidance.state).durationS).toBe(70);
  });
});

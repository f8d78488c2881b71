import { expectWithin, startGuidance, toPoint } from '../../test/guidance/guidanceDriver';

function startReturning(options = {}) {
  const guidance = startGuidance(options);
  guidance.jumpTo([300, 300]);
  guidance.dispatch({ type: 'head-home' });
  return guidance;
}

describe('arrival at the destination', () => {
  it('happens within 25 m', () => {
    const guidance = startGuidance();
    guidance.walk('0,0 300,0 300,277');
    expect(guidance.state.status).toBe('arrived');
  });

  it('does not happen at 27 m', () => {
    const guidance = startGuidance();
    guidance.walk('0,0 300,0 300,273');
    guidance.wait(5);
    expect(guidance.state.status).toBe('outbound');
  });

  it('follows a single fix after two seconds of silence', () => {
    const guidance = startGuidance();
    guidance.walk('0,0 20,0');
    guidance.jumpTo([324, 300]);
    expect(guidance.state.status).toBe('arrived');
  });

  it('ignores one outlier in a stream of fixes', () => {
    const guidance = startGuidance();
    guidance.walk('0,0 300,0 300,250');
    guidance.stand([300, 300], 1);
    guidance.stand([300, 250], 10);
    expect(guidance.state.status).toBe('outbound');
  });

  it('ignores an outlier that ends an imprecise stream', () => {
    const guidance = startGuidance();
    guidance.walk('0,0 300,0 300,200', 15);
    guidance.jumpTo([300, 300], 15);
    expect(guidance.state.status).toBe('outbound');
  });

  it('ignores a fix with accuracy worse than 50 m', () => {
    const guidance = startGuidance();
    guidance.stand([300, 300], 10, 51);
    guidance.wait(5);
    expect(guidance.state.status).toBe('outbound');
  });

  it('accepts a fix with an accuracy of 50 m', () => {
    const guidance = startGuidance();
    guidance.jumpTo([300, 300], 50);
    expect(guidance.state.status).toBe('arrived');
  });

  it('does not let weak fixes pull a later good fix into the radius', () => {
    const guidance = startGuidance();
    guidance.stand([300, 300], 10, 80);
    guidance.stand([300, 265], 1, 20);
    expect(guidance.state.status).toBe('outbound');
  });

  it('is inferred when the walker passed it with the screen locked', () => {
    const guidance = startGuidance();
    guidance.walk('0,0 300,0 300,100');
    guidance.lockScreen(300);
    guidance.stand([100, 300], 3);
    expect(guidance.state.status).toBe('arrived');
    expectWithin(guidance.state.odometer.distanceM, 800, 5);
  });

  it('is not inferred for a walker who cuts across to the return leg', () => {
    const guidance = startGuidance();
    guidance.walk('0,0 300,0 300,200 200,300');
    expect(guidance.state.status).toBe('outbound');
  });
});

describe('the start of phase 2', () => {
  it('comes 10 s after arrival', () => {
    const guidance = startGuidance();
    guidance.jumpTo([300, 300]);
    guidance.wait(9);
    expect(guidance.getView()).toMatchObject({ status: 'arrived', phase: 1, countdownS: 1 });
    guidance.wait(1);
    expect(guidance.getView()).toMatchObject({ status: 'returning', phase: 2, countdownS: null });
  });

  it('comes at once on Head home', () => {
    expect(startReturning().state.status).toBe('returning');
  });
});

describe('completion at home', () => {
  const [homeLon, homeLat] = toPoint([-60, 0]);

  it('happens within 25 m of a pin that is 60 m from the street', () => {
    const guidance = startReturning({ homeLon, homeLat });
    guidance.jumpTo([-70, 20]);
    expect(guidance.state.status).toBe('completed');
  });

  it('happens within 25 m of the end of the leg when the pin is 60 m from it', () => {
    const guidance = startReturning({ homeLon, homeLat });
    guidance.walk('300,300 0,300 0,22');
    expect(guidance.state.status).toBe('completed');
  });

  it('does not happen at the start of the walk', () => {
    const guidance = startGuidance();
    guidance.stand([0, 0], 30);
    expect(guidance.state.status).toBe('outbound');
  });

  it('does not happen when drift brings an earlier part of the leg within 25 m', () => {
    const guidance = startReturning({
      inbound: '300,300 300,35 -200,35 -200,-100 0,-100 0,0',
    });
    guidance.walk('300,300 300,35 50,22 -50,22', 15);
    expect(guidance.state.status).toBe('returning');
  });
});

import { expectWithin, startGuidance, toPoint } from '../../test/guidance/guidanceDriver';
import { createRoute } from '../../test/syntheticRouter';
import { createLine } from '../../test/walkFixtures';

const NEW_ROUTE = createRoute(createLine([100, 60], [100, 300], [300, 300]));

function startOffRoute() {
  const guidance = startGuidance();
  guidance.walk('0,0 100,0');
  guidance.emitFix([100, 60]);
  return guidance;
}

function startRecomputed() {
  const guidance = startOffRoute();
  guidance.wait(20);
  guidance.dispatch({ type: 'recompute-succeeded', route: NEW_ROUTE });
  return guidance;
}

describe('off route', () => {
  it('starts a recompute after 20 s at 60 m, with no further fix', () => {
    const guidance = startOffRoute();
    guidance.wait(19);
    expect(guidance.getView().routeStatus).toBe('on-route');
    guidance.wait(1);
    expect(guidance.getView().routeStatus).toBe('recomputing');
  });

  it.each([
    [39, 5, 'on-route'],
    [41, 5, 'recomputing'],
    [41, 15, 'recomputing'],
    [55, 30, 'on-route'],
    [80, 30, 'recomputing'],
    [300, 60, 'on-route'],
  ])('at %i m with an accuracy of %i m is %s', (offsetM, accuracyM, expectedStatus) => {
    const guidance = startGuidance();
    guidance.stand([100, -offsetM], 30, accuracyM);
    expect(guidance.getView().routeStatus).toBe(expectedStatus);
  });

  it('restarts the 20 s when the walker returns to the leg', () => {
    const guidance = startOffRoute();
    guidance.wait(15);
    guidance.jumpTo([100, 0]);
    guidance.emitFix([100, 60]);
    guidance.wait(15);
    expect(guidance.getView().routeStatus).toBe('on-route');
  });

  it('is not concluded from the position before the screen was locked', () => {
    const guidance = startOffRoute();
    guidance.wait(5);
    guidance.lockScreen(300);
    guidance.wait(30);
    expect(guidance.getView().routeStatus).toBe('on-route');
  });

  it('is not concluded from an outlier before a dropout, once the receiver has had others', () => {
    const guidance = startGuidance();
    for (let outlierIndex = 0; outlierIndex < 3; outlierIndex++) {
      guidance.stand([0, 0], 10);
      guidance.stand([0, -100], 1);
    }
    guidance.wait(25);
    expect(guidance.getView().routeStatus).toBe('on-route');
  });

  it('allows for the arrival radius at the start of the return leg', () => {
    const guidance = startGuidance();
    guidance.jumpTo([300, 276], 15);
    guidance.stand([300, 250], 60, 15);
    expect(guidance.getView()).toMatchObject({ status: 'returning', routeStatus: 'on-route' });
  });

  it('keeps the old line and reports it while offline', () => {
    const guidance = startOffRoute();
    const { legs } = guidance.getView();
    guidance.dispatch({ type: 'connectivity', isOnline: false });
    guidance.wait(60);
    expect(guidance.getView()).toMatchObject({ routeStatus: 'off-route', legs });
  });

  it('recomputes as soon as the connection returns', () => {
    const guidance = startOffRoute();
    guidance.dispatch({ type: 'connectivity', isOnline: false });
    guidance.wait(60);
    guidance.dispatch({ type: 'connectivity', isOnline: true });
    expect(guidance.getView().routeStatus).toBe('recomputing');
  });

  it('retries a failed recompute after 30 s', () => {
    const guidance = startOffRoute();
    guidance.wait(20);
    guidance.dispatch({ type: 'recompute-failed' });
    guidance.wait(29);
    expect(guidance.getView().routeStatus).toBe('off-route');
    guidance.wait(1);
    expect(guidance.getView().routeStatus).toBe('recomputing');
  });

  it('discards a route that arrives after the walker has rejoined the leg', () => {
    const guidance = startOffRoute();
    const { legs } = guidance.getView();
    guidance.wait(20);
    guidance.jumpTo([100, 0]);
    guidance.dispatch({ type: 'recompute-succeeded', route: NEW_ROUTE });
    expect(guidance.getView()).toMatchObject({ routeStatus: 'on-route', legs });
  });
});

describe('a recomputed leg', () => {
  it('keeps the walked part in front of the new route', () => {
    const [leg] = startRecomputed().getView().legs;
    expect(leg.geometry[0]).toEqual(toPoint([0, 0]));
    expect(leg.geometry.slice(-3)).toEqual(NEW_ROUTE.geometry);
    expectWithin(leg.distanceM, 100 + 60 + 440, 3);
  });

  it('is guided from the start of the new route', () => {
    const view = startRecomputed().getView();
    expect(view).toMatchObject({ routeStatus: 'on-route', instruction: { maneuver: 'depart' } });
    expectWithin(view.phaseRemainingM, 440, 1);
  });

  it('does not count its walked part as the route', () => {
    const guidance = startRecomputed();
    guidance.stand([20, 0], 30);
    expect(guidance.getView().routeStatus).toBe('recomputing');
  });

  it('is recomputed again once a walker who never joined it has moved on', () => {
    const guidance = startOffRoute();
    guidance.wait(20);
    const route = createRoute(createLine([100, 0], [300, 0], [300, 300]));
    guidance.dispatch({ type: 'recompute-succeeded', route });
    guidance.walk('100,60 100,110');
    expect(guidance.getView().routeStatus).toBe('recomputing');
  });
});

import { expectWithin, toPoint } from '../../test/guidance/guidanceDriver';
import {
  createSessionDriver,
  setUpSessionClock,
  startSession,
  waitSeconds,
} from '../../test/guidance/sessionDriver';
import { createRoute } from '../../test/syntheticRouter';
import { createLine } from '../../test/walkFixtures';
import { RoutingError } from '../api/routingClient';

setUpSessionClock();

describe('steps', () => {
  it('are refreshed every 10 s', async () => {
    const driver = await startSession();
    driver.device.setState({ todaySteps: 6015 });
    await waitSeconds(9);
    expect(driver.getView().walkSteps).toBe(0);
    await waitSeconds(1);
    expect(driver.getView().walkSteps).toBe(15);
  });

  it('are refreshed on foreground', async () => {
    const driver = await startSession();
    driver.device.setState({ isForeground: false });
    driver.device.setState({ todaySteps: 6400, isForeground: true });
    await waitSeconds(0);
    expect(driver.getView().walkSteps).toBe(400);
  });

  it('keep the last reading when the health store fails', async () => {
    const driver = await startSession();
    driver.device.setState({ todaySteps: 6015 });
    await waitSeconds(10);
    driver.device.setState({ isHealthStoreFailing: true });
    await waitSeconds(10);
    expect(driver.getView().walkSteps).toBe(15);
  });
});

describe('the location problem', () => {
  it('is waiting until the first fix', async () => {
    const driver = await createSessionDriver();
    driver.device.setState({ hasGpsSignal: false });
    await driver.session.start(driver.planned);
    expect(driver.getView()).toMatchObject({ locationProblem: 'waiting', position: null });
  });

  it('is no-fix after 30 s without one', async () => {
    const driver = await startSession();
    await waitSeconds(29);
    expect(driver.getView().locationProblem).toBeNull();
    await waitSeconds(1);
    expect(driver.getView().locationProblem).toBe('no-fix');
  });

  it('is weak while the accuracy is worse than 50 m', async () => {
    const driver = await startSession();
    driver.device.setState({ accuracyM: 65 });
    await driver.jumpTo([0, 0]);
    expect(driver.getView().locationProblem).toBe('weak');
  });

  it.each(['denied', 'approximate'] as const)(
    'is %s after that change in Settings',
    async value => {
      const driver = await startSession();
      driver.device.setState({ isForeground: false });
      driver.device.setState({ locationPermission: value, isForeground: true });
      await waitSeconds(0);
      expect(driver.getView().locationProblem).toBe(value);
    },
  );

  it('is avoided by asking again when "Allow Once" has expired', async () => {
    const driver = await startSession();
    driver.device.setState({ isForeground: false, locationPermission: 'undetermined' });
    driver.device.setState({ isForeground: true });
    await driver.walk('0,0 20,0');
    expect(driver.getView().locationProblem).toBeNull();
  });

  it('clears when the permission is granted again', async () => {
    const driver = await startSession();
    driver.device.setState({ locationPermission: 'denied' });
    await waitSeconds(10);
    driver.device.setState({ locationPermission: 'granted' });
    await driver.walk('0,0 20,0');
    expect(driver.getView().locationProblem).toBeNull();
  });
});

describe('recomputing', () => {
  it('keeps about the remaining length of the return leg', async () => {
    const driver = await startSession();
    await driver.jumpTo([300, 300]);
    await driver.walk('300,300 250,300');
    await driver.jumpTo([250, 240]);
    await waitSeconds(20);
    expect(driver.requestRoute).toHaveBeenCalledTimes(1);
    expectWithin(driver.getView().phaseRemainingM, 550, 55);
  });

  it('stores the new leg with the part already walked', async () => {
    const driver = await startSession();
    await driver.walk('0,0 300,0 300,100 400,100');
    const [leg] = (await driver.findStored()).legs;
    expect(leg).toEqual(driver.getView().legs[0]);
    expect(leg).not.toEqual(driver.planned.legs[0]);
    expect(leg.geometry.slice(0, 2)).toEqual(createLine([0, 0], [300, 0]));
  });

  it('happens once for a walker who stands 60 m from the only street', async () => {
    const driver = await startSession();
    const route = createRoute(createLine([100, 0], [300, 0], [300, 300]));
    driver.requestRoute.mockResolvedValue({ ...route, alternatives: [] });
    await driver.device.replayPath(Array(120).fill(toPoint([100, -60])));
    expect(driver.requestRoute).toHaveBeenCalledTimes(1);
    expect(driver.getView().instruction.text).toBe('Walk to the route');
    expectWithin(driver.getView().instructionDistanceM, 60, 1);
  });

  it('keeps the old line and reports off route when the request fails', async () => {
    const driver = await startSession();
    driver.requestRoute.mockRejectedValue(new RoutingError('server-error', 'returned 503'));
    await driver.jumpTo([100, -60]);
    await waitSeconds(20);
    expect(driver.getView()).toMatchObject({ routeStatus: 'off-route', legs: driver.planned.legs });
  });

  it('sends no request while offline', async () => {
    const driver = await startSession();
    driver.device.setState({ isOnline: false });
    await driver.jumpTo([100, -60]);
    await waitSeconds(60);
    expect(driver.requestRoute).not.toHaveBeenCalled();
    expect(driver.session.store.getState()).toMatchObject({
      isOnline: false,
      view: { routeStatus: 'off-route' },
    });
  });

  it('aborts the request on Pause', async () => {
    const driver = await startSession();
    driver.requestRoute.mockReturnValue(new Promise(() => {}));
    await driver.jumpTo([100, -60]);
    await waitSeconds(20);
    driver.session.pause();
    expect(driver.requestRoute).toHaveBeenCalledWith(
      expect.anything(),
      expect.objectContaining({ aborted: true }),
    );
  });
});

describe('device outputs', () => {
  it.each([
    [true, true, ['haptic', 'speech']],
    [false, true, ['haptic']],
    [true, false, ['speech']],
    [false, false, []],
  ])('with speech %s and haptics %s, a turn plays %j', async (speech, haptics, expectedKinds) => {
    const driver = await startSession();
    Object.assign(driver.preferences, { isSpeechEnabled: speech, isHapticsEnabled: haptics });
    driver.device.setState({ events: [] });
    await driver.walk('0,0 300,0');
    expect(driver.device.getState().events.map(event => event.kind)).toEqual(expectedKinds);
  });

  it('continue after speech has failed', async () => {
    const driver = await startSession();
    jest.spyOn(driver.services.speech, 'speak').mockRejectedValueOnce(new Error('Audio is busy'));
    await driver.walk('0,0 300,0 300,280');
    expect(driver.device.getState().events.at(-1)).toEqual({
      kind: 'speech',
      text: 'You have reached your destination.',
    });
  });

  it('keep the screen awake during a walk and only then', async () => {
    const driver = await createSessionDriver();
    expect(driver.device.getState().isKeptAwake).toBe(false);
    await driver.session.start(driver.planned);
    expect(driver.device.getState().isKeptAwake).toBe(true);
    await driver.session.endWalk();
    expect(driver.device.getState().isKeptAwake).toBe(false);
  });
});

describe('the view', () => {
  it('keeps the identity of the walk, the legs and the instruction across fixes', async () => {
    const driver = await startSession();
    await driver.walk('0,0 50,0');
    const before = driver.getView();
    await driver.walk('50,0 100,0');
    const after = driver.getView();
    expect(after.progressM).toBeGreaterThan(before.progressM);
    expect(after.walk).toBe(before.walk);
    expect(after.legs).toBe(before.legs);
    expect(after.instruction).toBe(before.instruction);
  });

  it('keeps its own identity while nothing changes', async () => {
    const driver = await startSession();
    const before = driver.getView();
    await waitSeconds(20);
    expect(driver.getView()).toBe(before);
  });
});

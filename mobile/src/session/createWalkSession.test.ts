import { expectWithin, toPoint } from '../../test/guidance/guidanceDriver';
import {
  createSessionDriver,
  setUpSessionClock,
  startSession,
  waitSeconds,
} from '../../test/guidance/sessionDriver';

const HOUR_S = 3600;

setUpSessionClock();

describe('start', () => {
  it('stores the walk as outbound with the steps read at that moment', async () => {
    const driver = await createSessionDriver();
    driver.device.setState({ todaySteps: 6040 });
    await driver.session.start(driver.planned);
    expect((await driver.findStored()).walk).toMatchObject({
      status: 'outbound',
      startSteps: 6040,
      startedAt: new Date().toISOString(),
    });
  });

  it('uses the steps at planning time when the health store cannot be read', async () => {
    const driver = await createSessionDriver({ targetSteps: 3000 });
    driver.device.setState({ isHealthStoreFailing: true });
    await driver.session.start(driver.planned);
    expect((await driver.findStored()).walk.startSteps).toBe(7000);
  });

  it('rejects and starts nothing when the walk cannot be stored', async () => {
    const driver = await createSessionDriver();
    driver.device.setState({ databaseFault: 'write' });
    await expect(driver.session.start(driver.planned)).rejects.toThrow('write failure');
    expect(driver.getView()).toBeNull();
    expect(driver.services.location.getWatcherCount()).toBe(0);
  });
});

describe('the end of a walk', () => {
  it('stores a walk out and home as completed, with its figures', async () => {
    const driver = await startSession();
    await driver.walk('0,0 300,0 300,300');
    driver.device.setState({ todaySteps: 7600 });
    await driver.walk('300,300 0,300 0,0');
    const { walk } = await driver.findStored();
    expect(driver.session.store.getState().endedWalkId).toBe(walk.id);
    expect(walk).toMatchObject({ status: 'completed', endSteps: 7600 });
    expectWithin(walk.actualDistanceM, 1175, 5);
    expectWithin(walk.durationS, 1175 / 1.4, 5);
  });

  it('stores End walk with the goal unmet as abandoned', async () => {
    const driver = await startSession();
    await driver.session.endWalk();
    await waitSeconds(0);
    expect((await driver.findStored()).walk).toMatchObject({ status: 'abandoned', endSteps: 6000 });
  });

  it('judges End walk by a fresh reading of the steps', async () => {
    const driver = await startSession();
    driver.device.setState({ todaySteps: 10000 });
    await driver.session.endWalk();
    await waitSeconds(0);
    expect((await driver.findStored()).walk.status).toBe('completed');
  });

  it('releases the location watch and every timer', async () => {
    const driver = await startSession();
    expect(driver.services.location.getWatcherCount()).toBe(1);
    await driver.session.endWalk();
    await waitSeconds(0);
    expect(driver.services.location.getWatcherCount()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('restore', () => {
  it('does not reopen a planned walk', async () => {
    const driver = await createSessionDriver();
    expect(await driver.session.restore()).toBe(false);
  });

  it('reopens an outbound walk with its progress before any fix', async () => {
    const driver = await startSession();
    await driver.walk('0,0 200,0');
    driver.device.setState({ hasGpsSignal: false });
    expect(await driver.killAndRelaunch(60)).toBe(true);
    expect(driver.getView()).toMatchObject({
      status: 'outbound',
      instruction: { maneuver: 'left' },
    });
    expectWithin(driver.getView().progressM, 200, 6);
  });

  it('reopens an arrived walk with its countdown', async () => {
    const driver = await startSession();
    await driver.jumpTo([300, 300]);
    await driver.killAndRelaunch(4);
    expect(driver.getView()).toMatchObject({ status: 'arrived', countdownS: 6 });
  });

  it('reopens a returning walk on its return leg', async () => {
    const driver = await startSession();
    await driver.jumpTo([300, 300]);
    await driver.walk('300,300 100,300');
    await driver.killAndRelaunch();
    expect(driver.getView()).toMatchObject({ status: 'returning', phase: 2 });
    expectWithin(driver.getView().phaseRemainingM, 400, 6);
  });

  it('reopens a paused walk paused', async () => {
    const driver = await startSession();
    driver.session.pause();
    await waitSeconds(0);
    await driver.killAndRelaunch(HOUR_S);
    expect(driver.getView()).toMatchObject({ isPaused: true, walk: { durationS: 0 } });
  });

  it('does not repeat a cue', async () => {
    const driver = await startSession();
    await driver.walk('0,0 290,0');
    const { events } = driver.device.getState();
    await driver.killAndRelaunch();
    await driver.walk('290,0 300,0');
    expect(driver.device.getState().events).toEqual(events);
  });

  it('counts the distance walked while the app was not running', async () => {
    const driver = await startSession();
    await driver.walk('0,0 50,0');
    driver.device.setState({ position: toPoint([300, 150]) });
    await driver.killAndRelaunch(300);
    await waitSeconds(6);
    expectWithin((await driver.findStored()).walk.actualDistanceM, 450, 3);
  });

  it('reopens a walk after 11 hours without adding them to the duration', async () => {
    const driver = await startSession();
    expect(await driver.killAndRelaunch(11 * HOUR_S)).toBe(true);
    expect(driver.getView().walk.durationS).toBe(300);
  });

  it('closes a walk as abandoned after 12 hours, as of its last write', async () => {
    const driver = await startSession();
    await waitSeconds(61);
    const lastWriteAt = new Date(Date.now() - 1000).toISOString();
    expect(await driver.killAndRelaunch(12 * HOUR_S)).toBe(false);
    const { walk } = await driver.findStored();
    expect(walk.status).toBe('abandoned');
    expectWithin(Date.parse(walk.endedAt!), Date.parse(lastWriteAt), 1000);
    expectWithin(walk.durationS, 60, 1);
  });

  it('starts nothing when the session is disposed meanwhile', async () => {
    const driver = await startSession();
    driver.session.dispose();
    const restoring = driver.session.restore();
    driver.session.dispose();
    expect(await restoring).toBe(false);
    expect(driver.services.location.getWatcherCount()).toBe(0);
  });
});

describe('midnight', () => {
  async function startBeforeMidnight(time = new Date(2027, 0, 10, 23, 59, 25)) {
    jest.setSystemTime(time);
    const driver = await startSession();
    driver.device.setState({ todaySteps: 6500 });
    await waitSeconds(33);
    return driver;
  }

  it('keeps the steps of the walk', async () => {
    const driver = await startBeforeMidnight();
    driver.device.setState({ todaySteps: 30 });
    await waitSeconds(10);
    expect(driver.getView()).toMatchObject({ walkSteps: 530, stepsToGoal: 3470 });
  });

  it('keeps them across a restart', async () => {
    const driver = await startBeforeMidnight();
    driver.device.setState({ todaySteps: 200 });
    await driver.killAndRelaunch(180);
    await waitSeconds(0);
    expect(driver.getView().walkSteps).toBe(700);
  });
});

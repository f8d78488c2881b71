import { expectWithin, parsePath, samplePath, toPoint } from '../../test/guidance/guidanceDriver';
import { setUpSessionClock, startSession, waitSeconds } from '../../test/guidance/sessionDriver';
import { createSqlJsDatabase } from '../../test/sqlJsDatabase';
import { restoreGuidanceState } from '../guidance/checkpoint';
import { measureDistanceM } from '../lib/geometry';
import { openRepositories } from '../storage/repositories';

setUpSessionClock();

describe('a failed write', () => {
  it('is reported until its retry succeeds', async () => {
    const driver = await startSession();
    driver.device.setState({ databaseFault: 'write' });
    await waitSeconds(3);
    expect(driver.session.store.getState().hasSaveError).toBe(true);
    driver.device.setState({ databaseFault: 'none' });
    await waitSeconds(3);
    expect(driver.session.store.getState().hasSaveError).toBe(false);
  });

  it('loses no track point', async () => {
    const driver = await startSession();
    driver.device.setState({ databaseFault: 'write' });
    await driver.walk('0,0 200,0');
    driver.device.setState({ databaseFault: 'none' });
    await waitSeconds(3);
    expectWithin((await driver.listTrack()).length, 200 / 8, 2);
  });

  it('loses neither leg when both were recomputed meanwhile', async () => {
    const driver = await startSession();
    driver.device.setState({ databaseFault: 'write' });
    for (const point of parsePath('100,-60 300,300 200,400')) {
      driver.device.moveTo(point);
      await waitSeconds(22);
    }
    driver.device.setState({ databaseFault: 'none' });
    await waitSeconds(3);
    expect(driver.requestRoute).toHaveBeenCalledTimes(2);
    expect((await driver.findStored()).legs).toEqual(driver.getView().legs);
  });

  it('delays the end of the walk until it is stored', async () => {
    const driver = await startSession();
    driver.device.setState({ databaseFault: 'write' });
    await driver.session.endWalk();
    await waitSeconds(10);
    expect(driver.session.store.getState()).toMatchObject({
      hasSaveError: true,
      endedWalkId: null,
    });
    driver.device.setState({ databaseFault: 'none' });
    await waitSeconds(3);
    expect(driver.session.store.getState().endedWalkId).toBe(driver.planned.walk.id);
  });
});

it('starts no write while another is in progress', async () => {
  const driver = await startSession();
  const saveProgress = jest.spyOn(driver.repositories.walks, 'saveProgress');
  saveProgress.mockImplementationOnce(() => new Promise(resolve => setTimeout(resolve, 20_000)));
  await waitSeconds(3);
  driver.session.pause();
  await waitSeconds(19);
  expect(saveProgress).toHaveBeenCalledTimes(1);
  await waitSeconds(1);
  expect(saveProgress).toHaveBeenCalledTimes(2);
});

it('writes when the app leaves the foreground', async () => {
  const driver = await startSession();
  await waitSeconds(2);
  driver.device.setState({ isForeground: false });
  await waitSeconds(0);
  expect((await driver.findStored()).walk.durationS).toBe(2);
});

it('loses at most the last seconds, and never the walk, when killed after any write', async () => {
  const driver = await startSession({
    outbound: '0,0 100,0 100,100',
    inbound: '100,100 0,100 0,0',
  });
  const database = await driver.device.getDatabase();
  const path = samplePath('0,0 50,0 50,-80 100,-80 100,100 0,100 0,0');
  const statuses = new Set<string>();

  for (const point of path) {
    await driver.device.replayPath([point]);
    await waitSeconds(0);
    const copy = await openRepositories(await createSqlJsDatabase(database.exportBytes()));
    const { walk, legs } = (await copy.walks.findById(driver.planned.walk.id))!;
    const view = driver.getView();
    statuses.add(walk.status);
    expect([walk.status, legs]).toEqual([view.status, view.legs]);
    if (walk.status === 'completed') {
      break;
    }
    const restored = restoreGuidanceState(walk, legs, { nowMs: 0, day: '' });
    expect(Date.now() - restored.clock.nowMs).toBeLessThanOrEqual(4000);
    const lastPoint = (await copy.walks.listTrackPoints(walk.id)).at(-1);
    const lastPosition = lastPoint ? [lastPoint.lon, lastPoint.lat] : toPoint([0, 0]);
    expect(measureDistanceM(lastPosition as [number, number], view.position!)).toBeLessThan(30);
  }
  expect([...statuses]).toEqual(['outbound', 'arrived', 'returning', 'completed']);
  expect(driver.requestRoute).toHaveBeenCalled();
});

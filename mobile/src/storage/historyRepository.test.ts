import { createSqlJsDatabase } from '../../test/sqlJsDatabase';
import { createLine, storeEndedWalk } from '../../test/walkFixtures';
import { getDayNumber } from '../history/statistics';
import { openRepositories } from './repositories';

let repositories;
let history;

beforeEach(async () => {
  repositories = await openRepositories(await createSqlJsDatabase());
  history = repositories.history;
});

function getNoon(dayOfJanuary) {
  return new Date(2027, 0, dayOfJanuary, 12).toISOString();
}

function storeWalkOn(dayOfJanuary, options = {}) {
  return storeEndedWalk(repositories, { startedAt: getNoon(dayOfJanuary), ...options });
}

async function getLatestRun() {
  const { latestRun } = await history.getOverview(getNoon(1));
  return (
    latestRun && [latestRun.firstDay, latestRun.lastDay].map(day => day - getDayNumber(getNoon(0)))
  );
}

describe('lists', () => {
  it('pages newest first without skipping walks that share a start time', async () => {
    await storeWalkOn(3, { id: 'a' });
    await storeWalkOn(5, { id: 'b' });
    await storeWalkOn(5, { id: 'c' });
    await storeWalkOn(8, { id: 'd' });
    const firstPage = await history.listPage(2, null);
    const secondPage = await history.listPage(2, firstPage[1]);
    expect([...firstPage, ...secondPage].map(entry => entry.id)).toEqual(['d', 'c', 'b', 'a']);
  });

  it('lists the walks since a given time', async () => {
    await storeWalkOn(3);
    const { id } = await storeWalkOn(5);
    expect(await history.listSince(getNoon(4))).toMatchObject([{ id }]);
  });
});

describe('the overview', () => {
  it('is zero without walks', async () => {
    expect(await history.getOverview(getNoon(1))).toEqual({
      walkCount: 0,
      distanceM: 0,
      weekWalkCount: 0,
      weekDistanceM: 0,
      latestRun: null,
    });
  });

  it('separates the week from the totals', async () => {
    await storeWalkOn(3, { actualDistanceM: 1000 });
    await storeWalkOn(5, { actualDistanceM: 2000, status: 'abandoned' });
    expect(await history.getOverview(getNoon(4))).toMatchObject({
      walkCount: 2,
      distanceM: 3000,
      weekWalkCount: 1,
      weekDistanceM: 2000,
    });
  });

  it('has the latest run of days, with two walks on one day counted once', async () => {
    for (const day of [1, 2, 4, 5, 5, 6]) {
      await storeWalkOn(day);
    }
    expect(await getLatestRun()).toEqual([4, 6]);
  });

  it('does not count an abandoned walk towards the run', async () => {
    await storeWalkOn(4);
    await storeWalkOn(5, { status: 'abandoned' });
    expect(await getLatestRun()).toEqual([4, 4]);
  });

  it('extends the run when late steps complete a walk', async () => {
    await storeWalkOn(4);
    const { id } = await storeWalkOn(5, { status: 'abandoned' });
    await repositories.walks.saveLateSteps(id, { endSteps: 10100, status: 'completed' });
    expect(await getLatestRun()).toEqual([4, 5]);
  });

  it('shortens the run when a walk within it is deleted', async () => {
    const [, middle] = [await storeWalkOn(4), await storeWalkOn(5), await storeWalkOn(6)];
    await repositories.walks.deleteById(middle.id);
    expect(await getLatestRun()).toEqual([6, 6]);
  });
});

describe('stride samples', () => {
  it('come only from completed walks with a good track', async () => {
    await storeWalkOn(1, { actualDistanceM: 2900, endSteps: 10200 });
    await storeWalkOn(2, { status: 'abandoned' });
    await storeWalkOn(3, { walkedLine: createLine([0, 0], [750, 0]), actualDistanceM: 3000 });
    expect(await history.listStrideSamples(5)).toEqual([2900 / 4200]);
  });

  const LAGGING_WALK = {
    actualDistanceM: 3000,
    endSteps: 9600,
    checkpoint: JSON.stringify({ stepLag: { reportedDistanceM: 2700 } }),
  };

  it('leave out the distance whose steps had not reached the health store', async () => {
    await storeWalkOn(1, LAGGING_WALK);
    expect(await history.listStrideSamples(5)).toEqual([0.75]);
  });

  it('ignore steps that arrive after the end', async () => {
    await storeWalkOn(1, { ...LAGGING_WALK, id: 'late' });
    await repositories.walks.saveLateSteps('late', { endSteps: 10500, status: 'completed' });
    expect(await history.listStrideSamples(5)).toEqual([0.75]);
  });

  it('leave out a walk without steps', async () => {
    await storeWalkOn(1, { endSteps: 6000 });
    expect(await history.listStrideSamples(5)).toEqual([]);
  });

  it('start again from later walks after being discarded', async () => {
    await storeWalkOn(1);
    await history.discardStrideSamples();
    await storeWalkOn(2, { endSteps: 10500 });
    expect(await history.listStrideSamples(5)).toEqual([expect.closeTo(3000 / 4500)]);
  });
});

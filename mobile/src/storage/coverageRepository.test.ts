import { createSqlJsDatabase } from '../../test/sqlJsDatabase';
import { createLine, storeEndedWalk } from '../../test/walkFixtures';
import { isCovered } from '../coverage/coverageIndex';
import { openRepositories } from './repositories';

const [HOME, ON_OUTBOUND, ON_RETURN, ON_OTHER_RETURN] = createLine(
  [0, 0],
  [400, 0],
  [0, 400],
  [0, -400],
);
/** Shares its first 750 m with the default walk. */
const OTHER_WALK = {
  outbound: createLine([0, 0], [750, 0], [750, -750]),
  inbound: createLine([750, -750], [0, -750], [0, 0]),
};

let repositories;

beforeEach(async () => {
  repositories = await openRepositories(await createSqlJsDatabase());
});

async function isWalked(point) {
  return isCovered(await repositories.coverage.loadAround(HOME, 1500), point);
}

describe('the coverage index', () => {
  it('holds the walked part of a walk and not the rest of its plan', async () => {
    await storeEndedWalk(repositories, { walkedLine: createLine([0, 0], [600, 0]) });
    expect([await isWalked(ON_OUTBOUND), await isWalked(ON_RETURN)]).toEqual([true, false]);
  });

  it('loads no cells from outside the requested area', async () => {
    await storeEndedWalk(repositories);
    const [distantPoint] = createLine([5000, 0]);
    expect((await repositories.coverage.loadAround(distantPoint, 1500)).size).toBe(0);
  });

  it('loses the streets that only a deleted walk covered', async () => {
    const deleted = await storeEndedWalk(repositories);
    await storeEndedWalk(repositories, OTHER_WALK);
    await repositories.walks.deleteById(deleted.id);
    const points = [ON_RETURN, ON_OUTBOUND, ON_OTHER_RETURN];
    expect(await Promise.all(points.map(isWalked))).toEqual([false, true, true]);
  });

  it('keeps a shared street when the same walk is deleted twice at the same time', async () => {
    const { id } = await storeEndedWalk(repositories);
    await storeEndedWalk(repositories, OTHER_WALK);
    await Promise.all([repositories.walks.deleteById(id), repositories.walks.deleteById(id)]);
    expect(await isWalked(ON_OUTBOUND)).toBe(true);
  });

  it('is empty after deleteAllData', async () => {
    await storeEndedWalk(repositories);
    await repositories.deleteAllData();
    expect((await repositories.coverage.loadAround(HOME, 1500)).size).toBe(0);
  });
});

describe('the new distance', () => {
  it('is about the whole of a first walk', async () => {
    expect((await storeEndedWalk(repositories)).newDistanceM).toBeCloseTo(2970, -2);
  });

  it('is zero for a repeated walk', async () => {
    await storeEndedWalk(repositories);
    expect((await storeEndedWalk(repositories)).newDistanceM).toBe(0);
  });

  it('excludes the streets of an earlier walk', async () => {
    await storeEndedWalk(repositories);
    expect((await storeEndedWalk(repositories, OTHER_WALK)).newDistanceM).toBeCloseTo(2200, -2);
  });

  it('counts a street walked out and back once', async () => {
    const walk = await storeEndedWalk(repositories, {
      outbound: createLine([0, 0], [1000, 0]),
      inbound: createLine([1000, 0], [0, 0]),
    });
    expect(walk.newDistanceM).toBeCloseTo(1000, -2);
  });
});

describe('the street map', () => {
  it('is unchanged by repeating a walk', async () => {
    await storeEndedWalk(repositories);
    const lines = await repositories.coverage.loadStreetMap();
    await storeEndedWalk(repositories);
    expect(await repositories.coverage.loadStreetMap()).toEqual(lines);
  });

  it('gains a later walk within the same line', async () => {
    await storeEndedWalk(repositories);
    await repositories.coverage.loadStreetMap();
    await storeEndedWalk(repositories, OTHER_WALK);
    const lines = await repositories.coverage.loadStreetMap();
    expect(lines).toHaveLength(1);
    expect(lines[0].some(([, lat]) => lat < ON_OTHER_RETURN[1])).toBe(true);
  });

  it('loses a walk that is deleted while the map is being built', async () => {
    await storeEndedWalk(repositories);
    const lines = await repositories.coverage.loadStreetMap();
    const { id } = await storeEndedWalk(repositories, OTHER_WALK);
    await Promise.all([repositories.coverage.loadStreetMap(), repositories.walks.deleteById(id)]);
    expect(await repositories.coverage.loadStreetMap()).toEqual(lines);
  });
});

import { createSqlJsDatabase } from '../../test/sqlJsDatabase';
import {
  createLine,
  createPlannedWalk,
  createTrack,
  storeEndedWalk,
} from '../../test/walkFixtures';
import { openRepositories } from './repositories';

const STARTED_AT = '2027-01-10T09:32:00.000Z';
const ENDED_AT = '2027-01-10T10:10:00.000Z';

let database;
let repositories;
let walks;

beforeEach(async () => {
  database = await createSqlJsDatabase();
  repositories = await openRepositories(database);
  walks = repositories.walks;
});

async function countRows(table) {
  return (await database.query(`SELECT * FROM ${table}`)).length;
}

function failInserts(table) {
  return database.query(
    `CREATE TRIGGER fail BEFORE INSERT ON ${table} BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );
}

async function startWalk() {
  const planned = createPlannedWalk();
  await walks.savePlanned(planned);
  const walk = {
    ...planned.walk,
    status: 'outbound',
    startedAt: STARTED_AT,
    checkpoint: JSON.stringify({ stepLag: { reportedDistanceM: 0 } }),
  };
  await walks.saveProgress({ walk });
  const trackPoints = createTrack(walk.id, planned.legs[0].geometry, STARTED_AT);
  const endedWalk = {
    ...walk,
    status: 'abandoned',
    endedAt: ENDED_AT,
    endSteps: 2000,
    actualDistanceM: 1500,
  };
  return { walk, endedWalk, legs: planned.legs, trackPoints };
}

describe('a planned walk', () => {
  it('is read back with both legs', async () => {
    const planned = createPlannedWalk();
    await walks.savePlanned(planned);
    expect(await walks.findById(planned.walk.id)).toEqual(planned);
  });

  it('replaces the previous plan and its legs', async () => {
    const [first, second] = [createPlannedWalk(), createPlannedWalk()];
    await walks.savePlanned(first);
    await walks.savePlanned(second);
    expect(await walks.findById(first.walk.id)).toBeNull();
    expect(await countRows('route_legs')).toBe(2);
  });

  it('is not active, recent or in the history', async () => {
    await walks.savePlanned(createPlannedWalk());
    expect(await walks.findActive()).toBeNull();
    expect(await walks.listRecent(3)).toEqual([]);
    expect(await repositories.history.listPage(10, null)).toEqual([]);
  });

  it('is the only walk that deletePlanned deletes', async () => {
    const { walk } = await startWalk();
    await walks.savePlanned(createPlannedWalk());
    await walks.deletePlanned();
    expect(await database.query('SELECT id FROM walks')).toEqual([{ id: walk.id }]);
  });

  it('logs regenerations, which are listed from a given time', async () => {
    await walks.savePlanned(createPlannedWalk());
    await walks.savePlanned(createPlannedWalk(), STARTED_AT);
    await walks.savePlanned(createPlannedWalk(), ENDED_AT);
    expect(await repositories.regenLog.listSince(STARTED_AT)).toEqual([STARTED_AT, ENDED_AT]);
    expect(await repositories.regenLog.listSince(ENDED_AT)).toEqual([ENDED_AT]);
  });

  it('keeps the previous plan when the last statement of a regeneration fails', async () => {
    const planned = createPlannedWalk();
    await walks.savePlanned(planned);
    await failInserts('regen_log');
    await expect(walks.savePlanned(createPlannedWalk(), STARTED_AT)).rejects.toThrow('disk full');
    expect(await walks.findById(planned.walk.id)).toEqual(planned);
    expect(await countRows('walks')).toBe(1);
  });
});

describe('an active walk', () => {
  it('is found with its checkpoint', async () => {
    const { walk, legs } = await startWalk();
    expect(await walks.findActive()).toEqual({ walk, legs });
  });

  it('stores a recomputed leg in place of the leg of its phase', async () => {
    const { walk, legs } = await startWalk();
    const leg = { ...legs[1], id: 'recomputed', geometry: createLine([750, 750], [0, 0]) };
    await walks.saveProgress({ walk, leg });
    expect((await walks.findActive()).legs).toEqual([legs[0], leg]);
  });

  it('stores each track point once when a write is repeated', async () => {
    const { walk, trackPoints } = await startWalk();
    await walks.saveProgress({ walk, trackPoints });
    await walks.saveProgress({ walk, trackPoints });
    expect(await walks.listTrackPoints(walk.id)).toEqual(trackPoints);
  });

  it('stores more track points in one write than a statement has parameters', async () => {
    const { walk } = await startWalk();
    const trackPoints = createTrack(walk.id, createLine([0, 0], [60_000, 0]), STARTED_AT);
    await walks.saveProgress({ walk, trackPoints });
    expect(await countRows('track_points')).toBe(trackPoints.length);
  });

  it('keeps its previous state when the track points fail to be stored', async () => {
    const { walk, trackPoints } = await startWalk();
    await failInserts('track_points');
    const update = { walk: { ...walk, status: 'arrived' }, trackPoints };
    await expect(walks.saveProgress(update)).rejects.toThrow('disk full');
    expect((await walks.findActive()).walk).toEqual(walk);
  });
});

describe('ending a walk', () => {
  it('indexes the stored track together with the last points', async () => {
    const { walk, endedWalk, trackPoints } = await startWalk();
    await walks.saveProgress({ walk, trackPoints: trackPoints.slice(0, 100) });
    await walks.saveEnded({ walk: endedWalk, trackPoints: trackPoints.slice(90) });
    expect((await walks.findById(walk.id)).walk.newDistanceM).toBeCloseTo(1500, -2);
  });

  it('works without a track', async () => {
    const { endedWalk } = await startWalk();
    await walks.saveEnded({ walk: endedWalk });
    expect((await walks.findById(endedWalk.id)).walk).toEqual(endedWalk);
  });

  it('changes nothing when its last statement fails', async () => {
    const { walk, endedWalk, trackPoints } = await startWalk();
    await failInserts('history_totals');
    await expect(walks.saveEnded({ walk: endedWalk, trackPoints })).rejects.toThrow('disk full');
    expect((await walks.findActive()).walk).toEqual(walk);
    expect(await countRows('coverage_cells')).toBe(0);
  });

  it('succeeds on a retry after a failure', async () => {
    const { endedWalk, trackPoints } = await startWalk();
    await failInserts('history_totals');
    await expect(walks.saveEnded({ walk: endedWalk, trackPoints })).rejects.toThrow();
    await database.query('DROP TRIGGER fail');
    await walks.saveEnded({ walk: endedWalk, trackPoints });
    expect(await walks.findActive()).toBeNull();
  });

  it('counts the walk once when called twice at the same time', async () => {
    const { endedWalk, trackPoints } = await startWalk();
    const update = { walk: endedWalk, trackPoints };
    await Promise.all([walks.saveEnded(update), walks.saveEnded(update)]);
    expect(await database.query('SELECT DISTINCT walkCount FROM coverage_cells')).toEqual([
      { walkCount: 1 },
    ]);
  });

  it('is not undone by a late progress write', async () => {
    const { walk, endedWalk } = await startWalk();
    await walks.saveEnded({ walk: endedWalk });
    await walks.saveProgress({ walk });
    expect(await walks.findActive()).toBeNull();
  });

  it('rejects a walk that is not stored', async () => {
    const { walk } = createPlannedWalk({ id: 'missing' });
    await expect(walks.saveEnded({ walk })).rejects.toThrow('Cannot end walk missing');
  });
});

describe('an ended walk', () => {
  it('is listed by listRecent, newest first', async () => {
    const newer = await storeEndedWalk(repositories, { startedAt: ENDED_AT });
    const older = await storeEndedWalk(repositories, { startedAt: STARTED_AT });
    expect(await walks.listRecent(3)).toEqual([newer, older]);
  });

  it('stores SQL, markup and emoji in a note as text', async () => {
    const walk = await storeEndedWalk(repositories);
    const note = `'); DROP TABLE walks; -- <b> & "🦆"\nsecond line`;
    await walks.saveNote(walk.id, note);
    expect((await walks.findById(walk.id)).walk.note).toBe(note);
  });

  it('takes its legs, track points and coverage with it when deleted', async () => {
    const walk = await storeEndedWalk(repositories);
    await repositories.coverage.loadStreetMap();
    await walks.deleteById(walk.id);
    const tables = await database.query(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'history_totals'",
    );
    for (const { name } of tables) {
      expect([name, await countRows(name)]).toEqual([name, 0]);
    }
  });

  it('is deleted without affecting the rows of another walk', async () => {
    const deleted = await storeEndedWalk(repositories);
    const kept = await storeEndedWalk(repositories);
    const trackPoints = await walks.listTrackPoints(kept.id);
    await walks.deleteById(deleted.id);
    expect((await walks.findById(kept.id)).walk).toEqual(kept);
    expect(await walks.listTrackPoints(kept.id)).toEqual(trackPoints);
  });
});

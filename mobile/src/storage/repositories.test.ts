import { createSqlJsDatabase } from '../../test/sqlJsDatabase';
import { SETTINGS_FIXTURE, storeEndedWalk } from '../../test/walkFixtures';
import { migrateDatabase, MIGRATIONS, NewerDatabaseError } from './migrations';
import { openRepositories } from './repositories';

const NOTE = 'Herons by the lake path';

async function createFilledDatabase() {
  const database = await createSqlJsDatabase();
  const repositories = await openRepositories(database);
  await repositories.settings.save(SETTINGS_FIXTURE);
  const walk = await storeEndedWalk(repositories, { note: NOTE });
  await repositories.coverage.loadStreetMap();
  await database.query('INSERT INTO regen_log (t) VALUES (?)', [walk.createdAt]);
  return { database, repositories, walk };
}

async function getVersion(database) {
  return (await database.query('PRAGMA user_version'))[0].user_version;
}

async function listRowCounts(database) {
  const tables = await database.query("SELECT name FROM sqlite_master WHERE type = 'table'");
  return Promise.all(
    tables.map(async ({ name }) => (await database.query(`SELECT * FROM ${name}`)).length),
  );
}

function encodeDouble(value) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(value);
  return bytes;
}

describe('opening', () => {
  it('records the schema version in user_version', async () => {
    const database = await createSqlJsDatabase();
    await openRepositories(database);
    expect(await getVersion(database)).toBe(MIGRATIONS.length);
  });

  it('keeps the data of an existing file', async () => {
    const { database, walk } = await createFilledDatabase();
    const reopened = await openRepositories(await createSqlJsDatabase(database.exportBytes()));
    expect((await reopened.walks.findById(walk.id)).walk).toEqual(walk);
  });

  it('refuses a database from a newer release and leaves it unchanged', async () => {
    const { database } = await createFilledDatabase();
    await database.query(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    const bytes = Buffer.from(database.exportBytes());
    await expect(openRepositories(database)).rejects.toThrow(NewerDatabaseError);
    expect(bytes.equals(database.exportBytes())).toBe(true);
  });

  it('refuses a corrupt file without writing to it', async () => {
    const bytes = (await createFilledDatabase()).database.exportBytes().fill(0xff, 0, 100);
    const database = await createSqlJsDatabase(bytes);
    const batch = jest.spyOn(database, 'batch');
    await expect(openRepositories(database)).rejects.toThrow('file is not a database');
    expect(batch).not.toHaveBeenCalled();
  });

  it('refuses a file that has tables but no version, and keeps its rows', async () => {
    const { database } = await createFilledDatabase();
    await database.query('PRAGMA user_version = 0');
    await expect(openRepositories(database)).rejects.toThrow('already exists');
    expect(await listRowCounts(database)).not.toContain(0);
  });
});

describe('migrateDatabase', () => {
  const ADD_COLUMN = ['ALTER TABLE walks ADD COLUMN title TEXT'];

  it('applies only the pending migrations', async () => {
    const { database } = await createFilledDatabase();
    await migrateDatabase(database, [...MIGRATIONS, ADD_COLUMN]);
    expect(await database.query('SELECT note, title FROM walks')).toEqual([
      { note: NOTE, title: null },
    ]);
    expect(await getVersion(database)).toBe(MIGRATIONS.length + 1);
  });

  it('rolls back every pending migration when one fails', async () => {
    const { database } = await createFilledDatabase();
    const migrations = [...MIGRATIONS, ADD_COLUMN, ['DROP TABLE missing']];
    await expect(migrateDatabase(database, migrations)).rejects.toThrow('no such table');
    await expect(database.query('SELECT title FROM walks')).rejects.toThrow('no such column');
    expect(await getVersion(database)).toBe(MIGRATIONS.length);
  });
});

describe('settings', () => {
  it('are null before onboarding', async () => {
    const { settings } = await openRepositories(await createSqlJsDatabase());
    expect(await settings.find()).toBeNull();
  });

  it('are replaced by a later save', async () => {
    const { repositories } = await createFilledDatabase();
    const changed = { ...SETTINGS_FIXTURE, units: 'mi', strideM: 0.8 };
    await repositories.settings.save(changed);
    expect(await repositories.settings.find()).toEqual(changed);
  });

  it('do not rewrite the goal of a stored walk', async () => {
    const { repositories, walk } = await createFilledDatabase();
    await repositories.settings.save({ ...SETTINGS_FIXTURE, dailyGoal: 15000 });
    expect((await repositories.walks.findById(walk.id)).walk.dailyGoal).toBe(10000);
  });
});

describe('erasure', () => {
  it('deleteAllData empties every table', async () => {
    const { database, repositories } = await createFilledDatabase();
    expect(await listRowCounts(database)).not.toContain(0);
    await repositories.deleteAllData();
    expect(new Set(await listRowCounts(database))).toEqual(new Set([0]));
  });

  it('deleteAllData leaves no note, time or coordinate readable in the file', async () => {
    const { database, repositories, walk } = await createFilledDatabase();
    const contents = [NOTE, walk.id, walk.startedAt, '53.55', encodeDouble(walk.homeLat)];
    const listReadable = () =>
      contents.filter(value => Buffer.from(database.exportBytes()).includes(value));
    expect(listReadable()).toEqual(contents);
    await repositories.deleteAllData();
    expect(listReadable()).toEqual([]);
  });

  it('deleteAllData truncates the write-ahead log after the last write', async () => {
    const { database, repositories } = await createFilledDatabase();
    const query = jest.spyOn(database, 'query');
    await repositories.deleteAllData();
    expect(query.mock.calls.slice(-2)).toEqual([['VACUUM'], ['PRAGMA wal_checkpoint(TRUNCATE)']]);
  });

  it('deleteAllData leaves the database usable', async () => {
    const { repositories } = await createFilledDatabase();
    await repositories.deleteAllData();
    const walk = await storeEndedWalk(repositories);
    expect(await repositories.history.listPage(10, null)).toMatchObject([{ id: walk.id }]);
  });

  it('deleting a walk overwrites its note in the file', async () => {
    const { database, repositories, walk } = await createFilledDatabase();
    await repositories.walks.deleteById(walk.id);
    expect(Buffer.from(database.exportBytes()).includes(NOTE)).toBe(false);
  });
});

import { sqliteMock } from '../../../test/nativeMocks/sqlite';
import { openDatabase } from './database';

const INSERT_SQL = 'INSERT INTO notes VALUES (?, ?)';

async function openNotesDatabase() {
  const database = await openDatabase();
  await database.query('CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT)');
  return database;
}

it('keeps the file out of iCloud backup', async () => {
  await openDatabase();

  expect(sqliteMock.openOptions.dblocation).toBe('nosync');
});

it('rejects when the file cannot be opened', async () => {
  sqliteMock.canOpen = false;

  await expect(openDatabase()).rejects.toThrow('SQLite open of longway.db failed');
});

it('opens on a retry after a failure', async () => {
  sqliteMock.canOpen = false;
  await expect(openDatabase()).rejects.toThrow();
  sqliteMock.canOpen = true;

  const database = await openDatabase();

  expect(await database.query('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

it('commits every statement of a batch', async () => {
  const database = await openNotesDatabase();

  await database.batch([
    [INSERT_SQL, [1, "O'Brien 🌳"]],
    [INSERT_SQL, [2, null]],
    ['UPDATE notes SET id = id * 10'],
  ]);

  expect(await database.query('SELECT * FROM notes')).toEqual([
    { id: 10, text: "O'Brien 🌳" },
    { id: 20, text: null },
  ]);
});

it('rolls a batch back when one statement fails', async () => {
  const database = await openNotesDatabase();

  const batch = database.batch([1, 1, 2].map(id => [INSERT_SQL, [id, 'text']]));

  await expect(batch).rejects.toThrow('SQLite batch failed: UNIQUE constraint failed');
  expect(await database.query('SELECT * FROM notes')).toEqual([]);
});

it('resolves an empty batch', async () => {
  const database = await openDatabase();

  await expect(database.batch([])).resolves.toBeUndefined();
});

it('rejects a failing query with its cause, and runs the next one', async () => {
  const database = await openNotesDatabase();

  await expect(database.query('SELECT * FROM walks')).rejects.toThrow('no such table: walks');
  expect(await database.query('SELECT * FROM notes')).toEqual([]);
});

it('runs a query outside any transaction, as VACUUM requires', async () => {
  const database = await openNotesDatabase();

  await expect(database.query('VACUUM')).resolves.toEqual([]);
});

it('runs a query after a batch that was started first', async () => {
  const database = await openNotesDatabase();

  const [, rows] = await Promise.all([
    database.batch([[INSERT_SQL, [1, 'text']]]),
    database.query('SELECT id FROM notes'),
  ]);

  expect(rows).toEqual([{ id: 1 }]);
});

import type { SqlDatabase, SqlStatement } from './sqlDatabase';

/** One statement per string, in the SQL of SQLite 3.36 (iOS 15). */
type Migration = string[];

const INITIAL_SCHEMA: Migration = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    dailyGoal INTEGER NOT NULL,
    strideM REAL NOT NULL,
    homeLat REAL NOT NULL,
    homeLon REAL NOT NULL,
    units TEXT NOT NULL CHECK (units IN ('km', 'mi')),
    onboarded INTEGER NOT NULL
  )`,
  `CREATE TABLE walks (
    id TEXT PRIMARY KEY NOT NULL,
    createdAt TEXT NOT NULL,
    strategy TEXT NOT NULL,
    status TEXT NOT NULL CHECK (
      status IN ('planned', 'outbound', 'arrived', 'returning', 'completed', 'abandoned')
    ),
    targetSteps INTEGER NOT NULL,
    plannedDistanceM REAL NOT NULL,
    destLat REAL NOT NULL,
    destLon REAL NOT NULL,
    startSteps INTEGER NOT NULL,
    endSteps INTEGER,
    actualDistanceM REAL NOT NULL,
    startedAt TEXT,
    endedAt TEXT,
    overlapPct REAL NOT NULL,
    note TEXT,
    dailyGoal INTEGER NOT NULL,
    bearingDeg REAL NOT NULL,
    homeLat REAL NOT NULL,
    homeLon REAL NOT NULL,
    durationS INTEGER NOT NULL,
    newDistanceM REAL NOT NULL,
    checkpoint TEXT
  )`,
  'CREATE INDEX walks_by_status ON walks (status)',
  'CREATE INDEX walks_by_start ON walks (startedAt, id)',
  `CREATE TABLE route_legs (
    id TEXT PRIMARY KEY NOT NULL,
    walkId TEXT NOT NULL REFERENCES walks (id) ON DELETE CASCADE,
    phase INTEGER NOT NULL CHECK (phase IN (1, 2)),
    distanceM REAL NOT NULL,
    durationS INTEGER NOT NULL,
    geometry TEXT NOT NULL,
    steps TEXT NOT NULL,
    UNIQUE (walkId, phase)
  )`,
  `CREATE TABLE track_points (
    walkId TEXT NOT NULL REFERENCES walks (id) ON DELETE CASCADE,
    t TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracyM REAL NOT NULL,
    PRIMARY KEY (walkId, t)
  ) WITHOUT ROWID`,
  'CREATE TABLE regen_log (t TEXT NOT NULL)',
  `CREATE TABLE walk_results (
    walkId TEXT PRIMARY KEY NOT NULL REFERENCES walks (id) ON DELETE CASCADE,
    startDay INTEGER NOT NULL,
    strideM REAL,
    thumbnail TEXT NOT NULL
  )`,
  `CREATE TABLE walk_coverage (
    walkId TEXT PRIMARY KEY NOT NULL REFERENCES walks (id) ON DELETE CASCADE,
    paths TEXT NOT NULL,
    cells TEXT NOT NULL
  )`,
  'CREATE TABLE coverage_cells (id INTEGER PRIMARY KEY, walkCount INTEGER NOT NULL)',
  'CREATE TABLE coverage_segments (id TEXT PRIMARY KEY, walkCount INTEGER NOT NULL) WITHOUT ROWID',
  'CREATE TABLE street_map_cache (id INTEGER PRIMARY KEY CHECK (id = 1), lines TEXT NOT NULL)',
  `CREATE TABLE history_totals (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    walkCount INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    runFirstDay INTEGER,
    runLastDay INTEGER
  )`,
];

/** Append only: the entry at index n takes a database from `user_version` n to n + 1. */
export const MIGRATIONS: Migration[] = [INITIAL_SCHEMA];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies the pending migrations in one transaction, so a failure leaves the file unchanged. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: Migration[],
): Promise<void> {
  const [{ user_version: version }] = await database.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > migrations.length) {
    throw new NewerDatabaseError(version, migrations.length);
  }
  if (version < migrations.length) {
    const statements = migrations
      .slice(version)
      .flat()
      .map((sql): SqlStatement => [sql]);
    await database.batch([...statements, [`PRAGMA user_version = ${migrations.length}`]]);
  }
}

import { createCoverageRepository } from './coverageRepository';
import { createHistoryRepository } from './historyRepository';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { createSettingsRepository } from './settingsRepository';
import type { SqlDatabase } from './sqlDatabase';
import { createTaskQueue } from './taskQueue';
import { truncateLog } from './truncateLog';
import type { RegenLogRepository, Repositories } from './types';
import { createWalkRepository } from './walkRepository';

function createRegenLogRepository(database: SqlDatabase): RegenLogRepository {
  return {
    async listSince(since) {
      const rows = await database.query<{ t: string }>(
        'SELECT t FROM regen_log WHERE t >= ? ORDER BY t',
        [since],
      );
      return rows.map(row => row.t);
    },
  };
}

async function deleteAllData(database: SqlDatabase): Promise<void> {
  const tables = await database.query<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  await database.batch(tables.map(({ name }) => [`DELETE FROM "${name}"`]));
  await database.query('VACUUM');
  await truncateLog(database);
}

/** Migrates `database`. Rejects, and changes nothing, if it is unreadable or from a newer release. */
export async function openRepositories(database: SqlDatabase): Promise<Repositories> {
  // Migrations run with foreign keys off, so that rebuilding a table does not cascade.
  await migrateDatabase(database, MIGRATIONS);
  await Promise.all([
    database.query('PRAGMA foreign_keys = ON'),
    database.query('PRAGMA secure_delete = ON'),
  ]);
  // Ending and deleting a walk read before they write, so writes to walks must not interleave.
  const enqueue = createTaskQueue();
  return {
    settings: createSettingsRepository(database),
    walks: createWalkRepository(database, enqueue),
    history: createHistoryRepository(database),
    regenLog: createRegenLogRepository(database),
    coverage: createCoverageRepository(database, enqueue),
    deleteAllData: () => enqueue(() => deleteAllData(database)),
  };
}

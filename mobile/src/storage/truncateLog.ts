import type { SqlDatabase } from './sqlDatabase';

/** The write-ahead log holds earlier versions of pages, deleted rows included, until truncated. */
export async function truncateLog(database: SqlDatabase): Promise<void> {
  const [{ busy }] = await database.query<{ busy: number }>('PRAGMA wal_checkpoint(TRUNCATE)');
  if (busy !== 0) {
    throw new Error('PRAGMA wal_checkpoint(TRUNCATE) was blocked, so the log was not erased');
  }
}

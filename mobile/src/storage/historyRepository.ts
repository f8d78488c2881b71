import type { SqlDatabase, SqlStatement, SqlValue } from './sqlDatabase';
import type { HistoryEntry, HistoryRepository } from './types';

const ENDED_WALKS = 'walks CROSS JOIN walk_results ON walkId = walks.id';
const NEWEST_FIRST = 'ORDER BY startedAt DESC, walks.id DESC';

/** Part of every write that changes an ended walk, so that reading the totals takes one row. */
export const REFRESH_TOTALS: SqlStatement = [
  `WITH days AS (SELECT DISTINCT startDay FROM ${ENDED_WALKS} WHERE status = 'completed')
  INSERT OR REPLACE INTO history_totals (id, walkCount, distanceM, runFirstDay, runLastDay)
  SELECT
    1,
    count(*),
    total(actualDistanceM),
    (SELECT max(startDay) FROM days WHERE startDay - 1 NOT IN (SELECT startDay FROM days)),
    (SELECT max(startDay) FROM days)
  FROM ${ENDED_WALKS}`,
];

type EntryRow = Omit<HistoryEntry, 'thumbnail'> & { thumbnail: string };

interface OverviewRow {
  walkCount: number;
  distanceM: number;
  weekWalkCount: number;
  weekDistanceM: number;
  runFirstDay: number | null;
  runLastDay: number | null;
}

export function createHistoryRepository(database: SqlDatabase): HistoryRepository {
  async function queryEntries(clausesSql: string, parameters: SqlValue[]): Promise<HistoryEntry[]> {
    const rows = await database.query<EntryRow>(
      `SELECT walks.id, startedAt, status, actualDistanceM, startSteps, endSteps, thumbnail
      FROM ${ENDED_WALKS} ${clausesSql}`,
      parameters,
    );
    return rows.map(row => ({ ...row, thumbnail: JSON.parse(row.thumbnail) }));
  }

  return {
    listPage(limit, after) {
      return after
        ? queryEntries(`WHERE (startedAt, walks.id) < (?, ?) ${NEWEST_FIRST} LIMIT ?`, [
            after.startedAt,
            after.id,
            limit,
          ])
        : queryEntries(`${NEWEST_FIRST} LIMIT ?`, [limit]);
    },

    listSince: since => queryEntries(`WHERE startedAt >= ? ${NEWEST_FIRST}`, [since]),

    async getOverview(weekStart) {
      const [{ runFirstDay, runLastDay, ...totals }] = await database.query<OverviewRow>(
        `SELECT
          coalesce(walkCount, 0) AS walkCount, coalesce(distanceM, 0) AS distanceM,
          weekWalkCount, weekDistanceM, runFirstDay, runLastDay
        FROM (
          SELECT count(*) AS weekWalkCount, total(actualDistanceM) AS weekDistanceM
          FROM ${ENDED_WALKS} WHERE startedAt >= ?
        ) LEFT JOIN history_totals`,
        [weekStart],
      );
      const hasRun = runFirstDay !== null && runLastDay !== null;
      return {
        ...totals,
        latestRun: hasRun ? { firstDay: runFirstDay, lastDay: runLastDay } : null,
      };
    },

    async listStrideSamples(limit) {
      // The unary plus keeps the query on walks_by_start, which needs no sort.
      const rows = await database.query<{ strideM: number }>(
        `SELECT strideM FROM ${ENDED_WALKS}
        WHERE +status = 'completed' AND strideM IS NOT NULL ${NEWEST_FIRST} LIMIT ?`,
        [limit],
      );
      return rows.map(row => row.strideM);
    },

    discardStrideSamples() {
      return database.batch([['UPDATE walk_results SET strideM = NULL']]);
    },
  };
}

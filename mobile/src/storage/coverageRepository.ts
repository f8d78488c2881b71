import {
  listCellRanges,
  listLineCells,
  measureNewDistanceM,
  type CoverageIndex,
} from '../coverage/coverageIndex';
import { buildStreetMap, listSegments } from '../coverage/streetMap';
import type { WalkedPath } from '../coverage/trackMatching';
import { getBounds } from '../history/bounds';
import { measureDistanceM } from '../lib/geometry';
import type { LonLat } from '../lib/types';
import type { SqlDatabase, SqlStatement, SqlValue } from './sqlDatabase';
import { buildRowStatements } from './statements';
import type { EnqueueTask } from './taskQueue';
import type { CoverageRepository } from './types';

/** Tables whose rows count the walks that contain them, and disappear with the last one. */
type CountedTable = 'coverage_cells' | 'coverage_segments';

const INVALIDATE_STREET_MAP: SqlStatement = ['DELETE FROM street_map_cache'];

function buildIncrements(table: CountedTable, ids: SqlValue[]): SqlStatement[] {
  return buildRowStatements(
    ids.map(id => [id, 1]),
    values => `INSERT INTO ${table} (id, walkCount) VALUES ${values}
      ON CONFLICT (id) DO UPDATE SET walkCount = walkCount + 1`,
  );
}

function buildDecrements(table: CountedTable, ids: SqlValue[]): SqlStatement[] {
  const rows = ids.map(id => [id]);
  return [
    ...buildRowStatements(
      rows,
      values => `DELETE FROM ${table} WHERE id IN (${values}) AND walkCount = 1`,
    ),
    ...buildRowStatements(
      rows,
      values => `UPDATE ${table} SET walkCount = walkCount - 1 WHERE id IN (${values})`,
    ),
  ];
}

/** Reads IDs as one string, which crosses to JavaScript much faster than a row for each. */
async function queryIds(
  database: SqlDatabase,
  fromSql: string,
  parameters?: SqlValue[],
): Promise<number[]> {
  const [{ ids }] = await database.query<{ ids: string | null }>(
    `SELECT group_concat(id) AS ids FROM ${fromSql}`,
    parameters,
  );
  return JSON.parse(`[${ids ?? ''}]`);
}

async function loadCells(
  database: SqlDatabase,
  center: LonLat,
  radiusM: number,
): Promise<CoverageIndex> {
  const ranges = listCellRanges(center, radiusM);
  const rangesSql = `(VALUES ${ranges.map(() => '(?, ?)').join(', ')})`;
  const fromSql = `${rangesSql} CROSS JOIN coverage_cells WHERE id BETWEEN column1 AND column2`;
  return new Set(await queryIds(database, fromSql, ranges.flat()));
}

async function loadCellsAroundLines(
  database: SqlDatabase,
  lines: LonLat[][],
): Promise<CoverageIndex> {
  const [west, south, east, north] = getBounds(lines.flat());
  const center: LonLat = [(west + east) / 2, (south + north) / 2];
  return loadCells(database, center, measureDistanceM(center, [east, north]));
}

/** The statements that add a walk's `paths` to the index, and the distance that is new to it. */
export async function prepareCoverageInsert(
  database: SqlDatabase,
  walkId: string,
  paths: WalkedPath[],
): Promise<{ statements: SqlStatement[]; newDistanceM: number }> {
  const lines = paths.map(path => path.coordinates);
  const index = new Set(lines.length > 0 ? await loadCellsAroundLines(database, lines) : []);
  const cells = new Set<number>();
  let newDistanceM = 0;
  for (const line of lines) {
    // Each line joins the index before the next, so a street walked both ways is new only once.
    newDistanceM += measureNewDistanceM(index, line);
    for (const cell of listLineCells(line)) {
      index.add(cell);
      cells.add(cell);
    }
  }
  const statements: SqlStatement[] = [
    [
      'INSERT INTO walk_coverage (walkId, paths, cells) VALUES (?, ?, ?)',
      [walkId, JSON.stringify(paths), JSON.stringify([...cells])],
    ],
    ...buildIncrements('coverage_cells', [...cells]),
    ...buildIncrements('coverage_segments', listSegments(lines)),
    INVALIDATE_STREET_MAP,
  ];
  return { statements, newDistanceM };
}

/** The statements that take a walk out of the index. */
export async function prepareCoverageDelete(
  database: SqlDatabase,
  walkId: string,
): Promise<SqlStatement[]> {
  const [row] = await database.query<{ paths: string; cells: string }>(
    'SELECT paths, cells FROM walk_coverage WHERE walkId = ?',
    [walkId],
  );
  if (!row) {
    return [];
  }
  const paths: WalkedPath[] = JSON.parse(row.paths);
  return [
    ...buildDecrements('coverage_cells', JSON.parse(row.cells)),
    ...buildDecrements('coverage_segments', listSegments(paths.map(path => path.coordinates))),
    INVALIDATE_STREET_MAP,
  ];
}

async function loadStreetMap(database: SqlDatabase): Promise<LonLat[][]> {
  const [cached] = await database.query<{ lines: string }>('SELECT lines FROM street_map_cache');
  if (cached) {
    return JSON.parse(cached.lines);
  }
  const lines = buildStreetMap(await queryIds(database, 'coverage_segments'));
  if (lines.length > 0) {
    await database.batch([
      ['INSERT INTO street_map_cache (id, lines) VALUES (1, ?)', [JSON.stringify(lines)]],
    ]);
  }
  return lines;
}

export function createCoverageRepository(
  database: SqlDatabase,
  enqueue: EnqueueTask,
): CoverageRepository {
  return {
    loadAround: (center, radiusM) => loadCells(database, center, radiusM),

    loadStreetMap: () => enqueue(() => loadStreetMap(database)),

    async listWalkedPaths(walkId) {
      const [row] = await database.query<{ paths: string }>(
        'SELECT paths FROM walk_coverage WHERE walkId = ?',
        [walkId],
      );
      return row ? JSON.parse(row.paths) : [];
    },
  };
}

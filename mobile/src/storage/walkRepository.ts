import { matchTrack } from '../coverage/trackMatching';
import { getDayNumber } from '../history/statistics';
import { measureStrideM } from '../history/stride';
import { createThumbnail } from '../history/thumbnail';
import type { RouteLeg, TrackPoint, Walk } from '../lib/types';
import { prepareCoverageDelete, prepareCoverageInsert } from './coverageRepository';
import { REFRESH_TOTALS } from './historyRepository';
import type { SqlDatabase, SqlStatement, SqlValue } from './sqlDatabase';
import type { EnqueueTask } from './taskQueue';
import { truncateLog } from './truncateLog';
import type { WalkRepository, WalkUpdate, WalkWithLegs } from './types';
import { buildLegUpsert, buildWalkInsert, buildWalkUpdate } from './walkStatements';

const DELETE_PLANNED: SqlStatement = ["DELETE FROM walks WHERE status = 'planned'"];

type WalkLegRow = Walk & {
  legId: string;
  phase: RouteLeg['phase'];
  legDistanceM: number;
  legDurationS: number;
  geometry: string;
  steps: string;
};

function parseWalkLegRow(row: WalkLegRow): { walk: Walk; leg: RouteLeg } {
  const { legId, phase, legDistanceM, legDurationS, geometry, steps, ...walk } = row;
  const leg = {
    id: legId,
    walkId: walk.id,
    phase,
    distanceM: legDistanceM,
    durationS: legDurationS,
    geometry: JSON.parse(geometry),
    steps: JSON.parse(steps),
  };
  return { walk, leg };
}

async function findWalk(
  database: SqlDatabase,
  conditionSql: string,
  parameters?: SqlValue[],
): Promise<WalkWithLegs | null> {
  const rows = await database.query<WalkLegRow>(
    `SELECT walks.*, leg.id AS legId, phase, leg.distanceM AS legDistanceM,
      leg.durationS AS legDurationS, geometry, steps
    FROM walks JOIN route_legs AS leg ON walkId = walks.id
    WHERE ${conditionSql} ORDER BY createdAt DESC, walks.id, phase LIMIT 2`,
    parameters,
  );
  const [outbound, inbound] = rows.map(parseWalkLegRow);
  return outbound ? { walk: outbound.walk, legs: [outbound.leg, inbound.leg] } : null;
}

function listTrackPoints(database: SqlDatabase, walkId: string): Promise<TrackPoint[]> {
  return database.query<TrackPoint>('SELECT * FROM track_points WHERE walkId = ? ORDER BY t', [
    walkId,
  ]);
}

async function saveEndedWalk(database: SqlDatabase, update: WalkUpdate): Promise<void> {
  const { walk, trackPoints = [], leg } = update;
  const [stored, storedTrack] = await Promise.all([
    findWalk(database, 'walks.id = ?', [walk.id]),
    listTrackPoints(database, walk.id),
  ]);
  if (!stored) {
    throw new Error(`Cannot end walk ${walk.id}: no such walk is stored`);
  }
  if (stored.walk.endedAt !== null) {
    return;
  }
  const lastStoredTime = storedTrack.at(-1)?.t ?? '';
  const track = [...storedTrack, ...trackPoints.filter(point => point.t > lastStoredTime)];
  const { legs } = stored;
  const startedAt = walk.startedAt ?? walk.createdAt;
  if (leg) {
    legs[leg.phase - 1] = leg;
  }
  const paths = matchTrack(legs, startedAt, track);
  const thumbnail = createThumbnail(
    legs.map(({ geometry }) => geometry),
    paths,
  );
  const coverage = await prepareCoverageInsert(database, walk.id, paths);
  // The paths extend to the legs' ends, so they can be slightly longer than the measured distance.
  const newDistanceM = Math.min(coverage.newDistanceM, walk.actualDistanceM);

  await database.batch([
    ...buildWalkUpdate({ ...update, walk: { ...walk, newDistanceM } }),
    [
      'INSERT INTO walk_results (walkId, startDay, strideM, thumbnail) VALUES (?, ?, ?, ?)',
      [walk.id, getDayNumber(startedAt), measureStrideM(walk, track), JSON.stringify(thumbnail)],
    ],
    ...coverage.statements,
    REFRESH_TOTALS,
  ]);
}

export function createWalkRepository(database: SqlDatabase, enqueue: EnqueueTask): WalkRepository {
  const write = (statements: SqlStatement[]) => enqueue(() => database.batch(statements));

  return {
    savePlanned({ walk, legs }, regeneratedAt) {
      const statements = [DELETE_PLANNED, buildWalkInsert(walk), ...legs.map(buildLegUpsert)];
      if (regeneratedAt) {
        statements.push(['INSERT INTO regen_log (t) VALUES (?)', [regeneratedAt]]);
      }
      return write(statements);
    },

    deletePlanned: () => write([DELETE_PLANNED]),

    findById: walkId => findWalk(database, 'walks.id = ?', [walkId]),

    findActive: () => findWalk(database, "status IN ('outbound', 'arrived', 'returning')"),

    listRecent(limit) {
      return database.query<Walk>(
        'SELECT * FROM walks WHERE startedAt IS NOT NULL ORDER BY startedAt DESC, id DESC LIMIT ?',
        [limit],
      );
    },

    listTrackPoints: walkId => listTrackPoints(database, walkId),

    saveProgress: update => write(buildWalkUpdate(update)),

    saveEnded: update => enqueue(() => saveEndedWalk(database, update)),

    saveLateSteps(walkId, { endSteps, status }) {
      return write([
        ['UPDATE walks SET endSteps = ?, status = ? WHERE id = ?', [endSteps, status, walkId]],
        REFRESH_TOTALS,
      ]);
    },

    saveNote: (walkId, note) => write([['UPDATE walks SET note = ? WHERE id = ?', [note, walkId]]]),

    deleteById(walkId) {
      return enqueue(async () => {
        await database.batch([
          ...(await prepareCoverageDelete(database, walkId)),
          ['DELETE FROM walks WHERE id = ?', [walkId]],
          REFRESH_TOTALS,
        ]);
        await truncateLog(database);
      });
    },
  };
}

import type { RouteLeg, Walk } from '../lib/types';
import type { SqlStatement, SqlValue } from './sqlDatabase';
import { buildRowStatements, formatPlaceholders } from './statements';
import type { WalkUpdate } from './types';

const WALK_COLUMNS = [
  'createdAt',
  'strategy',
  'status',
  'targetSteps',
  'plannedDistanceM',
  'destLat',
  'destLon',
  'startSteps',
  'endSteps',
  'actualDistanceM',
  'startedAt',
  'endedAt',
  'overlapPct',
  'note',
  'dailyGoal',
  'bearingDeg',
  'homeLat',
  'homeLon',
  'durationS',
  'newDistanceM',
  'checkpoint',
] as const satisfies (keyof Walk)[];

const COLUMNS_SQL = WALK_COLUMNS.join(', ');
const VALUES_SQL = formatPlaceholders(WALK_COLUMNS.length);

function listWalkValues(walk: Walk): SqlValue[] {
  return WALK_COLUMNS.map(column => walk[column]);
}

export function buildWalkInsert(walk: Walk): SqlStatement {
  return [
    `INSERT INTO walks (id, ${COLUMNS_SQL}) VALUES (?, ${VALUES_SQL})`,
    [walk.id, ...listWalkValues(walk)],
  ];
}

/** Replaces the leg that has the same walk and phase. */
export function buildLegUpsert(leg: RouteLeg): SqlStatement {
  const { id, walkId, phase, distanceM, durationS, geometry, steps } = leg;
  return [
    `INSERT OR REPLACE INTO route_legs (id, walkId, phase, distanceM, durationS, geometry, steps)
    VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, walkId, phase, distanceM, durationS, JSON.stringify(geometry), JSON.stringify(steps)],
  ];
}

/** Safe to repeat: a stored track point is skipped, and the row of an ended walk is final. */
export function buildWalkUpdate({ walk, trackPoints = [], leg }: WalkUpdate): SqlStatement[] {
  return [
    [
      `UPDATE walks SET (${COLUMNS_SQL}) = (${VALUES_SQL}) WHERE id = ? AND endedAt IS NULL`,
      [...listWalkValues(walk), walk.id],
    ],
    ...(leg ? [buildLegUpsert(leg)] : []),
    ...buildRowStatements(
      trackPoints.map(({ walkId, t, lat, lon, accuracyM }) => [walkId, t, lat, lon, accuracyM]),
      values => `INSERT INTO track_points (walkId, t, lat, lon, accuracyM) VALUES ${values}
        ON CONFLICT (walkId, t) DO NOTHING`,
    ),
  ];
}

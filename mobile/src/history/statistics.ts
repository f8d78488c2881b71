import moment from 'moment';
import { formatDistance, formatQuantity } from '../lib/format';
import type { Units, Walk } from '../lib/types';
import { getRemainingSteps } from '../planning/target';

const MS_PER_DAY = 86_400_000;

/** A run of consecutive days with a completed walk, as day numbers. */
export interface DayRun {
  firstDay: number;
  lastDay: number;
}

/** The local calendar date of `time`, as days since 1 January 1970. */
export function getDayNumber(time: moment.MomentInput): number {
  return moment(time).startOf('day').utc(true).valueOf() / MS_PER_DAY;
}

/** Local midnight on the Monday at or before `now`. */
export function getWeekStart(now: number): string {
  return moment(now).startOf('isoWeek').toISOString();
}

/** A run that ended yesterday still counts, because today's walk can extend it. */
export function countStreakDays(latestRun: DayRun | null, now: number): number {
  return latestRun && latestRun.lastDay >= getDayNumber(now) - 1
    ? latestRun.lastDay - latestRun.firstDay + 1
    : 0;
}

export function countWalkSteps({
  startSteps,
  endSteps,
}: Pick<Walk, 'startSteps' | 'endSteps'>): number {
  return (endSteps ?? startSteps) - startSteps;
}

/** "7 walks · 21.4 km". */
export function formatTotals(
  totals: { walkCount: number; distanceM: number },
  units: Units,
): string {
  return `${formatQuantity(totals.walkCount, 'walk')} · ${formatDistance(totals.distanceM, units)}`;
}

/** The steps by which an ended walk missed the goal that it was walked for. */
export function countMissingSteps(walk: Walk): number {
  return getRemainingSteps(walk.dailyGoal, walk.endSteps ?? walk.startSteps);
}

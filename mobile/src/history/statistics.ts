import moment from 'moment';
import type { Walk } from '../lib/types';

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

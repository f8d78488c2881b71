import moment from 'moment';
import { formatTime } from '../lib/format';
import { splitRuns } from '../lib/splitRuns';
import { getDayNumber } from './statistics';

const RECENT_DAY_NAMES = ['Today', 'Yesterday'];

export interface MonthSection<Item> {
  /** "January", or "December 2026" outside the current year. */
  title: string;
  data: Item[];
}

/** "Fri 8 Jan", or "8 Jan 2026" outside the current year. */
export function formatShortDay(time: moment.MomentInput, now: number): string {
  return moment(time).format(moment(time).isSame(now, 'year') ? 'ddd D MMM' : 'D MMM YYYY');
}

/** "Today, 9:32", "Yesterday, 17:05" or "Fri 8 Jan, 12:40". */
export function formatStartTime(startedAt: string, now: number): string {
  const daysAgo = getDayNumber(now) - getDayNumber(startedAt);
  const day = RECENT_DAY_NAMES[daysAgo] ?? moment(startedAt).format('ddd D MMM');
  return `${day}, ${formatTime(startedAt)}`;
}

/** Groups `items`, which are sorted by `startedAt`, by local calendar month. */
export function groupByMonth<Item extends { startedAt: string }>(
  items: Item[],
  now: number,
): MonthSection<Item>[] {
  const getMonthNumber = ({ startedAt }: Item) => {
    const date = new Date(startedAt);
    return date.getFullYear() * 12 + date.getMonth();
  };
  return splitRuns(
    items,
    (previous, next) => getMonthNumber(previous) !== getMonthNumber(next),
  ).map(data => {
    const month = moment(data[0].startedAt);
    return { title: month.format(month.isSame(now, 'year') ? 'MMMM' : 'MMMM YYYY'), data };
  });
}

import moment from 'moment';
import type { Units } from './types';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const METERS_PER_INCH = 0.0254;
/** Distances that round to this many metres or feet are given in kilometres or miles. */
const SMALL_UNIT_LIMIT = 1000;
/** From this many kilometres or miles, the decimal is omitted. */
const WHOLE_NUMBER_LIMIT = 100;

const UNIT_NAMES = { m: 'metres', km: 'kilometres', ft: 'feet', mi: 'miles' };
const COUNT_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

/** Shown in place of a value that cannot be read. */
export const MISSING_VALUE = '—';

export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

export function formatQuantity(count: number, singularNoun: string): string {
  return `${formatCount(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

function convertDistance(distanceM: number, units: Units): [string, keyof typeof UNIT_NAMES] {
  const isMetric = units === 'km';
  const smallValue = Math.round(distanceM / (isMetric ? 1 : METERS_PER_FOOT) / 10) * 10;
  if (smallValue < SMALL_UNIT_LIMIT) {
    return [String(smallValue), isMetric ? 'm' : 'ft'];
  }
  const largeValue = distanceM / (isMetric ? 1000 : METERS_PER_MILE);
  return [largeValue < WHOLE_NUMBER_LIMIT ? largeValue.toFixed(1) : formatCount(largeValue), units];
}

/** "80 m", "3.0 km", "260 ft" or "1.9 mi". */
export function formatDistance(distanceM: number, units: Units): string {
  return convertDistance(distanceM, units).join(' ');
}

/** "80 metres" or "1.9 miles", for speech. */
export function formatSpokenDistance(distanceM: number, units: Units): string {
  const [value, unit] = convertDistance(distanceM, units);
  return `${value} ${UNIT_NAMES[unit]}`;
}

export function formatStride(strideM: number, units: Units): string {
  return units === 'km'
    ? `${strideM.toFixed(2)} m`
    : `${(strideM / METERS_PER_INCH).toFixed(1)} in`;
}

/** "36 min" or "1 h 05". */
export function formatDuration(durationS: number): string {
  const duration = moment.duration(Math.round(durationS / 60), 'minutes');
  const hours = Math.floor(duration.asHours());
  return hours === 0
    ? `${duration.minutes()} min`
    : `${hours} h ${String(duration.minutes()).padStart(2, '0')}`;
}

/** "9:32", in local time. */
export function formatTime(time: moment.MomentInput): string {
  return moment(time).format('H:mm');
}

/** "Sunday 10 January", in local time. */
export function formatDay(time: moment.MomentInput): string {
  return moment(time).format('dddd D MMMM');
}

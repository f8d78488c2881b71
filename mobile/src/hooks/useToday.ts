import moment from 'moment';
import { useEffect, useState } from 'react';
import { useForegroundListener } from './useForegroundListener';

function getDayStartMs(): number {
  return moment().startOf('day').valueOf();
}

/** The start of the local day, in epoch milliseconds. Updates at midnight and on foreground. */
export function useToday(): number {
  // A new object per check reschedules the timer even when the day has not changed.
  const [day, setDay] = useState(() => ({ startMs: getDayStartMs() }));
  useForegroundListener(() => setDay({ startMs: getDayStartMs() }));
  useEffect(() => {
    const delayMs = moment(day.startMs).add(1, 'day').diff(moment());
    const timer = setTimeout(() => setDay({ startMs: getDayStartMs() }), delayMs);
    return () => clearTimeout(timer);
  }, [day]);
  return day.startMs;
}

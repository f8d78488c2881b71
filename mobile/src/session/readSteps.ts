import moment from 'moment';
import type { StepSource } from '../device/types';
import type { StepReading } from '../guidance/stepCounter';

export const STEP_REFRESH_INTERVAL_MS = 10_000;

export function getLocalDay(timeMs: number): string {
  return moment(timeMs).format('YYYY-MM-DD');
}

/**
 * Null when the health store cannot be read, as on a locked phone, or when midnight passed during
 * the query and the count's date is unknown. The caller keeps its last reading.
 */
export async function readSteps(steps: StepSource): Promise<StepReading | null> {
  const day = getLocalDay(Date.now());
  const todaySteps = await steps.todaySteps().catch(() => null);
  return todaySteps !== null && day === getLocalDay(Date.now()) ? { todaySteps, day } : null;
}

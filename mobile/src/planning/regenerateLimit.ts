export const MAX_REGENERATIONS = 5;

const MINUTE_MS = 60_000;
const WINDOW_MS = 60 * MINUTE_MS;

export interface RegenerateAllowance {
  remainingCount: number;
  /** Whole minutes until the next regeneration is allowed; 0 while `remainingCount` is positive. */
  waitMinutes: number;
}

/** The oldest timestamp that `getRegenerateAllowance` needs from the log. */
export function getRegenerateWindowStart(nowMs: number): string {
  return new Date(nowMs - WINDOW_MS).toISOString();
}

/** Ignores timestamps over a minute after `nowMs`, which a clock that was set back leaves behind. */
export function getRegenerateAllowance(timestamps: string[], nowMs: number): RegenerateAllowance {
  const agesMs = timestamps
    .map(timestamp => nowMs - Date.parse(timestamp))
    .filter(ageMs => ageMs > -MINUTE_MS && ageMs < WINDOW_MS)
    .sort((a, b) => a - b);
  if (agesMs.length < MAX_REGENERATIONS) {
    return { remainingCount: MAX_REGENERATIONS - agesMs.length, waitMinutes: 0 };
  }
  const waitMs = WINDOW_MS - Math.max(0, agesMs[MAX_REGENERATIONS - 1]);
  return { remainingCount: 0, waitMinutes: Math.ceil(waitMs / MINUTE_MS) };
}

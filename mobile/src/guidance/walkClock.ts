/** An interval without events (screen locked, app killed) counts in full up to this length. */
const MAX_ASSUMED_INTERVAL_MS = 5 * 60 * 1000;
const SLOW_WALKING_SPEED_MPS = 1;

export interface WalkClock {
  /** The time of the latest event. */
  nowMs: number;
  durationMs: number;
  /** The rest of a longer interval, which counts only if the next position shows walking. */
  unverifiedMs: number;
}

export function advanceClock(clock: WalkClock, nowMs: number, isPaused: boolean): WalkClock {
  const elapsedMs = isPaused ? 0 : Math.max(0, nowMs - clock.nowMs);
  const assumedMs = Math.min(elapsedMs, MAX_ASSUMED_INTERVAL_MS);
  return {
    nowMs,
    durationMs: clock.durationMs + assumedMs,
    unverifiedMs: clock.unverifiedMs + elapsedMs - assumedMs,
  };
}

/** Counts as much of the unverified time as walking `distanceM` slowly takes. */
export function verifyInterval(clock: WalkClock, distanceM: number): WalkClock {
  if (clock.unverifiedMs === 0) {
    return clock;
  }
  const walkingMs = (distanceM / SLOW_WALKING_SPEED_MPS) * 1000 - MAX_ASSUMED_INTERVAL_MS;
  const verifiedMs = Math.min(clock.unverifiedMs, Math.max(0, walkingMs));
  return { ...clock, durationMs: clock.durationMs + verifiedMs, unverifiedMs: 0 };
}
